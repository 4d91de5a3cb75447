/** Writes to the device log. The app sends no diagnostics to a server. */
export function reportError(error: unknown): void {
  console.error(error);
}
