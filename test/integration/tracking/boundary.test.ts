import { describe, expect, test } from "vitest";
import { simulateBoundaryDrift } from "../../../dev/phone/boundaryDrift";
import { createLockedPhone, MINUTE_MS, SECOND_MS } from "./trackingPhone";

describe("lingering at the boundary", () => {
  test("starts no session from home", async () => {
    const phone = await createLockedPhone();

    await simulateBoundaryDrift(phone, phone.advanceTime);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.listUploadedSessions()).toEqual([]);
  });

  test("does not split a session when the accuracy is poor", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);

    await simulateBoundaryDrift(phone, phone.advanceTime);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.listUploadedSessions()).toMatchObject([{ status: "live" }]);
  });

  test("does not split a session when the accuracy is good", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);

    for (const distanceM of [192, 208, 190, 210]) {
      await phone.moveToDistance(distanceM, 5);
      await phone.advanceTime(30 * SECOND_MS);
    }

    expect(phone.listUploadedSessions()).toMatchObject([{ status: "live" }]);
  });

  test("runs no location updates and shows no crossing without an event", async () => {
    const phone = await createLockedPhone();
    await phone.stayAway(30 * MINUTE_MS);
    phone.geofence.setSuppressed(true);
    await phone.moveToDistance(185, 65);

    await phone.reopenApp();

    expect(phone.areUpdatesRunning()).toBe(false);
    expect(phone.getView().pendingCrossing).toBeNull();
  });
});
