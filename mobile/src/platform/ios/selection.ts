import * as DeviceActivity from "react-native-device-activity";

/** The system picker stores every change at once, so it edits a copy under this id. */
export const DRAFT_SELECTION_ID = "draft";

const BLOCKED_SELECTION_ID_KEY = "unlatch.blockedSelectionId";

export function getSelectionId(userId: string): string {
  return `selection-${userId}`;
}

// The library has no copy or delete function. Its set operations do both, and with stripToken the
// app tokens never reach JavaScript.
function copySelection(sourceId: string, targetId: string): void {
  const source = { activitySelectionId: sourceId };
  DeviceActivity.union(source, source, {
    persistAsActivitySelectionId: targetId,
    stripToken: true,
  });
}

export function clearSelection(selectionId: string): void {
  const selection = { activitySelectionId: selectionId };
  DeviceActivity.difference(selection, selection, {
    persistAsActivitySelectionId: selectionId,
    stripToken: true,
  });
}

/** Repeating the call with the same `selectionId` does not lift the shield in between. */
export function shieldSelection(selectionId: string): void {
  // blockSelection only adds, so the apps of a different selection are removed first.
  if (DeviceActivity.userDefaultsGet(BLOCKED_SELECTION_ID_KEY) !== selectionId) {
    DeviceActivity.resetBlocks();
    DeviceActivity.userDefaultsSet(BLOCKED_SELECTION_ID_KEY, selectionId);
  }
  DeviceActivity.blockSelection({ activitySelectionId: selectionId });
}

export function liftShield(): void {
  DeviceActivity.resetBlocks();
  DeviceActivity.userDefaultsRemove(BLOCKED_SELECTION_ID_KEY);
}

/** Copies the selection of `userId` to the draft and returns the draft's id. Idempotent. */
export function createDraft(userId: string): string {
  copySelection(getSelectionId(userId), DRAFT_SELECTION_ID);
  return DRAFT_SELECTION_ID;
}

/** Replaces the selection of `userId` with the draft, and updates an active shield. */
export function saveDraft(userId: string): void {
  const selectionId = getSelectionId(userId);
  copySelection(DRAFT_SELECTION_ID, selectionId);
  if (DeviceActivity.isShieldActive()) {
    liftShield();
    shieldSelection(selectionId);
  }
}
