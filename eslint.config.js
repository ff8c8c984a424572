const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];
const SHARED_LAYERS = ["api", "components", "i18n", "lib", "services", "styles"].map(
  (directory) => `./src/${directory}`,
);

// Node and Chromium implement these, so no test would notice that Hermes does not.
const MISSING_INTL_APIS = ["DisplayNames", "ListFormat", "PluralRules", "RelativeTimeFormat"]
  .concat("Segmenter", "supportedValuesOf")
  .map((property) => ({ object: "Intl", property }))
  .concat({ property: "formatToParts" })
  .map((api) => ({ ...api, message: "Hermes does not implement this Intl API." }));

const kebabCaseFileName = {
  create(context) {
    const fileName = context.filename.split(/[\\/]/).at(-1);
    // Expo Router gives meaning to a leading "_" or "+" and to "[parameter]".
    const isValid = /^([_+]?[a-z0-9]+(-[a-z0-9]+)*|\[\w+\])(\.[a-z]+)+$/.test(fileName);
    return {
      Program(node) {
        if (!isValid) context.report({ node, message: `"${fileName}" is not in kebab-case.` });
      },
    };
  },
};

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    ".ci/",
    "android/",
    "dev/public/",
    "ios/",
    "screenshots/",
    "server/*",
    "!server/static/",
    "test-results/",
    "src/api/schema.d.ts",
  ]),
  expoConfig,
  {
    plugins: { local: { rules: { "kebab-case-file-name": kebabCaseFileName } } },
    rules: {
      "local/kebab-case-file-name": "error",
      // tsc checks these, and much faster.
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./dev", "./test", "./e2e", "./scripts"] },
            { target: "./src/features", from: "./src/app" },
            { target: SHARED_LAYERS, from: ["./src/app", "./src/features"] },
          ],
        },
      ],
      "no-restricted-globals": ["error", "document", "localStorage", "navigator", "window"],
      "no-restricted-imports": [
        "error",
        {
          name: "@expo/vector-icons",
          message: "The package root bundles every icon font. Use @/components/icon.",
        },
        {
          name: "date-fns",
          message: "The package root bundles every function. Import date-fns/<function>.",
        },
      ],
      "no-restricted-properties": ["error", ...MISSING_INTL_APIS],
    },
  },
]);
