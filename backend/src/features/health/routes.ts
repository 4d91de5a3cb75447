import { sql } from "drizzle-orm";
import { z } from "zod";
import type { FeaturePlugin } from "../../common/context";

const healthSchema = z.object({ status: z.literal("ok") });

export const healthRoutes: FeaturePlugin = async (app, { context }) => {
  app.get("/health", { schema: { response: { 200: healthSchema } } }, async () => {
    await context.db.execute(sql`select 1`);
    return { status: "ok" as const };
  });
};
