import type { Ports } from "@/ports/ports";
import axios from "axios";
import type { z } from "zod";
import { ApiError } from "./apiError";

// Shorter than a background wake, so that a stalled request fails while the process still runs.
const DEFAULT_TIMEOUT_MS = 8000;

type ApiRequest = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  timeoutMs?: number;
};

/** Both methods reject with `ApiError`. */
export type ApiClient = {
  requestJson<Schema extends z.ZodType>(
    responseSchema: Schema,
    request: ApiRequest,
  ): Promise<z.output<Schema>>;
  sendRequest(request: ApiRequest): Promise<void>;
};

export type Credentials = {
  getToken(): Promise<string>;
  handleRejectedToken(token: string): Promise<void>;
};

export function createApiClient(
  ports: Pick<Ports, "apiUrl" | "network">,
  credentials?: Credentials,
): ApiClient {
  const http = axios.create({ baseURL: ports.apiUrl, adapter: ports.network.httpAdapter });

  async function getResponse(request: ApiRequest) {
    const token = await credentials?.getToken();
    try {
      return await http.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          // Without this, axios labels an empty POST as a form.
          "Content-Type": request.body === undefined ? false : "application/json",
        },
      });
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (token && error.response?.status === 401) await credentials?.handleRejectedToken(token);
      throw new ApiError(error.response);
    }
  }

  return {
    async requestJson(responseSchema, request) {
      const response = await getResponse(request);
      const parsed = responseSchema.safeParse(response.data);
      if (!parsed.success) throw new ApiError(response);
      return parsed.data;
    },
    async sendRequest(request) {
      await getResponse(request);
    },
  };
}
