import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createLiveSession,
  discardSession,
  endSession,
} from "../../../test/support/sessionFixtures";
import { mergeSessions } from "./merge";

const LIVE = createLiveSession("2027-01-04T07:00:00Z");
const ENDED = endSession(LIVE, 45);

test("a late live version does not reopen an ended session", () => {
  expect(mergeSessions(ENDED, LIVE)).toEqual(ENDED);
});

test("a late ended version does not restore a discarded session", () => {
  expect(mergeSessions(discardSession(ENDED), ENDED).status).toBe("discarded");
});

test("the earliest end wins", () => {
  expect(mergeSessions(endSession(LIVE, 480), ENDED)).toEqual(ENDED);
});

test("an update cannot change the goal", () => {
  expect(mergeSessions(LIVE, { ...ENDED, goalMin: 15 }).goalMin).toBe(LIVE.goalMin);
});

test("focus time is limited to the duration", () => {
  expect(mergeSessions(LIVE, { ...ENDED, focusMin: 60 }).focusMin).toBe(45);
});

test("versions merge to the same session in any order", () => {
  const versionArbitrary = fc
    .tuple(fc.constantFrom(null, 10, 45, 480), fc.option(fc.nat(60)), fc.boolean())
    .map(([durationMin, focusMin, isDiscarded]) => {
      const version = durationMin === null ? LIVE : { ...endSession(LIVE, durationMin), focusMin };
      return isDiscarded ? discardSession(version) : version;
    });
  const ordersArbitrary = fc
    .array(versionArbitrary, { minLength: 2 })
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray(versions, { minLength: versions.length }),
      ),
    );

  const property = fc.property(ordersArbitrary, ([versions, shuffledVersions]) => {
    expect(shuffledVersions.reduce(mergeSessions)).toEqual(versions.reduce(mergeSessions));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
