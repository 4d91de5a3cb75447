import {
  appleNotificationRequestSchema,
  appleNotificationResponseSchema,
  purchaseRequestSchema,
  purchaseResponseSchema,
} from "@unlatch/core/contract/purchases";
import type { onErrorAsyncHookHandler } from "fastify";
import type { FeaturePlugin } from "../../common/context";
import { createAppStoreVerifier } from "./apple/appStoreVerifier";
import { readNotificationReport } from "./apple/reports";
import { InvalidProofError, StoreNotConfiguredError, StoreUnavailableError } from "./errors";
import { recordReport } from "./recordReport";
import { createPurchaseSubmitter } from "./submitPurchase";

// A wrong bundle id, root or service account shows only in these log lines.
const logFailureReason: onErrorAsyncHookHandler = async (request, _reply, error) => {
  if (error instanceof InvalidProofError || error instanceof StoreUnavailableError) {
    request.log.warn({ reason: error.reason }, "Purchase verification failed");
  }
};

export const purchaseRoutes: FeaturePlugin = async (app, { context }) => {
  const submitPurchase = await createPurchaseSubmitter(context);

  app.addHook("onError", logFailureReason);
  app.post(
    "/purchases",
    { schema: { body: purchaseRequestSchema, response: { 200: purchaseResponseSchema } } },
    (request) => submitPurchase(request.userId, request.body),
  );
};

export const storeNotificationRoutes: FeaturePlugin = async (app, { context }) => {
  const verifier = context.appStore && createAppStoreVerifier(context.appStore);

  app.addHook("onError", logFailureReason);
  app.post(
    "/purchases/apple/notifications",
    {
      schema: {
        body: appleNotificationRequestSchema,
        response: { 200: appleNotificationResponseSchema },
      },
    },
    async (request) => {
      if (!verifier) throw new StoreNotConfiguredError();
      const report = await readNotificationReport(verifier, request.body.signedPayload);
      if (report) await recordReport(context.db, report, null);
      return { status: "ok" as const };
    },
  );
};
