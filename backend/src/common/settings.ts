import { readFileSync } from "node:fs";
import { z } from "zod";

/** Returns a schema that reads the file at a path and converts it with `parseContents`. */
export function createFileSchema<Value>(
  description: string,
  parseContents: (contents: Buffer) => Value,
): z.ZodType<Awaited<Value>> {
  return z.string().transform((path, context) => {
    try {
      return parseContents(readFileSync(path));
    } catch {
      context.addIssue(`cannot read "${path}" as ${description}`);
      return z.NEVER;
    }
  });
}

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
