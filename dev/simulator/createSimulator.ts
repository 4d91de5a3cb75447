import { createApp } from "@/createApp";
import pLimit from "p-limit";
import type { ComponentType } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SentPush } from "../friends/contract";
import { createFriendControls, type FriendControls } from "../friends/friendControls";
import type { SimulatedPhone } from "../phone/simulatedPhone";
import type { DevState } from "../server/devRoutes";
import { createDevStoreClient, type StoreControls } from "../store/client";
import type { StoreAccount } from "../store/storeAccount";
import { createBrowserPhone } from "./browserPhone";
import { getStoreAccountId } from "./browserStorage";
import { createDevApi, describeError, type DevApi } from "./devApi";
import { createRunningTime, skipToOffset } from "./runningTime";
import { SIMULATED_VIEWS } from "./views/simulatedViews";

const TICK_INTERVAL_MS = 100;
const POLL_INTERVAL_MS = 1000;

export type SimulatorState = {
  /** The app's root component. Null while its process is killed or headless. */
  App: ComponentType | null;
  /** The time on the phone's clock, in whole seconds. */
  timeMs: number;
  backend: DevState;
  storeAccount: StoreAccount;
  sentPushes: SentPush[];
  isBackendReachable: boolean;
  pendingActionCount: number;
  actionError: string | null;
};

export type Simulator = {
  store: StoreApi<SimulatorState>;
  phone: SimulatedPhone;
  devApi: DevApi;
  storeControls: StoreControls;
  friendControls: FriendControls;
  /** Runs the actions of the panel one at a time, and shows a failure there. */
  runAction(action: () => unknown): Promise<void>;
  /** Moves the backend's clock, then the phone's. */
  skipTime(durationMs: number): Promise<void>;
  /** Brings the app to the foreground, and launches it if it was killed. */
  openUnlatch(): void;
};

/** Resolves once the phone has the backend's time and the app is launched. */
export async function createSimulator(apiUrl: string): Promise<Simulator> {
  const devApi = createDevApi(apiUrl);
  const friendControls = createFriendControls(apiUrl);
  const { billing, controls: storeControls } = createDevStoreClient({
    apiUrl,
    storeAccountId: getStoreAccountId(),
  });

  async function fetchRemoteState() {
    const [backend, storeAccount, sentPushes] = await Promise.all([
      devApi.getState(),
      storeControls.getAccount(),
      friendControls.listSentPushes(),
    ]);
    return { backend, storeAccount, sentPushes };
  }

  const initialRemoteState = await fetchRemoteState();
  const time = createRunningTime(initialRemoteState.backend.clockOffsetMs);
  const phone = createBrowserPhone(apiUrl, time, billing);
  const enqueue = pLimit(1);
  const store = createStore<SimulatorState>(() => ({
    App: null,
    timeMs: phone.clock.getTimeMs(),
    ...initialRemoteState,
    isBackendReachable: true,
    pendingActionCount: 0,
    actionError: null,
  }));

  function tickClock(): void {
    phone.clock.fireDueTimers();
    store.setState({ timeMs: Math.floor(phone.clock.getTimeMs() / 1000) * 1000 });
  }

  /** Also follows a skip that another simulated phone made. */
  async function refreshBackendState(): Promise<void> {
    try {
      store.setState({ ...(await fetchRemoteState()), isBackendReachable: true });
      const isOnline = !phone.store.getState().isAirplaneMode;
      if (isOnline) await friendControls.receivePushes(phone.notifications.port);
    } catch {
      store.setState({ isBackendReachable: false });
    }
    await skipToOffset(phone, time, store.getState().backend.clockOffsetMs);
    tickClock();
  }

  async function pollBackend(): Promise<void> {
    await enqueue(refreshBackendState);
    setTimeout(pollBackend, POLL_INTERVAL_MS);
  }

  async function runAction(action: () => unknown): Promise<void> {
    store.setState((state) => ({ pendingActionCount: state.pendingActionCount + 1 }));
    const actionError = await enqueue(async () => {
      await action();
      await phone.waitUntilIdle();
      await refreshBackendState();
      return null;
    }).catch(describeError);
    store.setState((state) => ({ pendingActionCount: state.pendingActionCount - 1, actionError }));
  }

  async function skipTime(durationMs: number): Promise<void> {
    await phone.waitUntilIdle();
    await devApi.skipTime(durationMs);
    await refreshBackendState();
  }

  function openUnlatch(): void {
    if (store.getState().App) phone.app.setForeground(true);
    else store.setState({ App: phone.app.launch((ports) => createApp(ports, SIMULATED_VIEWS)) });
  }

  phone.app.statusStore.subscribe(({ status }) => {
    if (status === "killed") store.setState({ App: null });
  });
  setInterval(tickClock, TICK_INTERVAL_MS);
  setTimeout(pollBackend, POLL_INTERVAL_MS);
  openUnlatch();

  return { store, phone, devApi, storeControls, friendControls, runAction, skipTime, openUnlatch };
}
