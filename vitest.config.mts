import { resolve } from "node:path";
import { defineConfig } from "vitest/config";
import tsconfig from "./tsconfig.base.json" with { type: "json" };

// Vite applies a tsconfig's paths only to the files that it includes, and none includes the tests.
const alias = Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => ({
  find: pattern.replace("/*", ""),
  replacement: resolve(import.meta.dirname, target.replace("/*", "")),
}));

const createEmulatorProject = (name: string) => ({
  extends: true as const,
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

export default defineConfig({
  resolve: { alias },
  cacheDir: ".cache/vite",
  test: {
    setupFiles: ["test/support/seedProperties.ts"],
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["test", "**/node_modules", ".cache"],
          testTimeout: 30_000,
        },
      },
      createEmulatorProject("rules"),
      createEmulatorProject("functions"),
      createEmulatorProject("release"),
    ],
  },
});
