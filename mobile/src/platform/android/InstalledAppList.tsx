import { EmptyState } from "@/components/common/EmptyState";
import { SCREEN_PADDING } from "@/components/common/Screen";
import { TextField } from "@/components/common/TextField";
import { spacing } from "@/config/theme";
import { blockingText } from "@/i18n/blocking";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { InstalledApp } from "../../../modules/app-shield/appShieldModule";
import { InstalledAppRow } from "./InstalledAppRow";

const pickerText = blockingText.picker;

type InstalledAppListProps = {
  apps: InstalledApp[];
  selectedPackageNames: string[];
  onToggle: (packageName: string) => void;
};

export function InstalledAppList({
  apps,
  selectedPackageNames,
  onToggle,
}: InstalledAppListProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const searchTerm = searchText.trim().toLowerCase();
  return (
    <>
      <View style={styles.search}>
        <TextField
          label={pickerText.search}
          hint={pickerText.essentialAppsNote}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={apps.filter((app) => app.label.toLowerCase().includes(searchTerm))}
        extraData={selectedPackageNames}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item: app }) => (
          <InstalledAppRow
            app={app}
            isSelected={selectedPackageNames.includes(app.packageName)}
            onToggle={() => onToggle(app.packageName)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={pickerText.noMatchTitle}
            hint={pickerText.noMatchHint}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...SCREEN_PADDING, paddingBottom: spacing.sm },
  list: { ...SCREEN_PADDING, gap: spacing.sm },
});
