import type { BrowserContextOptions, Page } from "@playwright/test";
import { deleteApp } from "firebase/app";
import { API_KEY } from "../../dev/stand-ins/emulatorClients";
import { clientOf } from "./clients";
import type { Login } from "./members";
import { stack } from "./stack";

const APP_FILES = `${stack.appUrl}/**`;

/** What a browser holds after signing in, so that a test can skip the form. */
export async function createStorageState(login: Login): Promise<BrowserContextOptions["storageState"]> {
  const { auth } = await clientOf(login);
  const session = { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(auth.currentUser) };
  await deleteApp(auth.app);
  return { cookies: [], origins: [{ origin: stack.appUrl, localStorage: [session] }] };
}

/** Simulates airplane mode. The app's own files still load, as on a phone, so `page.reload()` is an offline cold start. */
export async function goOffline(page: Page) {
  // Chromium treats a document fulfilled by a route as public, so it needs this permission to reconnect to the stack.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().route(APP_FILES, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get("Content-Type") ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.context().unroute(APP_FILES);
}
