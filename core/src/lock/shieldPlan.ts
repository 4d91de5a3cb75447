/** Whether apps are shielded now, and the changes to apply if the app does not run again. */
export type ShieldPlan = {
  isShielded: boolean;
  /** In ascending order of `atMs`, all in the future. */
  transitions: { atMs: number; isShielded: boolean }[];
};
