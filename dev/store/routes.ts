import type { StoreProduct } from "@/ports/billing";
import { NotFoundError } from "@unlatch/backend/common/errors";
import { PRO_PRODUCT_ID, PRODUCT_IDS } from "@unlatch/core/catalog/products";
import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { AccountRepository } from "./accountRepository";
import { storeSettingsSchema } from "./storeAccount";
import { assertAvailable, type StoreBackend } from "./storeBackend";

const ACCOUNT_PATH = "/dev/store/:storeAccountId";

const PRODUCTS: StoreProduct[] = PRODUCT_IDS.map((productId) => ({
  productId,
  localizedPrice: productId === PRO_PRODUCT_ID ? "$9.99" : "$2.99",
}));

const paramsSchema = z.object({ storeAccountId: z.string() });
const refundSchema = z.object({ productId: z.string() });
const buySchema = z.object({ productId: z.string(), userId: z.uuid() });
const finishSchema = z.object({ transactionId: z.string() });

export function createStoreRoutes(
  store: StoreBackend,
  repository: AccountRepository,
): FastifyPluginAsyncZod {
  const getAccount = (request: Pick<FastifyRequest, "params">) =>
    repository.getAccount(paramsSchema.parse(request.params).storeAccountId);

  const billingRoutes: FastifyPluginAsyncZod = async (app) => {
    app.get("/products", async (request) => {
      assertAvailable(getAccount(request));
      return PRODUCTS;
    });
    app.get("/transactions", (request) => store.listTransactions(getAccount(request)));
    app.post("/restore", (request) => store.restorePurchases(getAccount(request)));
    app.post("/buy", { schema: { body: buySchema } }, (request) =>
      store.buyProduct(getAccount(request), request.body.productId, request.body.userId),
    );
    app.post("/finish", { schema: { body: finishSchema } }, async (request) => {
      for (const purchase of getAccount(request).purchases) {
        if (purchase.transactionId === request.body.transactionId) purchase.isFinished = true;
      }
    });
  };

  const controlRoutes: FastifyPluginAsyncZod = async (app) => {
    app.get("/account", async (request) => getAccount(request));
    app.post("/settings", { schema: { body: storeSettingsSchema.partial() } }, async (request) => {
      Object.assign(getAccount(request), request.body);
    });
    app.post("/approve", async (request) => {
      for (const purchase of getAccount(request).purchases) {
        if (purchase.status === "pending") purchase.status = "purchased";
      }
    });
    app.post("/refund", { schema: { body: refundSchema } }, async (request) => {
      const signedPayload = await store.refundProduct(getAccount(request), request.body.productId);
      if (!signedPayload) throw new NotFoundError("not_purchased", "There is nothing to refund.");
      const response = await app.inject({
        method: "POST",
        url: "/purchases/apple/notifications",
        payload: { signedPayload },
      });
      if (response.statusCode !== 200) throw new Error(`REFUND was rejected: ${response.body}`);
    });
  };

  return async (app) => {
    app.addHook("onResponse", async (request) => {
      if (request.method === "POST") repository.saveAccounts();
    });
    app.register(billingRoutes, { prefix: ACCOUNT_PATH });
    app.register(controlRoutes, { prefix: ACCOUNT_PATH });
  };
}
