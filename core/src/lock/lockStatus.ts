import { z } from "zod";
import { canReadLocation } from "../presence/locationAccess";
import type { TrackingState } from "./trackingState";

export const lockStatusSchema = z.discriminatedUnion("state", [
  z.object({
    state: z.literal("off"),
    reason: z.enum(["notAuthorized", "noApps", "switchedOff", "noHome"]),
  }),
  z.object({ state: z.literal("paused"), reason: z.literal("paused"), untilMs: z.number() }),
  z.object({
    state: z.literal("locked"),
    reason: z.enum(["atHome", "locationDenied", "positionUnknown", "awayExpired"]),
  }),
  z.object({ state: z.literal("unlocked"), reason: z.literal("away") }),
]);
export type LockStatus = z.infer<typeof lockStatusSchema>;

/** The first matching rule wins. `state` must already be advanced to the time in question. */
export function getLockStatus(state: TrackingState): LockStatus {
  const { homeZone, locationAccess, pausedUntilMs, presence } = state;
  if (!state.isAuthorized) return { state: "off", reason: "notAuthorized" };
  if (state.appCount === 0) return { state: "off", reason: "noApps" };
  if (!state.isLockEnabled) return { state: "off", reason: "switchedOff" };
  if (homeZone === null && locationAccess.permission !== "denied") {
    return { state: "off", reason: "noHome" };
  }
  if (pausedUntilMs !== null) return { state: "paused", reason: "paused", untilMs: pausedUntilMs };
  if (!canReadLocation(locationAccess)) return { state: "locked", reason: "locationDenied" };
  if (presence.side === "away") return { state: "unlocked", reason: "away" };
  if (presence.side === "home") return { state: "locked", reason: "atHome" };
  return { state: "locked", reason: state.hasAwayExpired ? "awayExpired" : "positionUnknown" };
}
