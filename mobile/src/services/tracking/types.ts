import type { Wake } from "@/ports/lifecycle";
import type { ScreenTimeAuthorization } from "@/ports/screenTime";
import type { ReadonlyStore } from "@/services/types";
import type { LockStatus } from "@unlatch/core/lock/lockStatus";
import type { LockEntry } from "@unlatch/core/lock/lockTimeline";
import type { Coordinates, LocationAccess, LocationReading } from "@unlatch/core/presence/types";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";

export type PauseResult = "started" | "allowanceUsed" | "schedulingFailed";

export type TrackingView = {
  lock: LockStatus;
  side: "home" | "away" | "unknown";
  /** A crossing that awaits a second reading or the end of its dwell. */
  pendingCrossing: { side: "home" | "away"; confirmAtMs: number | null } | null;
  homeZone: (Coordinates & { radiusM: number }) | null;
  appCount: number;
  isLockEnabled: boolean;
  locationAccess: LocationAccess;
  authorization: ScreenTimeAuthorization;
  /** The live session that this device started. */
  liveSession: SessionRecord | null;
  canStartSession: boolean;
  /** Empty when today's free pause is used. */
  pauseOptionsMin: number[];
  /** Newest first. */
  lockHistory: LockEntry[];
};

/** Decides the lock and records sessions. Needs neither React nor the network. */
export type TrackingService = {
  store: ReadonlyStore<TrackingView>;
  load(): Promise<void>;
  /** `receivedAtMs` is when the wake arrived: geofence events carry no timestamp. */
  handleWake(wake: Wake, receivedAtMs: number): Promise<void>;
  /** Reads permissions again, registers the geofence again and checks the position. */
  handleForeground(): Promise<void>;
  checkLocation(): Promise<"home" | "away" | "inconclusive">;
  /** Resolves to null when no reading arrives before the timeout. */
  getCurrentReading(): Promise<LocationReading | null>;
  requestLocationAccess(): Promise<void>;
  requestAuthorization(): Promise<void>;
  setHomeZone(zone: Coordinates & { radiusM: number }): Promise<void>;
  setAppCount(appCount: number): Promise<void>;
  setLockEnabled(isEnabled: boolean): Promise<void>;
  startPause(durationMin: number): Promise<PauseResult>;
  startSession(): Promise<void>;
  endSession(): Promise<void>;
  /** For sign-out: ends a live session, lifts the shield and stops all monitoring. */
  stopTracking(): Promise<void>;
  dispose(): void;
};
