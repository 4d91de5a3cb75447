import type { PushGateway } from "@unlatch/core/contract/pushGateway";
import type { FastifyBaseLogger, LogLevel } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type PgBoss from "pg-boss";
import type { Database, PoolSettings } from "../data/database";
import type { AuthServices } from "../features/auth/services";
import type { PurchaseServices } from "../features/purchases/services";

/** What an entry point passes to `createServer`. */
export type ServerServices = AuthServices &
  PurchaseServices &
  PoolSettings & {
    databaseUrl: string;
    appSecret: string;
    logLevel: LogLevel;
    /** Receives each JSON log line. Defaults to standard output. */
    logStream?: { write(line: string): void };
    /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
    trustedProxies?: string;
    clock: { getTimeMs(): number };
    pushGateway?: PushGateway;
  };

export type ServerContext = ServerServices & {
  db: Database;
  jobs: PgBoss;
  log: FastifyBaseLogger;
};

export type FeaturePlugin = FastifyPluginAsyncZod<{ context: ServerContext }>;
