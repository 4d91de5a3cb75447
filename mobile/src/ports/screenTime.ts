import type { ShieldPlan } from "@unlatch/core/lock/shieldPlan";
import type { ComponentType } from "react";

/** iOS needs `screenTime`. Android needs `usageAccess`, then `overlay`. */
export type ScreenTimePermission = "screenTime" | "usageAccess" | "overlay";

export type ScreenTimeAuthorization = {
  /** iOS can report `undetermined` just after launch although access was approved. */
  status: "undetermined" | "denied" | "approved";
  missingPermissions: ScreenTimePermission[];
};

export type AppPickerProps = {
  /** Called after the selection is stored, with its number of apps, categories and domains. */
  onSave: (appCount: number) => void;
  onCancel: () => void;
};

/** The selection stays inside the adapter: the rest of the app sees only its size. */
export type ScreenTime = {
  getAuthorization(): Promise<ScreenTimeAuthorization>;
  /**
   * Requests the first missing permission and resolves once the user has responded.
   * `isSelectionInvalid` is set when access had been revoked, which on iOS voids the app tokens.
   */
  requestAuthorization(): Promise<ScreenTimeAuthorization & { isSelectionInvalid?: true }>;
  /** Replaces the previous plan. Rejects when a transition cannot be scheduled. */
  applyPlan(userId: string, plan: ShieldPlan): Promise<void>;
  /** Lifts the shield and stops its background work, which only the foreground can restart. */
  removePlan(): Promise<void>;
  /** Resolves to null when the platform reports no usage. */
  getBlockedUsageMs(userId: string, startMs: number, endMs: number): Promise<number | null>;
  deleteSelection(userId: string): Promise<void>;
};

/** Fills its parent and provides its own save and cancel controls. */
export type AppPicker = ComponentType<AppPickerProps & { userId: string }>;
