import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { fileURLToPath } from "node:url";
import PgBoss from "pg-boss";
import type { ServerContext, ServerServices } from "./common/context";
import { sendErrorResponse } from "./common/errorHandler";
import { NotFoundError } from "./common/errors";
import { ignoreEmptyBody, MAX_BODY_BYTES, rejectUnsafeInput } from "./common/inputGuard";
import { LOG_SERIALIZERS } from "./common/logSerializers";
import { declareBearerSecurity, registerOpenApi } from "./common/openApi";
import { connectDatabase } from "./data/database";
import { migrateDatabase, runWithSchemaLock } from "./data/migrations";
import { appleAuthRoutes } from "./features/auth/apple/routes";
import { authRoutes, logoutRoutes } from "./features/auth/routes";
import { createAuthenticationHook } from "./features/auth/tokens";
import { boardRoutes } from "./features/board/routes";
import { friendRoutes } from "./features/friends/routes";
import { healthRoutes } from "./features/health/routes";
import { nudgeRoutes } from "./features/nudges/routes";
import { pageRoutes } from "./features/pages/routes";
import { purchaseRoutes, storeNotificationRoutes } from "./features/purchases/routes";
import { sessionRoutes } from "./features/sessions/routes";
import { userRoutes } from "./features/users/routes";

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

const REQUEST_TIMEOUT_MS = 30_000;

const PUBLIC_ROUTES = [
  healthRoutes,
  pageRoutes,
  authRoutes,
  appleAuthRoutes,
  storeNotificationRoutes,
];
const AUTHENTICATED_ROUTES = [
  logoutRoutes,
  userRoutes,
  sessionRoutes,
  boardRoutes,
  friendRoutes,
  nudgeRoutes,
  purchaseRoutes,
];

export type Server = { app: FastifyInstance; context: ServerContext };

/** Migrates the database and builds the server. The caller starts listening. */
export async function createServer(services: ServerServices): Promise<Server> {
  const app = Fastify({
    logger: { level: services.logLevel, stream: services.logStream, serializers: LOG_SERIALIZERS },
    trustProxy: services.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new NotFoundError("unknown_route", "No such route.");
  });
  app.addHook("onRequest", ignoreEmptyBody);
  app.addHook("preValidation", rejectUnsafeInput);
  await registerOpenApi(app);

  const logDatabaseError = (error: Error) => app.log.warn({ err: error }, "Database error");
  const db = connectDatabase(services.databaseUrl, logDatabaseError, services);
  const jobs = new PgBoss({ db: { executeSql: (text, values) => db.$client.query(text, values) } });
  await runWithSchemaLock(services.databaseUrl, async (client) => {
    await migrateDatabase(client, MIGRATIONS_DIRECTORY);
    await jobs.on("error", logDatabaseError).start();
  });
  app.addHook("onClose", async () => {
    await jobs.stop();
    await db.$client.end();
  });

  const context: ServerContext = { ...services, db, jobs, log: app.log };
  for (const routes of PUBLIC_ROUTES) app.register(routes, { context });
  app.register(async (scope) => {
    scope.decorateRequest("userId", "");
    scope.decorateRequest("userTimezone", "");
    scope.addHook("onRoute", declareBearerSecurity);
    scope.addHook("onRequest", createAuthenticationHook(context));
    for (const routes of AUTHENTICATED_ROUTES) scope.register(routes, { context });
  });
  return { app, context };
}
