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

/** Screens below the top of the stack stay mounted, so hidden matches are excluded. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getGroup(page: Page, name: string) {
  return page.getByRole("group", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}
