import { describe, expect, test } from "vitest";
import {
  applyGeofenceEvent,
  applyReading,
  type IgnoredReason,
  type PresenceResult,
} from "./presenceReducer";
import {
  advancePresence,
  needsLocationUpdates,
  UNKNOWN_PRESENCE,
  type Presence,
} from "./presenceState";
import type { GeofenceEvent, LocationReading } from "./types";

const ZONE = { id: "zone", lat: 0, lng: 0, radiusM: 200 };
const AT_HOME: Presence = { ...UNKNOWN_PRESENCE, side: "home", systemSide: "home" };
const METERS_PER_DEGREE = 111_195;

type Step = (presence: Presence) => PresenceResult;

function sendReading(atS: number, distanceM: number, fields: Partial<LocationReading> = {}): Step {
  const nowMs = atS * 1000;
  const reading = { lat: distanceM / METERS_PER_DEGREE, lng: 0, accuracyM: 20, timestampMs: nowMs };
  return (presence) =>
    applyReading(advancePresence(presence, nowMs), { ...reading, ...fields }, ZONE, nowMs);
}

function sendEvent(atS: number, type: GeofenceEvent["type"], regionId = ZONE.id): Step {
  const nowMs = atS * 1000;
  return (presence) =>
    applyGeofenceEvent(advancePresence(presence, nowMs), { type, regionId }, ZONE, nowMs);
}

function waitUntil(atS: number): Step {
  return (presence) => ({ presence: advancePresence(presence, atS * 1000), ignoredReason: null });
}

function runSteps(steps: Step[], initial = AT_HOME): Presence {
  return steps.reduce((presence, step) => step(presence).presence, initial);
}

describe("leaving home", () => {
  test.each<[string, Step[]]>([
    ["two readings", [sendReading(10, 400), sendReading(20, 400)]],
    ["an exit and 60 s", [sendEvent(10, "exit"), waitUntil(70)]],
    [
      "an exit and two readings",
      [sendEvent(10, "exit"), sendReading(11, 400), sendReading(13, 400)],
    ],
    [
      "60 s from the first of two exits",
      [sendEvent(10, "exit"), sendEvent(50, "exit"), waitUntil(70)],
    ],
    [
      "an exit and a reading at the edge",
      [sendEvent(10, "exit"), sendReading(11, 190), waitUntil(70)],
    ],
    [
      "an exit and a cached reading from before it",
      [sendEvent(10, "exit"), sendReading(11, 0, { timestampMs: 5000 }), waitUntil(70)],
    ],
    ["a reading at the edge and a clear one", [sendReading(10, 210), sendReading(20, 400)]],
    [
      "an exit, the cached reading that caused it and a new one",
      [sendEvent(10, "exit"), sendReading(11, 400, { timestampMs: 5000 }), sendReading(13, 400)],
    ],
    [
      "two readings around a coarse one",
      [sendReading(10, 400), sendReading(15, 0, { accuracyM: 900 }), sendReading(20, 400)],
    ],
    [
      "two readings around a replayed enter",
      [sendReading(10, 400), sendEvent(15, "enter"), sendReading(20, 400)],
    ],
  ])("is confirmed by %s", (_name, steps) => {
    expect(runSteps(steps).side).toBe("away");
  });

  test.each<[string, Step[]]>([
    ["one reading", [sendReading(10, 400), waitUntil(3600)]],
    ["an exit, one reading and 59 s", [sendEvent(10, "exit"), sendReading(11, 400), waitUntil(69)]],
    [
      "an exit followed by an enter",
      [sendEvent(10, "exit"), sendEvent(30, "enter"), waitUntil(70)],
    ],
    [
      "an exit and a reading clearly inside",
      [sendEvent(10, "exit"), sendReading(11, 50), waitUntil(70)],
    ],
    [
      "two readings around one at home",
      [sendReading(10, 400), sendReading(15, 0), sendReading(20, 400)],
    ],
    ["two readings at the edge", [sendReading(10, 210), sendReading(20, 210)]],
    [
      "two readings whose doubled error reaches the zone",
      [sendReading(10, 480, { accuracyM: 165 }), sendReading(20, 480, { accuracyM: 165 })],
    ],
    ["two readings ten minutes apart", [sendReading(10, 400), sendReading(610, 400)]],
    [
      "the replay of an overruled exit",
      [sendEvent(10, "exit"), sendReading(11, 0), sendEvent(900, "exit"), waitUntil(1000)],
    ],
  ])("is not confirmed by %s", (_name, steps) => {
    expect(runSteps(steps).side).toBe("home");
  });
});

