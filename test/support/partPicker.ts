import type { PartDetails } from "@domain/catalog/part";
import type { Page } from "@playwright/test";

export function getPartSearchBox(page: Page) {
  return page.getByRole("searchbox", { name: "Search parts" });
}

export function getPartResult(page: Page, { brand, name }: Pick<PartDetails, "brand" | "name">) {
  return page.getByRole("button", { name: `${brand} ${name},` });
}
