import type { Billing } from "@/ports/billing";
import axios, { type AxiosAdapter } from "axios";
import type { StoreAccount, StoreOutcome } from "./storeAccount";

type ClientOptions = {
  /** The address of the backend on which `DevStore.routes` is registered. */
  apiUrl: string;
  /** Phones with the same id share purchases. It must not change when the app is reinstalled. */
  storeAccountId: string;
  httpAdapter?: AxiosAdapter;
};

export type StoreControls = {
  getAccount(): Promise<StoreAccount>;
  setNextOutcome(nextOutcome: StoreOutcome): Promise<void>;
  setAvailable(isAvailable: boolean): Promise<void>;
  approvePendingPurchases(): Promise<void>;
  /** Sends the backend a signed `REFUND` notification. */
  refundProduct(productId: string): Promise<void>;
};

/** Creates the phone's side of the dev store. It runs in a browser, on a phone and on Node. */
export function createDevStoreClient(options: ClientOptions): {
  billing: Billing;
  controls: StoreControls;
} {
  const http = axios.create({
    baseURL: `${options.apiUrl}/dev/store/${encodeURIComponent(options.storeAccountId)}`,
    adapter: options.httpAdapter,
  });
  const listeners = new Set<() => void>();

  const getJson = async (path: string) => (await http.get(path)).data;
  const postJson = async (path: string, body = {}) => (await http.post(path, body)).data;

  async function changeTransactions(path: string, body?: object): Promise<void> {
    await postJson(path, body);
    for (const listener of listeners) listener();
  }

  return {
    billing: {
      listProducts: () => getJson("/products"),
      buy: (productId, userId) => postJson("/buy", { productId, userId }),
      restore: () => postJson("/restore"),
      listTransactions: () => getJson("/transactions"),
      finishTransaction: ({ transactionId }) => postJson("/finish", { transactionId }),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    controls: {
      getAccount: () => getJson("/account"),
      setNextOutcome: (nextOutcome) => postJson("/settings", { nextOutcome }),
      setAvailable: (isAvailable) => postJson("/settings", { isAvailable }),
      approvePendingPurchases: () => changeTransactions("/approve"),
      refundProduct: (productId) => changeTransactions("/refund", { productId }),
    },
  };
}
