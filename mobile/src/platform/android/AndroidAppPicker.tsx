import { ErrorState } from "@/components/common/ErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { SCREEN_PADDING } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { blockingText } from "@/i18n/blocking";
import { commonText } from "@/i18n/common";
import type { AppPickerProps } from "@/ports/screenTime";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { getAppShieldModule } from "../../../modules/app-shield/appShieldModule";
import { AppPickerFooter } from "../AppPickerFooter";
import { InstalledAppList } from "./InstalledAppList";
import { APP_ICON_SIZE } from "./InstalledAppRow";

const pickerText = blockingText.picker;

/** The saved selection omits apps that were uninstalled or have become essential. */
async function loadApps(userId: string) {
  const [apps, selection] = await Promise.all([
    getAppShieldModule().listBlockableApps(PixelRatio.getPixelSizeForLayoutSize(APP_ICON_SIZE)),
    getAppShieldModule().getSelection(userId),
  ]);
  return {
    apps: [...apps].sort((first, second) => first.label.localeCompare(second.label)),
    savedSelection: selection.filter((name) => apps.some((app) => app.packageName === name)),
  };
}

async function saveSelection(userId: string, packageNames: string[]): Promise<void> {
  await getAppShieldModule().setSelection(userId, packageNames);
  await getAppShieldModule().syncService();
}

export function AndroidAppPicker({
  userId,
  onSave,
  onCancel,
}: AppPickerProps & { userId: string }): ReactNode {
  const appsQuery = useQuery({
    queryKey: ["installedApps", userId],
    queryFn: () => loadApps(userId),
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  const saveMutation = useMutation({
    mutationFn: (packageNames: string[]) => saveSelection(userId, packageNames),
    networkMode: "always",
    onSuccess: (_, packageNames) => onSave(packageNames.length),
  });
  const [editedSelection, setEditedSelection] = useState<string[] | null>(null);
  const selection = editedSelection ?? appsQuery.data?.savedSelection ?? [];

  function toggleApp(packageName: string): void {
    setEditedSelection(
      selection.includes(packageName)
        ? selection.filter((name) => name !== packageName)
        : [...selection, packageName],
    );
  }

  return (
    <View style={styles.fill}>
      <ScreenHeader title={pickerText.title} />
      {appsQuery.data ? (
        <InstalledAppList
          apps={appsQuery.data.apps}
          selectedPackageNames={selection}
          onToggle={toggleApp}
        />
      ) : (
        <View style={[styles.fill, SCREEN_PADDING]}>
          {appsQuery.isError ? (
            <ErrorState message={pickerText.loadFailed} onRetry={appsQuery.refetch} />
          ) : (
            <LoadingState label={pickerText.loading} />
          )}
        </View>
      )}
      <AppPickerFooter
        saveLabel={appsQuery.data ? pickerText.formatSave(selection.length) : commonText.save}
        errorMessage={saveMutation.isError ? pickerText.saveFailed : undefined}
        isSaving={saveMutation.isPending}
        isSaveDisabled={!appsQuery.data}
        onSave={() => saveMutation.mutate(selection)}
        onCancel={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
