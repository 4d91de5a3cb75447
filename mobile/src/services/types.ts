import type { ApiClient } from "@/api/client";
import type { Ports } from "@/ports/ports";
import type { KeyValueStorage } from "@/ports/storage";
import type { StoreApi } from "zustand/vanilla";

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  "getState" | "getInitialState" | "subscribe"
>;

/** What every service of one account receives. */
export type AccountContext = {
  userId: string;
  ports: Ports;
  /** Sends this account's token and no other. */
  api: ApiClient;
  /** Holds this account's keys and no other. */
  storage: KeyValueStorage;
  /** Reports a failure of background work, unless a request failed or the account is disposed. */
  reportUnexpectedError(error: unknown): void;
};

/** `foreground` also covers a launch by the user and a sign-in. */
export type SyncTrigger = "foreground" | "reconnect" | "locationWake" | "periodicWake";

/** The lifecycle that the runtime drives. A factory performs no I/O. */
export type AccountService = {
  /** Reads device storage, at a cost independent of history size. Runs in every wake. */
  load?(): Promise<void>;
  /** Exchanges data with the backend. Calls can overlap. The runtime handles a rejection. */
  sync(trigger: SyncTrigger): Promise<void>;
  /** Cancels timers and subscriptions. */
  dispose?(): void;
};
