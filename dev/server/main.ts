import { parseSettings } from "@unlatch/backend/common/settings";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { ensureDatabase } from "../database/postgres";
import { seedDemoData } from "../demo/seedDemoData";
import { createDevServer } from "./createDevServer";
import { spawnExpo } from "./expoProcess";

const portSchema = z.coerce.number().int().min(1).max(65_535);

const settingsSchema = z.object({
  DEV_APP_PORT: portSchema.default(8081),
  DEV_API_PORT: portSchema.default(3000),
  DEV_DATABASE_NAME: z.string().regex(/^\w+$/).default("unlatch_dev"),
  DEV_LAN: z.stringbool().default(false),
});

/** Runs the backend and Expo until either is stopped, and resolves to the exit code. */
async function runDevServers(): Promise<number> {
  const settings = parseSettings(settingsSchema, process.env);
  const storeStateUrl = new URL(`../.cache/${settings.DEV_DATABASE_NAME}.json`, import.meta.url);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { app, context } = await createDevServer({
    databaseUrl: await ensureDatabase(settings.DEV_DATABASE_NAME),
    timezone,
    storeStateFile: fileURLToPath(storeStateUrl),
  });
  await app.listen({
    host: settings.DEV_LAN ? "0.0.0.0" : "localhost",
    port: settings.DEV_API_PORT,
  });
  await seedDemoData(context, timezone);

  const hostFlag = settings.DEV_LAN ? "--lan" : "--localhost";
  const expo = spawnExpo(
    ["start", "--dev-client", hostFlag, "--port", String(settings.DEV_APP_PORT)],
    settings.DEV_API_PORT,
  );
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());
  console.log(`Backend: http://localhost:${settings.DEV_API_PORT}`);
  console.log(`Unlatch: http://localhost:${settings.DEV_APP_PORT} (the first load is slow)`);

  const [exitCode] = await once(expo, "exit");
  await app.close();
  return exitCode ?? 0;
}

try {
  process.exit(await runDevServers());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
