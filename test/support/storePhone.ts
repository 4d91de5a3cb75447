import type { ProductId } from "@unlatch/core/catalog/products";
import { randomUUID } from "node:crypto";
import { createDevStoreClient } from "../../dev/store/client";
import { createDevStore } from "../../dev/store/devStore";
import { createInjectAdapter } from "./injectAdapter";
import { createTestPhone } from "./testPhone";
import { startTestServer, WEDNESDAY_NOON_MS, type TestUser } from "./testServer";

export type StoreServer = Awaited<ReturnType<typeof startStoreServer>>;

/** Starts a test server with the dev store. The store stays reachable when a phone is offline. */
export async function startStoreServer() {
  const clock = { timeMs: WEDNESDAY_NOON_MS, getTimeMs: () => clock.timeMs };
  const devStore = await createDevStore({ clock });
  const server = await startTestServer({ clock, appStore: devStore.appStore });
  const failureStatuses: number[] = [];
  server.app.addHook("onRequest", async (request, reply) => {
    const status = request.url === "/purchases" && failureStatuses.shift();
    if (status) return reply.status(status).send({ code: "injected_failure", message: "Failed." });
  });
  server.app.register(devStore.routes);
  const injectAdapter = createInjectAdapter(server.app);

  /** Returns a phone on which `user` is signed in. Phones with one `storeAccountId` share a payer. */
  async function createPhone(user: TestUser, storeAccountId: string = randomUUID()) {
    const { billing, controls } = createDevStoreClient({
      apiUrl: "",
      storeAccountId,
      httpAdapter: (config) => injectAdapter({ ...config, url: `${config.baseURL}${config.url}` }),
    });
    const phone = createTestPhone({ app: server.app, clock }, { billing });
    await phone.signIn(user);
    return {
      ...phone,
      billing,
      storeAccountId,
      storeControls: controls,
      buyProduct: (productId: ProductId) => phone.getAccount().purchases.buyProduct(productId),
      restorePurchases: () => phone.getAccount().purchases.restorePurchases(),
      getCachedProfile: () => phone.getAccount().profile.store.getState().profile!,
      getJournal: () => phone.getAccount().purchases.store.getState(),
    };
  }

  /** Makes the next `POST /purchases` respond with `status`. */
  const failNextPurchaseRequest = (status: number) => failureStatuses.push(status);

  return { ...server, clock, createPhone, failNextPurchaseRequest };
}
