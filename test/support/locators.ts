import type { Locator, Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true });
}

export function getTextField(scope: Page | Locator, name: string) {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getLink(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("link", { name });
}
