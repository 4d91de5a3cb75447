import type { Clock } from "@/ports/clock";
import type { Lifecycle, Wake } from "@/ports/lifecycle";
import type { Ports } from "@/ports/ports";
import { createRuntime } from "@/services/runtime";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PhoneStore } from "./phoneState";
import { createRevocablePorts } from "./revocablePorts";

const WAKE_TIMEOUT_MS = 10_000;

/** A `headless` process was started by a wake, and ends with its last wake. */
export type AppStatus = "killed" | "headless" | "background" | "foreground";

/** Starts, wakes and kills the app's process. */
export type AppHost = {
  statusStore: StoreApi<{ status: AppStatus }>;
  isForeground(): boolean;
  /** Returns ports that belong to no process, for inspecting what the app has stored. */
  getSystemPorts(): Ports;
  /** Replaces any running process with one that runs `entryPoint` in the foreground. */
  launch<Result>(entryPoint: (ports: Ports) => Result): Result;
  /** Has no effect unless the process came from `launch`. */
  setForeground(isForeground: boolean): void;
  kill(): void;
  /** Starts a headless process if none is running. */
  deliverWake(wake: Wake): void;
};

type AppProcess = {
  revokePorts(): void;
  handleWake?: (wake: Wake) => Promise<void>;
  activeWakes: Set<Wake>;
};

type Dependencies = {
  clock: Clock;
  createPorts(lifecycle: Lifecycle): Ports;
  onProcessStart(): void;
};

export function createAppHost(
  store: PhoneStore,
  { clock, createPorts, onProcessStart }: Dependencies,
): AppHost {
  const statusStore = createStore(() => ({ status: "killed" as AppStatus }));
  const getStatus = () => statusStore.getState().status;
  const isForeground = () => getStatus() === "foreground";
  let current: AppProcess | null = null;

  const lifecycle: Lifecycle = {
    isForeground,
    subscribe: (listener) => statusStore.subscribe(() => listener(isForeground())),
    setWakeHandler(handler) {
      if (current) current.handleWake = handler;
    },
    async setPeriodicWakesEnabled(isEnabled) {
      store.setState({ arePeriodicWakesEnabled: isEnabled });
    },
  };

  function startProcess<Result>(status: AppStatus, entryPoint: (ports: Ports) => Result): Result {
    const { ports, revoke } = createRevocablePorts(createPorts(lifecycle));
    current = { revokePorts: revoke, activeWakes: new Set() };
    statusStore.setState({ status });
    return entryPoint(ports);
  }

  function kill(): void {
    current?.revokePorts();
    current = null;
    statusStore.setState({ status: "killed" });
  }

  function runWake(wake: Wake): void {
    const appProcess = current;
    if (!appProcess?.handleWake) return;
    const finishWake = () => {
      cancelTimeout();
      appProcess.activeWakes.delete(wake);
      const isUnused = getStatus() === "headless" && appProcess.activeWakes.size === 0;
      if (appProcess === current && isUnused) kill();
    };
    const cancelTimeout = clock.startTimer(WAKE_TIMEOUT_MS, finishWake);
    appProcess.activeWakes.add(wake);
    void appProcess.handleWake(wake).finally(finishWake);
  }

  return {
    statusStore,
    isForeground,
    getSystemPorts: () => createPorts(lifecycle),
    kill,
    launch(entryPoint) {
      kill();
      const result = startProcess("foreground", entryPoint);
      onProcessStart();
      return result;
    },
    setForeground(shouldBeForeground) {
      if (getStatus() !== (shouldBeForeground ? "background" : "foreground")) return;
      statusStore.setState({ status: shouldBeForeground ? "foreground" : "background" });
    },
    deliverWake(wake) {
      if (current !== null) return runWake(wake);
      startProcess("headless", createRuntime);
      runWake(wake);
      onProcessStart();
    },
  };
}
