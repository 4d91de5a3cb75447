import { errorResponseSchema } from "@unlatch/core/contract/errors";
import fc from "fast-check";
import Fastify, { type InjectOptions } from "fastify";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { createAppleAuthServer } from "../../dev/apple/appleAuthServer";
import { generateCertificateChain } from "../../dev/store/certificateChain";
import { createStoreSigner } from "../../dev/store/signer";
import { startTestServer } from "../support/testServer";
import { createBodyArbitrary, parameterArbitrary, type JsonSchema } from "./requestArbitraries";

type Operation = {
  security?: unknown[];
  parameters?: { name: string; in: string }[];
  requestBody?: { content: { "application/json": { schema: JsonSchema } } };
};

const MALFORMED_BODIES = {
  "truncated JSON": '{"email": "sam',
  "invalid UTF-8": Buffer.from([0x22, 0xff, 0xfe]),
  "a prototype key": '{"__proto__": {"pro": true}}',
  "a NUL character": '{"displayName": "Sam\\u0000"}',
  "2 MB of text": JSON.stringify({ email: "x".repeat(2_000_000) }),
  "80,000 array items": JSON.stringify({ sessions: Array(80_000).fill({}) }),
  "100,000 nested arrays": "[".repeat(100_000) + "]".repeat(100_000),
  "40,000 nested objects": `${'{"a":'.repeat(40_000)}1${"}".repeat(40_000)}`,
};

const apple = createAppleAuthServer({ getTimeMs: Date.now });
const appleApp = Fastify().register(apple.routes);
const server = await startTestServer({
  logLevel: "silent",
  smsDomain: "sms.example.com",
  appleAuth: apple.createClient(await appleApp.listen({ host: "127.0.0.1", port: 0 })),
  appStore: createStoreSigner(await generateCertificateChain()).appStore,
});
afterAll(() => Promise.all([server.close(), appleApp.close()]));

const { paths } = (await server.app.inject("/openapi.json")).json<{
  paths: Record<string, Record<string, Operation>>;
}>();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase() as InjectOptions["method"],
    path,
    ...operation,
  })),
);

/** Puts `value` in every path and query parameter of `route`. */
function buildUrl({ path, parameters = [] }: (typeof routes)[number], value: string) {
  const query = parameters
    .filter((parameter) => parameter.in === "query")
    .map(({ name }) => [name, value]);
  return `${path.replace(/{\w+}/g, encodeURIComponent(value))}?${new URLSearchParams(query)}`;
}

test("only health, sign-in and store notifications are public", () => {
  const publicPaths = routes.filter(({ security }) => !security).map(({ path }) => path);

  expect(publicPaths.filter((path) => !path.startsWith("/auth/"))).toEqual([
    "/health",
    "/purchases/apple/notifications",
  ]);
});

test("a route without a body accepts a JSON content type", async () => {
  const { token } = await server.addUser();
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };

  const response = await server.app.inject({ method: "POST", url: "/auth/logout", headers });

  expect(response.statusCode).toBe(204);
});

describe.each(routes.filter(({ method }) => method !== "GET"))("$method $path", (route) => {
  test.each(Object.entries(MALFORMED_BODIES))("responds 4xx to %s", async (_name, payload) => {
    const { token } = await server.addUser();

    const response = await server.app.inject({
      method: route.method,
      url: buildUrl(route, randomUUID()),
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      payload,
    });

    expect([400, 413]).toContain(response.statusCode);
    expect(errorResponseSchema.safeParse(response.json()).success).toBe(true);
  });
});

test.each(routes.filter(({ parameters, requestBody }) => parameters ?? requestBody))(
  "$method $path never responds 500 to generated input",
  async (route) => {
    const user = await server.addUser();
    const bodySchema = route.requestBody?.content["application/json"].schema;
    const bodyArbitrary = bodySchema ? createBodyArbitrary(bodySchema) : fc.constant({});

    const property = fc.asyncProperty(parameterArbitrary, bodyArbitrary, async (value, body) => {
      const response = await server.app.inject({
        method: route.method,
        url: buildUrl(route, value),
        headers: { authorization: `Bearer ${user.token}`, "content-type": "application/json" },
        payload: JSON.stringify(body),
      });
      expect(response.statusCode).not.toBe(500);
    });

    await fc.assert(property, { seed: 20270106, numRuns: 150 });
  },
);
