import type { TokenResponse } from "@unlatch/core/contract/auth";
import axios from "axios";
import type { DevState } from "../server/devRoutes";

/** The simulator's own connection to the dev backend, which airplane mode does not affect. */
export type DevApi = {
  getState(): Promise<DevState>;
  skipTime(durationMs: number): Promise<void>;
  signIn(username: string): Promise<TokenResponse>;
};

export function createDevApi(apiUrl: string): DevApi {
  const http = axios.create({ baseURL: `${apiUrl}/dev` });

  return {
    getState: async () => (await http.get("/state")).data,
    skipTime: (durationMs) => http.post("/clock/skip", { durationMs }),
    signIn: async (username) => (await http.post("/sign-in", { username })).data,
  };
}

export function describeError(error: unknown): string {
  if (!axios.isAxiosError<{ message?: string }>(error)) return String(error);
  return error.response?.data.message ?? error.message;
}
