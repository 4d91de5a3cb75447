import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { fileURLToPath } from "node:url";
import PgBoss from "pg-boss";
import type { ServerContext, ServerServices } from "./common/context";
import { sendErrorResponse } from "./common/errorHandler";
import { NotFoundError } from "./common/errors";
import { connectDatabase } from "./data/database";
import { migrateDatabase } from "./data/migrations";
import { appleAuthRoutes } from "./features/auth/apple/routes";
import { authRoutes, logoutRoutes } from "./features/auth/routes";
import { createAuthenticationHook } from "./features/auth/tokens";
import { boardRoutes } from "./features/board/routes";
import { friendRoutes } from "./features/friends/routes";
import { healthRoutes } from "./features/health/routes";
import { nudgeRoutes } from "./features/nudges/routes";
import { purchaseRoutes, storeNotificationRoutes } from "./features/purchases/routes";
import { sessionRoutes } from "./features/sessions/routes";
import { userRoutes } from "./features/users/routes";

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

const PUBLIC_ROUTES = [healthRoutes, authRoutes, appleAuthRoutes, storeNotificationRoutes];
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
    logger: { level: services.logLevel },
    trustProxy: services.trustedProxies,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new NotFoundError("unknown_route", "No such route.");
  });

  const logDatabaseError = (error: Error) => app.log.warn({ err: error }, "Database error");
  const db = connectDatabase(services.databaseUrl, logDatabaseError);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  const jobs = new PgBoss({ db: { executeSql: (text, values) => db.$client.query(text, values) } });
  await jobs.on("error", logDatabaseError).start();
  app.addHook("onClose", async () => {
    await jobs.stop();
    await db.$client.end();
  });

  const context: ServerContext = { ...services, db, jobs, log: app.log };
  for (const routes of PUBLIC_ROUTES) app.register(routes, { context });
  app.register(async (scope) => {
    scope.decorateRequest("userId", "");
    scope.addHook("onRequest", createAuthenticationHook(context));
    for (const routes of AUTHENTICATED_ROUTES) scope.register(routes, { context });
  });
  return { app, context };
}
