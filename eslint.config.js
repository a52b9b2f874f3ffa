import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

export default defineConfig([
  globalIgnores(["dist", "data", "data-demo", "mobile/android", "mobile/ios", "mobile/.expo"]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/named": "error",
      "import/no-named-as-default": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "max-lines": ["error", 300],
      "prefer-const": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ObjectPattern:has(> RestElement) > Property[computed=true]",
          message: "The production web build keeps a computed key in the rest object.",
        },
      ],
    },
  },
  {
    files: ["{bin,server,scripts,bench,e2e}/**", "mobile/*.config.js", "mobile/test/**"],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["rules/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["**/server/**", "**/mobile/**", "node:*"] }],
    },
  },
  {
    files: ["server/platform/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["**/modules/**"] }] },
  },
]);
