import { z } from "zod";
import type { ServerContext } from "../../../common/context";
import { InvalidProofError, StoreUnavailableError } from "../errors";
import type { GooglePlaySettings } from "../services";
import { createAccessTokenSource } from "./accessToken";

// Also keeps a token from changing the request path.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2047}$/;

const productPurchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(["PURCHASED", "PENDING", "CANCELLED"]) }),
  productLineItem: z.array(z.object({ productId: z.string() })),
  acknowledgementState: z.string().optional(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  purchaseCompletionTime: z.coerce.date().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export type ProductPurchase = z.infer<typeof productPurchaseSchema>;

/** The Google Play Developer API. A failure that a retry can fix is a `StoreUnavailableError`. */
export type PlayClient = {
  /** Rejects with `InvalidProofError` when Google does not accept `purchaseToken`. */
  getPurchase(purchaseToken: string): Promise<ProductPurchase>;
  acknowledgePurchase(productId: string, purchaseToken: string): Promise<void>;
  /** Yields the token of each purchase that Google has seen voided since `startTimeMs`. */
  listVoidedTokens(startTimeMs: number): AsyncIterable<string>;
};

type PlayResponse = { status: number; body: string };

function isTokenRejection({ status, body }: PlayResponse): boolean {
  // A wrong package name is the operator's to fix, and must not discard a paid purchase.
  if (status === 404) return !body.includes("applicationNotFound");
  return status === 400 || status === 410;
}

function assertSuccess({ status, body }: PlayResponse): void {
  if (status >= 300) throw new StoreUnavailableError(`Google Play returned ${status}: ${body}`);
}

function parseBody<Body>(schema: z.ZodType<Body>, response: PlayResponse): Body {
  assertSuccess(response);
  try {
    return schema.parse(JSON.parse(response.body));
  } catch (error) {
    throw new StoreUnavailableError(`Google Play returned an unexpected body: ${String(error)}`);
  }
}

export function createPlayClient(
  settings: GooglePlaySettings,
  clock: ServerContext["clock"],
): PlayClient {
  const baseUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`;
  const accessTokens = createAccessTokenSource(settings, clock);

  async function sendRequest(method: "GET" | "POST", path: string): Promise<PlayResponse> {
    const signal = AbortSignal.timeout(settings.timeoutMs);
    try {
      const headers = { authorization: `Bearer ${await accessTokens.getToken(signal)}` };
      const response = await fetch(`${baseUrl}/purchases/${path}`, { method, headers, signal });
      if (response.status === 401) accessTokens.discardToken();
      return { status: response.status, body: await response.text() };
    } catch (error) {
      throw new StoreUnavailableError(`the request to Google Play failed: ${String(error)}`);
    }
  }

  return {
    async getPurchase(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw new InvalidProofError("the purchase token is malformed");
      }
      const response = await sendRequest("GET", `productsv2/tokens/${purchaseToken}`);
      if (isTokenRejection(response)) {
        throw new InvalidProofError(`Google Play returned ${response.status}: ${response.body}`);
      }
      return parseBody(productPurchaseSchema, response);
    },
    async acknowledgePurchase(productId, purchaseToken) {
      const path = `products/${productId}/tokens/${purchaseToken}:acknowledge`;
      assertSuccess(await sendRequest("POST", path));
    },
    async *listVoidedTokens(startTimeMs) {
      const query = new URLSearchParams({ startTime: String(startTimeMs) });
      while (true) {
        const response = await sendRequest("GET", `voidedpurchases?${query}`);
        const { voidedPurchases, tokenPagination } = parseBody(voidedPageSchema, response);
        yield* voidedPurchases.map((voided) => voided.purchaseToken);
        if (!tokenPagination?.nextPageToken) return;
        query.set("token", tokenPagination.nextPageToken);
      }
    },
  };
}
