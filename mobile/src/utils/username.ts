/** Derives a username from `displayName`. The result is empty for a name with no Latin letters. */
export function suggestUsername(displayName: string): string {
  return displayName
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "_")
    .slice(0, 20)
    .replace(/^_|_$/g, "");
}
