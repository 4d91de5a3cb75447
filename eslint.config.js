import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const DEVELOPMENT_CODE = {
  regex: "^@unlatch/dev|^(\\.\\./)+(dev|test|bench)/",
  message: "Shipped source must not import dev/, test/ or bench/.",
};
const UI_LIBRARIES = {
  regex: "^(react|expo|@expo/|@react-)",
  allowTypeImports: true,
  message: "This layer runs in a background wake, without React or native modules.",
};
const BACKEND_CODE = { regex: "^@unlatch/backend|^node:", message: "Server-only module." };
const MOBILE_CODE = { regex: "^@/|^@unlatch/mobile", message: "Mobile-only module." };
const IMPURE_MODULES = {
  regex: "^(?!\\.|zod$|date-fns/)",
  message: "core/ imports only zod and date-fns subpaths.",
};
const BARREL_MODULES = {
  regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$",
  message: "Import a subpath: the package root adds the whole package to the bundle.",
};

function forbidLayers(layers, { allowTypeImports = false } = {}) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join("|")})/`,
    allowTypeImports,
    message: "Import order: screens -> hooks -> services and stores -> api and ports -> core.",
  };
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

function restrictMobileImports(files, patterns) {
  return restrictImports(`mobile/src/${files}`, [
    BACKEND_CODE,
    BARREL_MODULES,
    forbidLayers(["platform", "modules"]),
    ...patterns,
  ]);
}

const UI_LAYERS = ["screens", "navigation", "components", "hooks", "context"];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "mobile/{android,ios,targets}",
    "test-results",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...tseslint.configs.recommended.at(-1).rules,
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    // tsc reports these, and the plugin's versions parse every dependency.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/explicit-module-boundary-types": "off" } },
  restrictImports("core/**/*.ts", [IMPURE_MODULES]),
  restrictImports("backend/**/*.ts", [MOBILE_CODE]),
  restrictImports("mobile/**/*.{ts,tsx}", []),
  restrictMobileImports("**/*.{ts,tsx}", []),
  restrictImports("mobile/src/platform/**/*.{ts,tsx}", [
    BACKEND_CODE,
    BARREL_MODULES,
    forbidLayers(["screens", "navigation", "services", "stores", "api"]),
  ]),
  restrictMobileImports("components/**/*.{ts,tsx}", [
    forbidLayers(["screens", "navigation", "hooks", "context", "services", "stores", "api"], {
      allowTypeImports: true,
    }),
  ]),
  restrictMobileImports("{hooks,context}/**/*.{ts,tsx}", [forbidLayers(["screens", "components"])]),
  restrictMobileImports("{services,stores}/**/*.ts", [UI_LIBRARIES, forbidLayers(UI_LAYERS)]),
  restrictMobileImports("{api,ports}/**/*.ts", [
    UI_LIBRARIES,
    forbidLayers([...UI_LAYERS, "services", "stores"]),
  ]),
);
