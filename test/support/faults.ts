import { expect, type Page, type Request, type Route } from "@playwright/test";
import { stack } from "./stack";

export type RequestPredicate = (request: Request) => boolean;

/** Firestore's write channel also carries handshakes, which have no `writes` field. */
export function isFirestoreWrite(request: Request): boolean {
  return (
    request.url().includes("Firestore/Write/channel") &&
    decodeURIComponent(request.postData() ?? "").includes('"writes":[{')
  );
}

export function isPhotoUpload(request: Request): boolean {
  return request.method() === "PUT" && request.url().startsWith(stack.photosUrl);
}

export function isCallTo({ name }: { name: string }): RequestPredicate {
  return (request) => request.url().endsWith(`/${name}`);
}

/** Runs `action` and returns its first request that matches `predicate`, held before it reaches the server. */
export async function holdRequest(
  page: Page,
  predicate: RequestPredicate,
  action: () => Promise<unknown>,
): Promise<Route> {
  let heldRoute: Route | undefined;
  await page.route(
    (url) => url.origin !== stack.appUrl,
    (route) => {
      if (heldRoute || !predicate(route.request())) return route.fallback();
      heldRoute = route;
    },
  );
  await action();
  await expect.poll(() => heldRoute, "a request that matches `predicate`").toBeDefined();
  return heldRoute as Route;
}

/** Fires the app's 15-second request timeouts. Requires `page.clock.install()` before the app loads. */
export function expireTimeouts(page: Page): Promise<void> {
  return page.clock.fastForward(15_000);
}

/** Returns everything that the app has stored on the device, which is localStorage in the browser. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
