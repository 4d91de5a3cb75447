import { z } from "zod";
import type { ServerServices } from "./common/context";
import { parseSettings } from "./common/settings";
import { createConfiguredAppleAuth } from "./features/auth/apple/settings";
import { createSmtpMailer } from "./features/auth/smtpMailer";
import { createPurchaseServices } from "./features/purchases/services";

const QUERY_TIMEOUT_MS = 5000;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(text: string): boolean {
  return text.split(",").every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

function isPostgresUrl(text: string): boolean {
  // The driver also accepts an empty host, as in postgres://user@/database?host=/run/postgresql.
  return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace("@/", "@localhost/"));
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().trim().refine(isPostgresUrl, "must be a postgres:// URL"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().regex(/[^\s<@]@[^\s>@]/, "must contain an email address"),
  SMS_DOMAIN: z.hostname().optional(),
  APP_SECRET: z.string().min(32, "must have at least 32 characters"),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, "must list IP addresses or CIDR ranges")
    .optional(),
  LOG_LEVEL: z.enum(["error", "warn", "info"]).default("info"),
});

/** Builds the real adapters from `env`. Throws an error that names each invalid variable. */
export function createProductionServices(env: NodeJS.ProcessEnv): ServerServices {
  const settings = parseSettings(settingsSchema, env);
  const clock = { getTimeMs: Date.now };
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    appSecret: settings.APP_SECRET,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    clock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    smsDomain: settings.SMS_DOMAIN,
    appleAuth: createConfiguredAppleAuth(env, clock),
    ...createPurchaseServices(env),
  };
}
