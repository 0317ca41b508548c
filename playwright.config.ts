import { defineConfig } from "@playwright/test";
import { getChromiumOptions } from "./dev/tools/stack/chromium";
import { PHONE } from "./test/support/phone";

const ACCEPTANCE_TESTS = /acceptance check/;
/** These tests' fixtures queue dozens of triggers, which the emulator runs before any later callable. */
const BULK_TESTS = /@bulk|longBuild\.spec/;

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "tsconfig.base.json",
  fullyParallel: true,
  workers: 2,
  // The Firestore emulator can drop a listener's update when a write overlaps a read on the same stream.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  // Projects start in order, so that no other test's callable waits behind those triggers.
  projects: [
    { name: "acceptance", grep: ACCEPTANCE_TESTS, retries: 0 },
    { name: "main", grepInvert: [ACCEPTANCE_TESTS, BULK_TESTS] },
    { name: "bulk", grep: BULK_TESTS },
  ],
  use: {
    ...PHONE,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
