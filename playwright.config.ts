import { defineConfig } from "@playwright/test";
import { getChromiumOptions } from "./dev/tools/stack/chromium";
import { PHONE } from "./test/support/phone";

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "tsconfig.base.json",
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
