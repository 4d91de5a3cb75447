import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { checkAndroidProject } from "./androidProject";
import { checkBundle, checkHttpUrlRejection } from "./bundles";
import { runExpo } from "./expoCli";
import { checkIosProject } from "./iosProject";
import { checkLinkedModules, checkModuleSyntax } from "./localModules";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile");
const GENERATED_PATHS = ["android", "ios", "targets"].map((name) =>
  path.join(MOBILE_DIRECTORY, name),
);
const BUNDLE_ID = "app.unlatch";

/** Prebuilds a copy of mobile/, so that a developer's own android/ and ios/ are not overwritten. */
async function prebuildCopy(temporaryDirectory: string): Promise<string> {
  const projectDirectory = path.join(temporaryDirectory, "mobile");
  await cp(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !GENERATED_PATHS.includes(sourcePath),
  });
  await symlink(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(temporaryDirectory, "node_modules"),
  );
  await runExpo(["prebuild", "--no-install"], {
    projectDirectory,
    environment: { APP_BUNDLE_ID: BUNDLE_ID },
  });
  return projectDirectory;
}

async function runCheck(
  name: string,
  findProblems: () => string[] | Promise<string[]>,
): Promise<void> {
  console.log(name);
  const problems = await findProblems();
  for (const problem of problems) console.error(`  FAIL ${problem}`);
  if (problems.length === 0) console.log("  ok");
  else process.exitCode = 1;
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "unlatch-check-native-"));
try {
  const prebuildDirectory = await prebuildCopy(temporaryDirectory);
  await runCheck("Swift and Kotlin syntax", () => checkModuleSyntax(prebuildDirectory));
  await runCheck("Linked modules", () => checkLinkedModules(prebuildDirectory));
  await runCheck("iOS project", () => checkIosProject(prebuildDirectory, BUNDLE_ID));
  await runCheck("Android project", () => checkAndroidProject(prebuildDirectory));

  const exportDirectories = { projectDirectory: MOBILE_DIRECTORY, temporaryDirectory };
  await runCheck("A release needs an HTTPS API", () => checkHttpUrlRejection(exportDirectories));
  await runCheck("iOS bundle", () => checkBundle("ios", exportDirectories));
  await runCheck("Android bundle", () => checkBundle("android", exportDirectories));
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
