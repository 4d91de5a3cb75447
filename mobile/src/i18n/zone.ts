export const zoneText = {
  title: "Home zone",
  map: "Map of your home zone",
  radius: "Radius",
  formatRadius: (radiusM: number): string => `${radiusM} m`,
  gymHint: "A gym inside the circle won’t count. Your home never leaves this phone.",
  disclosureTitle: "Unlatch needs your location",
  disclosure:
    "It uses your location to notice when you leave and come home, even when the app is closed. Choose Always. Your location stays on this phone.",
  allowLocation: "Allow location",
  locating: "Finding your position",
  noFixTitle: "Couldn’t find your position",
  noFixMessage: "Move near a window or turn on Wi-Fi, then try again.",
  formatCoarseFix: (accuracyM: number): string =>
    `Your position is only known to about ${Math.round(accuracyM)} m, so the circle may miss your home. Update it from near a window.`,
  moveHome: "Move home to where I am",
};
