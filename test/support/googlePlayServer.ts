import type { GooglePlaySettings } from "@unlatch/backend/features/purchases/services";
import { millisecondsInDay } from "date-fns/constants";
import Fastify, { type FastifyReply } from "fastify";
import { jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";

const PACKAGE_NAME = "app.unlatch.test";
const SERVICE_ACCOUNT_EMAIL = "backend@example.test";
const BASE_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const VOIDED_PAGE_SIZE = 2;

type PlayPurchase = {
  productId: string;
  state: "PURCHASED" | "PENDING" | "CANCELLED";
  isAcknowledged: boolean;
  orderId?: string;
  accountId?: string;
  voidedAtMs?: number;
};

type Endpoint = "token" | "get" | "acknowledge" | "voided";

export type GooglePlayServer = Awaited<ReturnType<typeof startGooglePlayServer>>;

function sendError(reply: FastifyReply, code: number, reason: string) {
  const errors = [{ domain: "androidpublisher", reason, message: reason }];
  return reply.status(code).send({ error: { code, message: reason, errors } });
}

function formatPurchase(purchase: PlayPurchase) {
  return {
    kind: "androidpublisher#productPurchaseV2",
    purchaseStateContext: { purchaseState: purchase.state },
    productLineItem: [{ productId: purchase.productId, productOfferDetails: { quantity: 1 } }],
    orderId: purchase.orderId,
    obfuscatedExternalAccountId: purchase.accountId,
    regionCode: "US",
    purchaseCompletionTime: purchase.state === "PENDING" ? undefined : "2027-01-06T12:00:00.123Z",
    acknowledgementState: purchase.isAcknowledged
      ? "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
      : "ACKNOWLEDGEMENT_STATE_PENDING",
  };
}

/** Serves the OAuth and purchase endpoints of the Google Play Developer API on localhost. */
export async function startGooglePlayServer(clock: { getTimeMs(): number }) {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const purchases = new Map<string, PlayPurchase>();
  const accessTokens = new Set<string>();
  /** An endpoint responds with the status given here, or not at all for `timeout`. */
  const failures = new Map<Endpoint, number | "timeout">();
  const requestLog: Endpoint[] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser("*", { parseAs: "string" }, (_request, body, done) => done(null, body));
  app.setNotFoundHandler((_request, reply) => sendError(reply, 404, "applicationNotFound"));

  function createRouteOptions(endpoint: Endpoint) {
    return {
      async onRequest(request: { headers: { authorization?: string } }, reply: FastifyReply) {
        requestLog.push(endpoint);
        const failure = failures.get(endpoint);
        if (failure === "timeout") return reply.hijack();
        if (failure) return sendError(reply, failure, "backendError");
        const accessToken = request.headers.authorization?.replace("Bearer ", "") ?? "";
        if (endpoint === "token" || accessTokens.has(accessToken)) return;
        return sendError(reply, 401, "authError");
      },
    };
  }

  app.post<{ Body: string }>("/token", createRouteOptions("token"), async (request, reply) => {
    const form = new URLSearchParams(request.body);
    const { payload } = await jwtVerify(form.get("assertion") ?? "", publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: settings.tokenUrl,
      currentDate: new Date(clock.getTimeMs()),
      maxTokenAge: "1 hour",
    });
    const isValid =
      form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      payload.scope === "https://www.googleapis.com/auth/androidpublisher";
    if (!isValid) return reply.status(400).send({ error: "invalid_grant" });
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { access_token: accessToken, expires_in: 3599, token_type: "Bearer" };
  });

  app.get<{ Params: { token: string } }>(
    `${BASE_PATH}/productsv2/tokens/:token`,
    createRouteOptions("get"),
    async (request, reply) => {
      const purchase = purchases.get(request.params.token);
      return purchase ? formatPurchase(purchase) : sendError(reply, 404, "purchaseTokenNotFound");
    },
  );

  app.post<{ Params: { productId: string; token: string } }>(
    `${BASE_PATH}/products/:productId/tokens/:token(^[^:]+)::acknowledge`,
    createRouteOptions("acknowledge"),
    async (request, reply) => {
      const purchase = purchases.get(request.params.token);
      if (purchase?.productId !== request.params.productId) {
        return sendError(reply, 400, "purchaseTokenDoesNotMatchProductId");
      }
      if (purchase.state !== "PURCHASED") return sendError(reply, 400, "invalidPurchaseState");
      purchase.isAcknowledged = true;
      return reply.status(204).send();
    },
  );

  app.get<{ Querystring: { startTime: string; token?: string } }>(
    `${BASE_PATH}/voidedpurchases`,
    createRouteOptions("voided"),
    async (request, reply) => {
      const startTimeMs = Number(request.query.startTime);
      if (startTimeMs < clock.getTimeMs() - 30 * millisecondsInDay) {
        return sendError(reply, 400, "invalid");
      }
      const voided = [...purchases]
        .filter(([, { voidedAtMs }]) => voidedAtMs !== undefined && voidedAtMs >= startTimeMs)
        .map(([purchaseToken]) => ({ kind: "androidpublisher#voidedPurchase", purchaseToken }));
      if (voided.length === 0) return {};
      const startIndex = Number(request.query.token ?? 0);
      const endIndex = startIndex + VOIDED_PAGE_SIZE;
      return {
        voidedPurchases: voided.slice(startIndex, endIndex),
        tokenPagination: endIndex < voided.length ? { nextPageToken: String(endIndex) } : undefined,
      };
    },
  );

  const apiUrl = await app.listen({ host: "127.0.0.1", port: 0 });
  const settings: GooglePlaySettings = {
    packageName: PACKAGE_NAME,
    serviceAccount: { email: SERVICE_ACCOUNT_EMAIL, privateKey },
    apiUrl,
    tokenUrl: `${apiUrl}/token`,
    timeoutMs: 3000,
    retryDelaySeconds: 1,
  };

  /** Adds a paid purchase of Pro. A test changes the store's state through the returned object. */
  function addPurchase(overrides: Partial<PlayPurchase> = {}) {
    const purchase: PlayPurchase & { token: string } = {
      token: `test.AO-${randomUUID()}`,
      productId: "unlatch.pro",
      state: "PURCHASED",
      isAcknowledged: false,
      orderId: "GPA.3300-0000-0000-00001",
      ...overrides,
    };
    purchases.set(purchase.token, purchase);
    return purchase;
  }

  return { settings, failures, accessTokens, requestLog, addPurchase, close: () => app.close() };
}
