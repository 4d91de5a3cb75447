import {
  APPLE_AUTH_URL,
  createAppleAuthClient,
  type AppleAuthClient,
} from "@unlatch/backend/features/auth/apple/appleAuthClient";
import type { FastifyPluginAsync } from "fastify";
import { jwtVerify, SignJWT, type JWTPayload } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";

const BUNDLE_ID = "app.unlatch.dev";
const TEAM_ID = "DEVTEAM123";
const IDENTITY_KEY_ID = "dev-identity-key";

type IdentityClaims = JWTPayload & { sub: string };
type FormRoute = { Body: Record<string, string | undefined> };

type AppleAuthServer = {
  /** Apple's three endpoints, and `POST /authorize` in place of the phone's sign-in sheet. */
  routes: FastifyPluginAsync;
  /** Returns the production client for `routes`, which must be served at `baseUrl`. */
  createClient(baseUrl: string): AppleAuthClient;
  issueCredential(
    claims: IdentityClaims,
  ): Promise<{ identityToken: string; authorizationCode: string }>;
  activeRefreshTokens: ReadonlySet<string>;
};

/** A stand-in for Apple's authorization server, with keys generated on each start. */
export function createAppleAuthServer(clock: { getTimeMs(): number }): AppleAuthServer {
  const identityKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const subjectsByCode = new Map<string, string>();
  const activeRefreshTokens = new Set<string>();

  function signIdentityToken(claims: IdentityClaims): Promise<string> {
    const iat = Math.floor(clock.getTimeMs() / 1000);
    return new SignJWT({ iss: APPLE_AUTH_URL, aud: BUNDLE_ID, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: IDENTITY_KEY_ID })
      .sign(identityKeys.privateKey);
  }

  async function issueCredential(claims: IdentityClaims) {
    const authorizationCode = randomUUID();
    subjectsByCode.set(authorizationCode, claims.sub);
    return { identityToken: await signIdentityToken(claims), authorizationCode };
  }

  async function isValidClient(form: FormRoute["Body"]): Promise<boolean> {
    try {
      await jwtVerify(form.client_secret ?? "", clientKeys.publicKey, {
        issuer: TEAM_ID,
        subject: BUNDLE_ID,
        audience: APPLE_AUTH_URL,
        currentDate: new Date(clock.getTimeMs()),
      });
      return form.client_id === BUNDLE_ID;
    } catch {
      return false;
    }
  }

  const routes: FastifyPluginAsync = async (app) => {
    app.addContentTypeParser<string>(
      "application/x-www-form-urlencoded",
      { parseAs: "string" },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );

    app.post<{ Body: IdentityClaims }>("/authorize", ({ body }) => issueCredential(body));

    app.get("/auth/keys", async () => {
      const publicKey = identityKeys.publicKey.export({ format: "jwk" });
      return { keys: [{ ...publicKey, kid: IDENTITY_KEY_ID, use: "sig", alg: "RS256" }] };
    });

    app.post<FormRoute>("/auth/token", async ({ body }, reply) => {
      if (!(await isValidClient(body))) return reply.status(400).send({ error: "invalid_client" });
      const { code = "" } = body;
      const sub = subjectsByCode.get(code);
      if (!sub) return reply.status(400).send({ error: "invalid_grant" });
      subjectsByCode.delete(code);
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      return { refresh_token: refreshToken, id_token: await signIdentityToken({ sub }) };
    });

    app.post<FormRoute>("/auth/revoke", async ({ body }, reply) => {
      if (!(await isValidClient(body))) return reply.status(400).send({ error: "invalid_client" });
      activeRefreshTokens.delete(body.token ?? "");
      return reply.send();
    });
  };

  function createClient(baseUrl: string): AppleAuthClient {
    return createAppleAuthClient({
      baseUrl,
      bundleId: BUNDLE_ID,
      teamId: TEAM_ID,
      keyId: "DEVKEY1234",
      privateKey: clientKeys.privateKey,
      clock,
    });
  }

  return { routes, createClient, issueCredential, activeRefreshTokens };
}
