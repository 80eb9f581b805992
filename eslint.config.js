import eslint from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { APP_ZONES } from "./eslint/app-layers.js";
import { SERVER_ZONES } from "./eslint/server-layers.js";

const UNTYPED_FILES = ["**/*.{js,cjs,mjs}", "**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

function forbidImports(target, from) {
  return { target, from, message: "Imports point one way; see docs/architecture.md." };
}

const IMPORT_ZONES = [
  forbidImports("./packages", ["./apps", "./dev", "./e2e", "./benchmarks"]),
  forbidImports("./apps", ["./dev", "./e2e", "./benchmarks"]),
  forbidImports("./apps/mobile", ["./apps/server", "./apps/admin"]),
  forbidImports("./apps/admin", ["./apps/server", "./apps/mobile"]),
  forbidImports("./apps/server", ["./apps/mobile", "./apps/admin"]),
  ...APP_ZONES,
  ...SERVER_ZONES,
];

const FONT_FACE_RULE = {
  selector: "Property[key.name=/^font(Weight|Style)$/]",
  message: "A phone doesn't derive faces of a loaded font; use one of fontFamilies.",
};
const ICON_INDEX_RULE = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "The index bundles every icon; import lucide-react-native/icons/NAME.",
};

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".dev",
    "data",
    "screenshots",
    "**/test-results",
    "apps/mobile/{ios,android}",
  ]),
  eslint.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["{apps/mobile,apps/admin,dev/preview}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["apps/mobile/{index.tsx,src/**/*.{ts,tsx}}", "packages/contract/src/**"],
    ignores: UNTYPED_FILES,
    rules: {
      "no-restricted-syntax": ["error", FONT_FACE_RULE],
      "@typescript-eslint/no-restricted-imports": ["error", ICON_INDEX_RULE],
    },
  },
  {
    files: ["apps/server/src/scanner/**"],
    ignores: UNTYPED_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: ["node:fs", "node:fs/promises"].map((name) => ({
            name,
            allowImportNames: ["constants"],
            allowTypeImports: true,
            message: "A call on a hung mount never returns; use storage/media-file-system.",
          })),
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: ["apps/mobile/src/api/**", ...UNTYPED_FILES],
    rules: {
      "no-restricted-syntax": [
        "error",
        FONT_FACE_RULE,
        {
          selector: ":matches(Literal[value=/^.api\\W/], TemplateElement[value.raw=/^.api\\W/])",
          message: "Add a function for the endpoint to apps/mobile/src/api.",
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: ["apps/mobile/src/data/**", ...UNTYPED_FILES],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["swr"], message: "Use the hooks of data." }] },
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      "no-undef": "off",
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
);
