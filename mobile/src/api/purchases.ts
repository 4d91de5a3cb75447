import {
  purchaseResponseSchema,
  type PurchaseRequest,
  type PurchaseResponse,
} from "@unlatch/core/contract/purchases";
import type { ApiClient } from "./client";

export function postPurchase(api: ApiClient, body: PurchaseRequest): Promise<PurchaseResponse> {
  return api.requestJson(purchaseResponseSchema, { method: "POST", path: "/purchases", body });
}
