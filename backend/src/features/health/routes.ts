import { sql } from "drizzle-orm";
import { z } from "zod";
import type { FeaturePlugin } from "../../common/context";
import { ServiceUnavailableError } from "../../common/errors";

const healthSchema = z.object({ status: z.literal("ok") });

export const healthRoutes: FeaturePlugin = async (app, { context }) => {
  app.get("/health", { schema: { response: { 200: healthSchema } } }, async () => {
    try {
      await context.db.execute(sql`select 1`);
    } catch {
      throw new ServiceUnavailableError("database_unavailable", "The database is not responding.");
    }
    return { status: "ok" as const };
  });
};
