import { z } from "zod";
import { InvalidProofError } from "../errors";
import type { AppStoreSettings } from "../services";
import { createJwsVerifier, type SignedPayload } from "./jwsVerifier";

// App Review buys in the sandbox with the release build, so one server accepts both.
const ACCEPTED_ENVIRONMENTS = ["Production", "Sandbox"];

const notificationBodySchema = z.object({
  bundleId: z.string(),
  appAppleId: z.number().nullish(),
  environment: z.string().optional(),
  externalPurchaseId: z.string().optional(),
  signedTransactionInfo: z.string().nullish(),
});

// The notification's type determines which one of the four bodies is present.
const notificationSchema = z.object({
  notificationType: z.string(),
  data: notificationBodySchema.nullish(),
  summary: notificationBodySchema.nullish(),
  externalPurchaseToken: notificationBodySchema.nullish(),
  appData: notificationBodySchema.nullish(),
});

type AppStoreNotification = { type: string; signedTransaction: string | null };

/** Checks that Apple signed a JWS for this app. Both methods reject with `InvalidProofError`. */
export type AppStoreVerifier = {
  verifyTransaction(jws: string): Promise<SignedPayload>;
  /** Does not verify the nested `signedTransaction`. */
  verifyNotification(jws: string): Promise<AppStoreNotification>;
};

function getEnvironment(body: z.infer<typeof notificationBodySchema>): string | undefined {
  if (body.externalPurchaseId === undefined) return body.environment;
  return body.externalPurchaseId.startsWith("SANDBOX") ? "Sandbox" : "Production";
}

export function createAppStoreVerifier(
  settings: AppStoreSettings,
  acceptedEnvironments: readonly unknown[] = ACCEPTED_ENVIRONMENTS,
): AppStoreVerifier {
  const verifyJws = createJwsVerifier(settings.rootCertificate);

  function assertAudience(bundleId: unknown, environment: unknown): void {
    if (bundleId !== settings.bundleId) {
      throw new InvalidProofError(`bundleId is ${bundleId}, expected ${settings.bundleId}`);
    }
    if (!acceptedEnvironments.includes(environment)) {
      throw new InvalidProofError(`environment ${environment} is not accepted`);
    }
  }

  return {
    async verifyTransaction(jws) {
      const payload = await verifyJws(jws);
      assertAudience(payload.bundleId, payload.environment);
      return payload;
    },
    async verifyNotification(jws) {
      const notification = notificationSchema.safeParse(await verifyJws(jws)).data;
      if (!notification) throw new InvalidProofError("the payload is not a notification");
      const { notificationType, data, summary, externalPurchaseToken, appData } = notification;
      const body = data ?? summary ?? externalPurchaseToken ?? appData;
      if (!body) throw new InvalidProofError("the notification names no app");

      const environment = getEnvironment(body);
      assertAudience(body.bundleId, environment);
      if (environment === "Production" && body.appAppleId !== settings.appId) {
        throw new InvalidProofError(`appAppleId is ${body.appAppleId}, expected ${settings.appId}`);
      }
      return { type: notificationType, signedTransaction: body.signedTransactionInfo ?? null };
    },
  };
}
