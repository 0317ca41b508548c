import { resolve } from "node:path";
import firestorePackage from "@firebase/firestore/package.json" with { type: "json" };
import { defineConfig } from "vitest/config";
import tsconfig from "./tsconfig.base.json" with { type: "json" };

// Vite applies a tsconfig's paths only to the files that it includes, and none includes the tests.
const alias = Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => ({
  find: pattern.replace("/*", ""),
  replacement: resolve(import.meta.dirname, target.replace("/*", "")),
}));

// The Firestore SDK's Node entry uses gRPC, and the emulator corrupts a gRPC listen stream when a write
// overlaps a read (firebase/firebase-tools#8654). Its browser entry uses WebChannel, as the app does.
const firestoreBrowserEntry = resolve(
  import.meta.dirname,
  "node_modules/@firebase/firestore",
  firestorePackage.browser,
);

const WEB_CHANNEL_OPTIONS = {
  alias: { "@firebase/firestore": firestoreBrowserEntry },
  // An alias applies only to the imports of inlined modules.
  server: { deps: { inline: [/firebase\/firestore/] } },
  setupFiles: ["test/support/configureWebChannel.ts"],
};

const createEmulatorProject = (name: string, options = {}) => ({
  extends: true as const,
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    // The emulator runs one function at a time, so a trigger can wait behind hundreds from another file.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 50_000 } },
    ...options,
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
      // These tests open over a thousand clients, and the emulator keeps a thread for each WebChannel session.
      createEmulatorProject("rules"),
      createEmulatorProject("functions", WEB_CHANNEL_OPTIONS),
      createEmulatorProject("release"),
    ],
  },
});
