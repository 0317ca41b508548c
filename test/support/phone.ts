import type { BrowserContextOptions } from "@playwright/test";
import { stack } from "./stack";

/** The browser as a phone. */
export const PHONE = {
  baseURL: stack.appUrl,
  viewport: { width: 390, height: 844 },
  colorScheme: "dark",
  locale: "en-US",
  timezoneId: "America/Los_Angeles",
} as const satisfies BrowserContextOptions;
