const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Layers in import order: a layer may import only from the layers after it. */
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "services",
  "domain",
  "types",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const releaseZone = {
  target: ["./src", "./App.tsx", "./index.ts"],
  from: ["./dev", "./test", "./e2e", "./benchmark"],
};

const HERMES_MESSAGE = "Hermes does not implement this on every platform.";
const UNSUPPORTED_INTL_PROPERTIES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "dev/.data/",
    "playwright-report/",
    "test-results/",
    "src/types/api.generated.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, and much faster.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**", "App.tsx", "index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [releaseZone, ...layerZones] },
      ],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: HERMES_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        ...UNSUPPORTED_INTL_PROPERTIES.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        { property: "formatToParts", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name=/^(notation|signDisplay)$/]",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["**/*.test.*", "src/components/AppModal.tsx"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Modal"],
          message: "Use AppModal, which registers in the modal stack.",
        },
      ],
    },
  },
  {
    // Only `npm run benchmark` installs this package.
    files: ["benchmark/**"],
    rules: {
      "import/no-unresolved": ["error", { ignore: ["^better-sqlite3$"] }],
    },
  },
]);
