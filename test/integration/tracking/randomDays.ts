import type { Side } from "@unlatch/core/presence/types";
import { MAX_SESSION_MS } from "@unlatch/core/sessions/limits";
import fc from "fast-check";
import { expect } from "vitest";
import type { TestPhone } from "../../support/testPhone";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./trackingPhone";

/** One crossing, the stay after it, and the faults during both. */
const stayArbitrary = fc.record({
  durationMin: fc.oneof(
    { weight: 9, arbitrary: fc.integer({ min: 3, max: 150 }) },
    { weight: 1, arbitrary: fc.integer({ min: 470, max: 600 }) },
  ),
  killAfterWriteCount: fc.option(fc.integer({ min: 1, max: 14 }), { freq: 3 }),
  areReadingsWithheld: fc.boolean(),
  repeatEventAfterS: fc.option(fc.integer({ min: 0, max: 120 }), { freq: 2 }),
  shouldOpenApp: fc.boolean(),
  periodicWake: fc.option(fc.constantFrom("afterCrossing", "beforeNextCrossing"), { freq: 2 }),
  network: fc.constantFrom("online", "airplaneMode", "unreachable", "lostResponse"),
});
type Stay = typeof stayArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

type Trip = { away: Stay; home: Stay };

export function createDaysArbitrary(dayCount: number): fc.Arbitrary<Trip[][]> {
  const tripArbitrary = fc.record({ away: stayArbitrary, home: stayArbitrary });
  const dayArbitrary = fc.array(tripArbitrary, { minLength: 1, maxLength: 3 });
  return fc.array(dayArbitrary, { minLength: dayCount, maxLength: dayCount });
}

async function setNetwork(phone: TestPhone, network: Stay["network"]): Promise<void> {
  phone.network.setUnreachable(network === "unreachable");
  if (network === "lostResponse") phone.network.loseNextResponse(/POST \/sessions/);
  await phone.setAirplaneMode(network === "airplaneMode");
}

async function simulateStay(phone: TestPhone, stay: Stay, side: Side): Promise<void> {
  const endMs = phone.clock.getTimeMs() + stay.durationMin * MINUTE_MS;
  await setNetwork(phone, stay.network);
  phone.location.setReadingsWithheld(stay.areReadingsWithheld);
  const cancelKill = phone.killAfterWrites(stay.killAfterWriteCount ?? Infinity);

  await (side === "home" ? phone.returnHome() : phone.leaveHome());
  if (stay.repeatEventAfterS !== null) {
    await phone.advanceTime(stay.repeatEventAfterS * SECOND_MS);
    phone.geofence.replaySide();
  }
  await phone.advanceTime(20 * SECOND_MS);
  if (stay.periodicWake === "afterCrossing") await phone.deliverWake({ kind: "periodic" });
  if (stay.shouldOpenApp) await phone.openApp();
  await phone.advanceTime(20 * SECOND_MS);
  phone.killApp();
  await phone.advanceTime(endMs - SECOND_MS - phone.clock.getTimeMs());
  if (stay.periodicWake === "beforeNextCrossing") await phone.deliverWake({ kind: "periodic" });
  await phone.advanceTime(SECOND_MS);
  cancelKill();
  // After a kill, the shield can lag until the next wake.
  if (stay.killAfterWriteCount === null) expect(phone.isShielded()).toBe(side === "home");
}

/** Runs `days` on a signed-in phone, reconnects it, and returns the sessions that must exist. */
export async function simulateDays(phone: TestPhone, days: Trip[][]) {
  const expectedSessions: { startMs: number; endMs: number }[] = [];
  await phone.finishSetup();
  await phone.advanceTime(MINUTE_MS);

  for (const trips of days) {
    const dayEndMs = phone.clock.getTimeMs() + DAY_MS;
    for (const { away, home } of trips) {
      const startMs = phone.clock.getTimeMs();
      const durationMs = Math.min(away.durationMin * MINUTE_MS, MAX_SESSION_MS);
      expectedSessions.push({ startMs, endMs: startMs + durationMs });
      await simulateStay(phone, away, "away");
      await simulateStay(phone, home, "home");
    }
    await phone.advanceTime(Math.max(0, dayEndMs - phone.clock.getTimeMs()));
  }

  await setNetwork(phone, "online");
  await phone.openApp();
  await phone.advanceTime(5 * MINUTE_MS);
  return expectedSessions;
}
