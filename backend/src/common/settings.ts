import type { z } from "zod";

/** Parses environment variables, treating an empty one as unset. The error names each bad one. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: NodeJS.ProcessEnv,
): Settings {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "required" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid settings. ${problems.join("; ")}`);
}
