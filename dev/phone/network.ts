import type { Network } from "@/ports/network";
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import type { IdleTracker } from "./idleTracker";
import type { PhoneStore } from "./phoneState";

type RecordedRequest = {
  method: string;
  /** Includes the query string. */
  path: string;
  headers: Record<string, unknown>;
  body: string | undefined;
};

export type SimulatedNetwork = {
  port: Network;
  /** Every request that the app attempted, offline ones included. */
  requests: RecordedRequest[];
  setAirplaneMode(isAirplaneMode: boolean): void;
  /** Fails requests while the system still reports a connection. */
  setUnreachable(isUnreachable: boolean): void;
  /** Lets the next request that matches `"METHOD /path"` reach the server, then drops its response. */
  loseNextResponse(pattern?: RegExp): void;
};

export function describeRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    method: (config.method ?? "get").toUpperCase(),
    path: axios.getUri({ url: config.url, params: config.params }),
    headers: config.headers.toJSON(),
    body: config.data,
  };
}

export function createNetwork(
  store: PhoneStore,
  httpAdapter: AxiosAdapter,
  { trackOperation }: IdleTracker,
): SimulatedNetwork {
  const requests: RecordedRequest[] = [];
  let isUnreachable = false;
  let lostResponsePattern: RegExp | null = null;

  return {
    port: {
      async httpAdapter(config) {
        const request = describeRequest(config);
        requests.push(request);
        if (store.getState().isAirplaneMode || isUnreachable) {
          throw new AxiosError("The server is unreachable", AxiosError.ERR_NETWORK, config);
        }
        const response = trackOperation(httpAdapter(config));
        if (!lostResponsePattern?.test(`${request.method} ${request.path}`)) return response;
        lostResponsePattern = null;
        await Promise.allSettled([response]);
        throw new AxiosError("The response was lost", AxiosError.ERR_NETWORK, config);
      },
      subscribe(listener) {
        queueMicrotask(() => listener(!store.getState().isAirplaneMode));
        return store.subscribe(({ isAirplaneMode }, previous) => {
          if (isAirplaneMode !== previous.isAirplaneMode) listener(!isAirplaneMode);
        });
      },
    },
    requests,
    setAirplaneMode: (isAirplaneMode) => store.setState({ isAirplaneMode }),
    setUnreachable(value) {
      isUnreachable = value;
    },
    loseNextResponse(pattern = /./) {
      lostResponsePattern = pattern;
    },
  };
}
