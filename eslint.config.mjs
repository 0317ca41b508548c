import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.*", "test/**"];

const forbid = (message, ...group) => ({ group, message });
const dev = forbid("What ships must work with dev/ deleted.", "**/dev/**");
const release = forbid(
  "An entry hands services in; the source holds only their interfaces.",
  "**/release/**",
);
const firebase = forbid("In the app, only lib/ calls Firebase.", "/firebase", "/firebase-*");
const react = forbid("This layer has no user interface.", "/react", "/react-*", "/expo", "/expo-*");
const server = forbid("The app and the server share only domain/.", "@functions/*");
const upward = (...layers) =>
  forbid(
    "Imports run one way: app, components, lib, context, utils and constants, domain.",
    ...layers.map((layer) => `@${layer}/*`),
  );
const app = upward("components", "lib", "context", "utils", "constants");

const boundary = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "test-results"]),
  expo,
  {
    // The compiler checks imports, and does it faster.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      "@typescript-eslint/array-type": ["error", { default: "array" }],
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal", "unknown"], "parent", "sibling"],
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["mobile/**", "domain/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "RelativeTimeFormat", message: "Hermes lacks it." },
        { object: "Intl", property: "ListFormat", message: "Hermes lacks it." },
      ],
    },
  },
  boundary("domain", dev, release, firebase, react, server, app),
  boundary("functions", dev, release, react, app),
  boundary("release", dev),
  boundary("mobile", dev, release, server, firebase),
  boundary("mobile/lib", dev, release, server, upward("components")),
  boundary("mobile/context", dev, release, server, upward("components", "lib"), {
    ...firebase,
    allowTypeImports: true,
  }),
  boundary(
    "mobile/{utils,constants}",
    dev,
    release,
    server,
    firebase,
    upward("components", "lib", "context"),
  ),
]);
