import type { Wake } from "@/ports/lifecycle";
import type { Ports } from "@/ports/ports";
import { createStore } from "zustand/vanilla";
import type { AuthState } from "./auth/accountManager";
import { createAuthService, type AuthService } from "./auth/authService";
import type { ReadonlyStore } from "./types";

type ConnectivityState = { isOnline: boolean };
type ReceivedWake = { wake: Wake; receivedAtMs: number };

/** The whole app except its screens. One exists per process. */
export type Runtime = {
  ports: Ports;
  auth: AuthService;
  connectivity: ReadonlyStore<ConnectivityState>;
};

/** Connects system events to the active account. Call it while the entry point loads. */
export function createRuntime(ports: Ports): Runtime {
  const auth = createAuthService(ports);
  const connectivity = createStore<ConnectivityState>(() => ({ isOnline: true }));
  // Geofence events that arrived while storage was unreadable. The system does not resend them.
  const deferredWakes: ReceivedWake[] = [];

  async function handleWakeWithoutAccount(received: ReceivedWake): Promise<void> {
    if (auth.store.getState().status === "signedOut") {
      // Monitoring outlives the process if stopping it failed at sign-out.
      await Promise.all([
        ports.location.stopGeofence(),
        ports.location.stopUpdates(),
        ports.lifecycle.setPeriodicWakesEnabled(false),
      ]).catch(ports.reportError);
    } else if (received.wake.kind === "geofence") {
      deferredWakes.push(received);
    }
  }

  async function handleWake(wake: Wake): Promise<void> {
    const receivedAtMs = ports.clock.getTimeMs();
    const account = await auth.restoreAccount();
    if (account === null) return handleWakeWithoutAccount({ wake, receivedAtMs });
    await account.tracking.handleWake(wake, receivedAtMs).catch(ports.reportError);
    await account.sync(wake.kind === "periodic" ? "periodicWake" : "locationWake");
  }

  async function refreshInForeground(): Promise<void> {
    const { account } = auth.store.getState();
    if (account === null || !ports.lifecycle.isForeground()) return;
    await Promise.all([
      account.tracking.handleForeground(),
      account.sync("foreground"),
      ports.lifecycle.setPeriodicWakesEnabled(true),
    ]).catch(ports.reportError);
  }

  function handleAuthChange({ status, account }: AuthState, previous: AuthState): void {
    const isTokenExpiry = status === "tokenExpired" && previous.status === "signedIn";
    if (account === null || isTokenExpiry) return;
    for (const { wake, receivedAtMs } of deferredWakes.splice(0)) {
      account.tracking.handleWake(wake, receivedAtMs).catch(ports.reportError);
    }
    void refreshInForeground();
  }

  ports.lifecycle.setWakeHandler(handleWake);
  ports.lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    if (auth.store.getState().status === "storageUnreadable") void auth.restoreAccount();
    void refreshInForeground();
  });
  ports.network.subscribe((isOnline) => {
    const hasReconnected = isOnline && !connectivity.getState().isOnline;
    connectivity.setState({ isOnline });
    if (hasReconnected) void auth.store.getState().account?.sync("reconnect");
  });
  auth.store.subscribe(handleAuthChange);
  void auth.restoreAccount();

  return { ports, auth, connectivity };
}
