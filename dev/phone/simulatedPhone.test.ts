import type { Wake } from "@/ports/lifecycle";
import { describe, expect, test, vi } from "vitest";
import { ALLOW_ALL } from "./permissions";
import { getPositionAtDistance, HOME_POSITION } from "./positions";
import { createSimulatedPhone } from "./simulatedPhone";

const START_MS = Date.parse("2027-01-06T12:00:00Z");
const HOME_REGION = { ...HOME_POSITION, id: "home", radiusM: 200 };

function launchPhone() {
  const phone = createSimulatedPhone({
    apiUrl: "http://localhost",
    httpAdapter: vi.fn(),
    timeSource: { timeMs: START_MS },
    reportError: vi.fn(),
  });
  phone.store.setState({ permissions: ALLOW_ALL });
  const wakes: Wake[] = [];
  const ports = phone.app.launch((processPorts) => processPorts);
  ports.lifecycle.setWakeHandler(async (wake) => void wakes.push(wake));
  const listEventTypes = () =>
    wakes.flatMap((wake) => (wake.kind === "geofence" ? [wake.event.type] : []));
  return { phone, ports, listEventTypes };
}

describe("the clock", () => {
  test("fires timers in order, each at its due time", async () => {
    const { phone, ports } = launchPhone();
    const elapsedMs: number[] = [];
    const recordElapsed = () => elapsedMs.push(ports.clock.getTimeMs() - START_MS);
    for (const delayMs of [300, 100, 900]) ports.clock.startTimer(delayMs, recordElapsed);

    await phone.clock.advanceTime(500);

    expect(elapsedMs).toEqual([100, 300]);
  });

  test("gives the local day in the phone's time zone", () => {
    const { phone, ports } = launchPhone();

    phone.clock.setTimezone("Pacific/Auckland");

    expect(ports.clock.getLocalDay(START_MS)).toBe("2027-01-07");
  });
});

describe("a killed process", () => {
  test("loses its timers", async () => {
    const { phone, ports } = launchPhone();
    const onTimer = vi.fn();
    ports.clock.startTimer(100, onTimer);

    phone.app.kill();
    await phone.clock.advanceTime(100);

    expect(onTimer).not.toHaveBeenCalled();
  });

  test("never sees a call in flight settle", async () => {
    const { phone, ports } = launchPhone();
    const onSettled = vi.fn();
    void ports.storage.getItem("key").finally(onSettled);

    phone.app.kill();
    await phone.waitUntilIdle();

    expect(onSettled).not.toHaveBeenCalled();
  });

  test("cannot write", () => {
    const { phone, ports } = launchPhone();

    phone.app.kill();
    void ports.storage.setItem("key", "value");

    expect(phone.storage.items.size).toBe(0);
  });

  test("leaves its shield plan running", async () => {
    const { phone, ports } = launchPhone();
    const transitions = [{ atMs: START_MS + 1000, isShielded: true }];
    await ports.screenTime.applyPlan("user", { isShielded: false, transitions });

    phone.app.kill();
    await phone.clock.advanceTime(1000);

    expect(phone.shield.isShielded()).toBe(true);
  });

  test("is replaced by a headless one for the length of a wake", async () => {
    const { phone } = launchPhone();
    phone.app.kill();
    const statuses: string[] = [];
    phone.app.statusStore.subscribe(({ status }) => statuses.push(status));

    phone.app.deliverWake({ kind: "periodic" });
    await phone.waitUntilIdle();

    expect(statuses).toEqual(["headless", "killed"]);
  });
});

describe("the geofence", () => {
  test("replays the side on registration and then reports each crossing once", async () => {
    const { phone, ports, listEventTypes } = launchPhone();
    await ports.location.startGeofence(HOME_REGION);

    for (const distanceM of [100, 400, 800, 0]) {
      phone.location.setPosition(getPositionAtDistance(distanceM));
    }

    expect(listEventTypes()).toEqual(["enter", "exit", "enter"]);
  });

  test("reports no real exit after a false one", async () => {
    const { phone, ports, listEventTypes } = launchPhone();
    await ports.location.startGeofence(HOME_REGION);

    phone.geofence.injectEvent("exit");
    phone.location.setPosition(getPositionAtDistance(400));

    expect(listEventTypes()).toEqual(["enter", "exit"]);
  });

  test("is silent without precise location", async () => {
    const { phone, ports, listEventTypes } = launchPhone();
    phone.location.setPrecise(false);
    await ports.location.startGeofence(HOME_REGION);

    phone.location.setPosition(getPositionAtDistance(400));

    expect(listEventTypes()).toEqual([]);
  });
});

describe("a reinstall", () => {
  test("keeps only secure storage", async () => {
    const { phone, ports } = launchPhone();
    await ports.storage.setItem("key", "value");
    await ports.secureStorage.setItem("token", "secret");

    phone.reinstallApp();

    expect(phone.storage.items.size).toBe(0);
    expect(phone.secureStorage.items.get("token")).toBe("secret");
  });
});
