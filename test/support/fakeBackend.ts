import { uploadRequestSchema } from "@unlatch/core/contract/sessions";
import { profileUpdateSchema, type Profile } from "@unlatch/core/contract/users";
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { randomUUID } from "node:crypto";
import { ZodError } from "zod";
import { createFakeAccount, type FakeAccount } from "./fakeAccount";

export type FakeBackend = ReturnType<typeof createFakeBackend>;

type Reply = { status: number; data?: unknown; headers?: Record<string, string> };

type RouteHandler = (account: FakeAccount, request: InternalAxiosRequestConfig) => unknown;

const ROUTES: Record<string, RouteHandler> = {
  "GET /me": (account) => account.getProfile(),
  "PATCH /me": (account, { data }) =>
    account.updateProfile(profileUpdateSchema.parse(JSON.parse(data))),
  "POST /sessions": (account, { data }) => ({
    results: account.saveSessions(uploadRequestSchema.parse(JSON.parse(data)).sessions),
  }),
  "GET /sessions": (account, { params }) => account.getHistoryPage(Number(params?.cursor ?? 0)),
  "GET /board/week": (account) => account.getBoard(),
  "GET /nudges": () => ({ nudges: [] }),
  "PUT /me/push-token": () => undefined,
  "POST /auth/logout": () => undefined,
};

function createErrorReply(status: number, code: string, field?: string): Reply {
  return { status, data: { code, message: `The fake backend answered ${code}.`, field } };
}

/**
 * Returns an in-memory fake of the calls that a signed-in runtime makes by itself. It runs the same
 * core rules as the real backend. Pass it to `createTestPhone`.
 */
export function createFakeBackend(clock = { timeMs: Date.parse("2027-01-06T12:00:00Z") }) {
  const accounts: FakeAccount[] = [];
  const accountsByToken = new Map<string, FakeAccount>();
  const failures: { pattern: RegExp; reply: Reply }[] = [];

  function handleRequest(request: InternalAxiosRequestConfig): Reply {
    const route = `${request.method?.toUpperCase()} ${request.url}`;
    const failureIndex = failures.findIndex(({ pattern }) => pattern.test(route));
    if (failureIndex >= 0) return failures.splice(failureIndex, 1)[0]!.reply;

    const account = accountsByToken.get(
      String(request.headers.Authorization).replace("Bearer ", ""),
    );
    if (!account) return createErrorReply(401, "invalid_token");
    const handler = ROUTES[route];
    if (!handler) return createErrorReply(404, "unknown_route");
    try {
      const data = handler(account, request);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      return createErrorReply(400, "invalid_field", error.issues[0]?.path.join("."));
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const { status, data, headers = {} } = handleRequest(config);
    const response = { config, status, statusText: "", headers, data: JSON.stringify(data) };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
  };

  function issueToken(account: FakeAccount) {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return token;
  }

  return {
    clock,
    httpAdapter,
    issueToken,
    revokeToken: (token: string) => accountsByToken.delete(token),
    /** Adds an onboarded, signed-in user. */
    addUser(fields: Partial<Profile> = {}) {
      const isSessionIdUsed = (id: string) => accounts.some((other) => other.hasSession(id));
      const account = createFakeAccount({ clock, isSessionIdUsed }, fields);
      accounts.push(account);
      return { ...account, token: issueToken(account) };
    },
    /** Answers the next request that matches `"METHOD /path"` with `status`, without running it. */
    failNextRequest(pattern: RegExp, status: number, headers?: Record<string, string>) {
      failures.push({
        pattern,
        reply: { ...createErrorReply(status, "injected_failure"), headers },
      });
    },
  };
}
