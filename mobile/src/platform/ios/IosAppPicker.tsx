import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { SCREEN_PADDING } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { blockingText } from "@/i18n/blocking";
import { commonText } from "@/i18n/common";
import type { AppPickerProps } from "@/ports/screenTime";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  DeviceActivitySelectionSheetViewPersisted,
  type ActivitySelectionMetadata,
} from "react-native-device-activity";
import { AppPickerFooter } from "../AppPickerFooter";
import { createDraft, saveDraft } from "./selection";

// The limit of ShieldSettings.applications. The count includes the apps of a selected category,
// which stay shielded through their category.
const MAX_SHIELDED_APP_COUNT = 50;

const pickerText = blockingText.picker;

function countItems(counts: ActivitySelectionMetadata): number {
  return counts.applicationCount + counts.categoryCount + counts.webDomainCount;
}

function formatSummary(counts: ActivitySelectionMetadata): string {
  const parts: string[] = [];
  if (counts.applicationCount > 0) parts.push(pickerText.formatApps(counts.applicationCount));
  if (counts.categoryCount > 0) parts.push(pickerText.formatCategories(counts.categoryCount));
  if (counts.webDomainCount > 0) parts.push(pickerText.formatWebsites(counts.webDomainCount));
  return parts.join(", ");
}

/**
 * Presents the system picker, then a summary with Save and Cancel: the system sheet has one
 * callback for both of its buttons. The library's inline persisted picker ignores touches.
 */
export function IosAppPicker({
  userId,
  onSave,
  onCancel,
}: AppPickerProps & { userId: string }): ReactNode {
  // The native view reads the draft when it mounts, which is before any effect runs.
  const [draftId] = useState(() => createDraft(userId));
  // The native view presents its sheet once per mount, so a new key presents it again.
  const [sheetKey, setSheetKey] = useState(0);
  // Taken from events, one of which follows the mount, because the native result of
  // activitySelectionMetadata misspells webDomainCount.
  const [counts, setCounts] = useState<ActivitySelectionMetadata | null>(null);
  const itemCount = counts ? countItems(counts) : 0;
  const exceedsAppLimit = counts !== null && counts.applicationCount > MAX_SHIELDED_APP_COUNT;

  function handleSave(): void {
    saveDraft(userId);
    onSave(itemCount);
  }

  return (
    <View style={styles.picker}>
      <ScreenHeader title={pickerText.title} />
      <DeviceActivitySelectionSheetViewPersisted
        key={sheetKey}
        familyActivitySelectionId={draftId}
        includeEntireCategory
        headerText={pickerText.heading}
        footerText={pickerText.privacyNote}
        onSelectionChange={(event) => setCounts(event.nativeEvent)}
        style={styles.sheetAnchor}
      />
      <ScrollView contentContainerStyle={SCREEN_PADDING}>
        <EmptyState
          icon="apps-outline"
          title={counts && itemCount > 0 ? formatSummary(counts) : pickerText.nothingPicked}
          hint={pickerText.privacyNote}
          action={
            <Button
              variant="outline"
              isCompact
              label={itemCount > 0 ? pickerText.changeApps : pickerText.chooseApps}
              onPress={() => setSheetKey(sheetKey + 1)}
            />
          }
        />
      </ScrollView>
      <AppPickerFooter
        saveLabel={itemCount > 0 ? commonText.save : pickerText.formatSave(0)}
        errorMessage={
          exceedsAppLimit ? pickerText.formatAppLimit(MAX_SHIELDED_APP_COUNT) : undefined
        }
        isSaveDisabled={counts === null || (exceedsAppLimit && counts.categoryCount === 0)}
        onSave={handleSave}
        onCancel={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  sheetAnchor: { position: "absolute", width: 1, height: 1 },
});
