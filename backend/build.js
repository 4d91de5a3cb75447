import { build } from "esbuild";
import { readFileSync } from "node:fs";

const [outfile = "dist/main.js"] = process.argv.slice(2);
const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["src/main.ts"],
  outfile,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // @unlatch/core is TypeScript source, so it is bundled. The rest loads from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== "@unlatch/core"),
  logLevel: "info",
});
