export type Device = {
  createUuid(): string;
  /** Resolves to the lower-case hex SHA-256 digest of `text`. */
  computeSha256(text: string): Promise<string>;
  /** The ISO 3166-1 alpha-2 code of the device's region. */
  getRegionCode(): string | null;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playSuccessHaptic(): Promise<void>;
  openSystemSettings(page: "app" | "locationServices"): Promise<void>;
  openUrl(url: string): Promise<void>;
};
