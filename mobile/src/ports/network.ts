import type { AxiosAdapter } from "axios";
import type { Unsubscribe } from "./subscription";

export type Network = {
  httpAdapter: AxiosAdapter;
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};
