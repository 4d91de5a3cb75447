import type { IconName } from "@/components/common/Icon";

export type InstalledApp = { id: string; name: string; icon: IconName; color: string };

/** The other apps on the simulated phone. */
export const INSTALLED_APPS: InstalledApp[] = [
  { id: "com.example.clips", name: "Clips", icon: "play", color: "#E11D48" },
  { id: "com.example.chirp", name: "Chirp", icon: "chatbubbles", color: "#0284C7" },
  { id: "com.example.snapfeed", name: "Snapfeed", icon: "camera", color: "#A21CAF" },
  { id: "com.example.binge", name: "Binge", icon: "tv", color: "#C2410C" },
  { id: "com.example.arcade", name: "Arcade", icon: "game-controller", color: "#6D28D9" },
  { id: "com.example.news", name: "News", icon: "newspaper", color: "#475569" },
  { id: "com.example.bazaar", name: "Bazaar", icon: "bag-handle", color: "#047857" },
];
