import type { Ports } from "@/ports/ports";
import type { Unsubscribe } from "@/ports/subscription";

type AsyncMethods = Record<string, (...args: never[]) => Promise<unknown>>;

type RevocablePorts = {
  ports: Ports;
  /** Afterwards no call takes effect or settles, and no timer or listener is called. */
  revoke(): void;
};

/** Gives one process its own view of `system`, so that a kill stops its code at the next await. */
export function createRevocablePorts(system: Ports): RevocablePorts {
  const subscriptions = new Set<Unsubscribe>();
  let isRevoked = false;

  function guardCall(call: () => Promise<unknown>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      if (isRevoked) return;
      call().then(
        (value) => isRevoked || resolve(value),
        (error) => isRevoked || reject(error),
      );
    });
  }

  function guardMethods<Methods extends AsyncMethods>(methods: Methods): Methods {
    const guarded: AsyncMethods = {};
    for (const [name, method] of Object.entries(methods)) {
      guarded[name] = (...args) => guardCall(() => method(...args));
    }
    return guarded as Methods;
  }

  function guardSubscribe<Args extends unknown[]>(
    subscribe: (listener: (...args: Args) => void) => Unsubscribe,
  ): typeof subscribe {
    return (listener) => {
      if (isRevoked) return () => {};
      const unsubscribe = subscribe((...args) => {
        if (!isRevoked) listener(...args);
      });
      subscriptions.add(unsubscribe);
      return () => {
        if (subscriptions.delete(unsubscribe)) unsubscribe();
      };
    };
  }

  const { clock, lifecycle, network } = system;
  const { subscribe: subscribeToBilling, ...billingCalls } = system.billing;
  const { createUuid, getRegionCode, ...deviceCalls } = system.device;

  return {
    ports: {
      apiUrl: system.apiUrl,
      appleSignIn: system.appleSignIn && guardMethods(system.appleSignIn),
      billing: { ...guardMethods(billingCalls), subscribe: guardSubscribe(subscribeToBilling) },
      clock: {
        getTimeMs: clock.getTimeMs,
        getTimezone: clock.getTimezone,
        getLocalDay: clock.getLocalDay,
        startTimer: (delayMs, callback) =>
          guardSubscribe<[]>((listener) => clock.startTimer(delayMs, listener))(callback),
      },
      contacts: guardMethods(system.contacts),
      device: { ...guardMethods(deviceCalls), createUuid, getRegionCode },
      lifecycle: {
        ...lifecycle,
        ...guardMethods({ setPeriodicWakesEnabled: lifecycle.setPeriodicWakesEnabled }),
        subscribe: guardSubscribe(lifecycle.subscribe),
      },
      location: guardMethods(system.location),
      network: {
        ...guardMethods({ httpAdapter: network.httpAdapter }),
        subscribe: guardSubscribe(network.subscribe),
      },
      notifications: guardMethods(system.notifications),
      screenTime: guardMethods(system.screenTime),
      secureStorage: guardMethods(system.secureStorage),
      storage: guardMethods(system.storage),
      reportError: system.reportError,
    },
    revoke() {
      isRevoked = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions.clear();
    },
  };
}
