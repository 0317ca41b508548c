import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { Login } from "./members";
import { createStorageState } from "./pages";
import { trackFirestoreListeners } from "./trackFirestoreListeners";

export { expect };
export { goOffline, goOnline } from "./pages";

/** Chromium and Firestore log each refused or failed request, though the app handles it. */
const NETWORK_NOTICES = [
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
  /^WebSocket connection to/,
];

interface Fixtures {
  /** Any other error in a page or its console fails the test. Push a pattern to expect one. */
  expectedErrors: RegExp[];
  watchErrors(context: BrowserContext): void;
  /** Opens `path` on a new phone that is already signed in. Call it once for each user in a test. */
  signIn(login: Login, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Call it before `context` opens a page. The returned function closes `context` and removes its listeners. */
function createTeardown(context: BrowserContext) {
  const removeListeners = trackFirestoreListeners(context);
  return () => context.close().then(removeListeners);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  expectedErrors: ({}, provide) => provide([...NETWORK_NOTICES]),

  watchErrors: async ({ expectedErrors }, provide) => {
    const errors: string[] = [];
    await provide((context) => {
      context.on("weberror", (thrown) => errors.push(thrown.error().stack || String(thrown.error())));
      context.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    });
    const unexpected = errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    expect(unexpected, "errors in the page").toEqual([]);
  },

  context: async ({ context, watchErrors }, provide) => {
    const tearDown = createTeardown(context);
    watchErrors(context);
    await provide(context);
    await tearDown();
  },

  signIn: async ({ browser, watchErrors }, provide) => {
    const teardowns: (() => Promise<unknown>)[] = [];
    await provide(async (login, path = "/", options = {}) => {
      const context = await browser.newContext({ storageState: await createStorageState(login), ...options });
      teardowns.push(createTeardown(context));
      watchErrors(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(teardowns.map((tearDown) => tearDown()));
  },
});
