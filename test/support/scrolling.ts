import { expect, type Locator } from "@playwright/test";

/** Scrolls the list under the mouse until `locator` is visible. One wheel event can precede the list's layout. */
export function scrollUntilVisible(locator: Locator, stepPx: number): Promise<void> {
  return expect(async () => {
    await locator.page().mouse.wheel(0, stepPx);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass();
}
