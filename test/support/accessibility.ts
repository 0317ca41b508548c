import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const FAILING_IMPACTS: unknown[] = ["serious", "critical"];

async function findViolations(page: Page) {
  // Legacy mode runs in the page itself. The default opens a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

/** Runs axe on the loaded screen in both themes. The assertions are soft, so one run reports every screen. */
export async function expectAccessible(page: Page, screenName: string) {
  await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    // The first frame delivers the media query change, and the second shows the new theme.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    expect.soft(await findViolations(page), `${screenName}, ${colorScheme} theme`).toEqual([]);
  }
}
