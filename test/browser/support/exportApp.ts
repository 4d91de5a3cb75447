import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { spawnExpo } from "../../../dev/server/expoProcess";

export const EXPORT_DIRECTORY = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

/** Bundles dev/ once for all tests. `SKIP_EXPORT=1` reuses the previous bundle. */
export default async function exportApp() {
  if (process.env.SKIP_EXPORT) return;
  const args = ["export", "--platform", "web", "--no-minify", "--output-dir", EXPORT_DIRECTORY];
  const [exitCode] = await once(spawnExpo(args), "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