describe("coming home", () => {
  const away = runSteps([sendEvent(10, "exit"), waitUntil(70)]);
  const indoors = { accuracyM: 65 };

  test("is confirmed by two indoor readings whose error circles overlap the boundary", () => {
    const steps = [sendReading(100, 150, indoors), sendReading(110, 150, indoors)];
    expect(runSteps(steps, away).side).toBe("home");
  });

  test("is confirmed by a clear reading and one at the edge", () => {
    const steps = [sendReading(100, 150, indoors), sendReading(110, 185, indoors)];
    expect(runSteps(steps, away).side).toBe("home");
  });

  test("is not confirmed by two readings at the edge", () => {
    const steps = [sendReading(100, 185, indoors), sendReading(110, 185, indoors)];
    expect(runSteps(steps, away).side).toBe("away");
  });

  test("is not confirmed by late readings from before the exit", () => {
    const steps = [2000, 5000].map((timestampMs) => sendReading(80, 0, { timestampMs }));
    expect(runSteps(steps, away).side).toBe("away");
  });
});

describe("an ignored input", () => {
  test.each<[IgnoredReason, Step]>([
    ["stale", sendReading(200, 400, { timestampMs: 20_000 })],
    ["futureTimestamp", sendReading(20, 400, { timestampMs: 600_000 })],
    ["unknownAccuracy", sendReading(20, 400, { accuracyM: null })],
    ["atEdge", sendReading(20, 210)],
    ["atEdge", sendReading(20, 185, { accuracyM: 65 })],
    ["inconclusive", sendReading(20, 480, { accuracyM: 250 })],
    ["notNewer", sendReading(10.5, 400)],
    ["impossibleJump", sendReading(20, 100_000)],
    ["oldZone", sendEvent(20, "exit", "previous zone")],
    ["repeatedEvent", sendEvent(20, "enter")],
  ])("is named %s and leaves a pending crossing unchanged", (ignoredReason, step) => {
    const presence = runSteps([sendReading(10, 400)]);
    expect(step(presence)).toEqual({ presence, ignoredReason });
  });

  test("is named atEdge when it is too near the boundary to cancel an exit", () => {
    const presence = runSteps([sendEvent(10, "exit")]);
    expect(sendReading(11, 190)(presence)).toEqual({ presence, ignoredReason: "atEdge" });
  });
});

describe("after readings unlocked before the system's exit", () => {
  const aheadOfSystem = runSteps([sendReading(10, 400), sendReading(20, 400)]);

  test("location updates run for five minutes", () => {
    expect(needsLocationUpdates(runSteps([sendReading(319, 400)], aheadOfSystem))).toBe(true);
    expect(needsLocationUpdates(runSteps([sendReading(320, 400)], aheadOfSystem))).toBe(false);
  });

  test("location updates stop when the exit arrives", () => {
    expect(needsLocationUpdates(runSteps([sendEvent(30, "exit")], aheadOfSystem))).toBe(false);
  });

  test("an enter soon after is a replay", () => {
    expect(runSteps([sendEvent(30, "enter"), waitUntil(90)], aheadOfSystem).side).toBe("away");
  });

  test("an enter an hour later is the return", () => {
    expect(runSteps([sendEvent(3600, "enter"), waitUntil(3660)], aheadOfSystem).side).toBe("home");
  });
});

describe("an unknown side", () => {
  test("becomes home with one reading", () => {
    expect(runSteps([sendReading(10, 0)], UNKNOWN_PRESENCE).side).toBe("home");
  });

  test("does not become away with one reading", () => {
    expect(runSteps([sendReading(10, 400)], UNKNOWN_PRESENCE).side).toBe("unknown");
  });
});
