import preset from "jest-expo/jest-preset.js";

const [untransformed, ...otherIgnores] = preset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = ["firebase", "@firebase", "@shopify/flash-list", "d3-", "internmap"];

export default {
  preset: "jest-expo",
  testMatch: ["**/*.test.tsx"],
  testTimeout: 60_000,
  cacheDirectory: ".cache/jest",
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/(dev|release)/[a-z]+/dist"],
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    untransformed.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ...otherIgnores,
  ],
};
