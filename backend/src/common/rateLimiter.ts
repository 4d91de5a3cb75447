import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { ServerContext } from "./context";
import { RateLimitError } from "./errors";
import { computeKeyedHash } from "./keyedHash";
import { rateLimits } from "./tables";

type RateLimit = { name: string; points: number; durationSeconds: number };

export type RateLimiter = {
  /** Rejects with `RateLimitError` once `key` has used its points. */
  consumePoints(key: string, points?: number): Promise<void>;
  resetPoints(key: string): Promise<void>;
};

export function createRateLimiter({ db, appSecret }: ServerContext, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.durationSeconds,
  });

  // Keys are addresses, emails and user ids, so only their hash is stored.
  const hashKey = (key: string) => computeKeyedHash(appSecret, "rate-limit", key);

  return {
    async consumePoints(key, points = 1) {
      try {
        await limiter.consume(hashKey(key), points);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `Too many attempts. Try again in ${Math.ceil(error.msBeforeNext / 60_000)} min.`;
        throw new RateLimitError("rate_limited", message, error.msBeforeNext);
      }
    },
    async resetPoints(key) {
      await limiter.delete(hashKey(key));
    },
  };
}
