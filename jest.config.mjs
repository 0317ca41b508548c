import { readFileSync } from "node:fs";
import preset from "jest-expo/jest-preset.js";

const tsconfig = JSON.parse(readFileSync(new URL("tsconfig.base.json", import.meta.url), "utf8"));
const [nodeModulesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = ["firebase", "@firebase", "@exodus/bytes", "d3-", "internmap"];

const SCRIPT_PATTERN = "\\.[jt]sx?$";

const moduleNameMapper = Object.fromEntries(
  Object.entries(tsconfig.compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    `<rootDir>/${target.replace("*", "$1")}`,
  ]),
);

function createProject(platform) {
  // The platform presets expect a Babel config file. The base preset supplies Expo's default config instead.
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const babelTransform = [transformer, { ...options, caller: { ...options.caller, platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["<rootDir>/test/native/nativeModuleMocks.ts"],
    moduleNameMapper,
    cacheDirectory: ".cache/jest",
    modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/(dev|release)/[a-z]+/dist"],
    transform: { [SCRIPT_PATTERN]: babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ...otherIgnorePatterns,
    ],
  };
}

export default {
  maxWorkers: 2,
  testTimeout: 180_000,
  projects: [createProject("ios"), createProject("android")],
};
