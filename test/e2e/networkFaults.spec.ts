import type { Page } from "@playwright/test";
import { expect, goOffline, goOnline, test as base } from "../support/browser";
import { expireTimeouts, holdRequest } from "../support/faults";
import { getButton } from "../support/locators";
import { makeMember } from "../support/members";
import { SAVE_SCENARIOS, type SaveScenario } from "../support/saveScenarios";
import { stack } from "../support/stack";

const WRITE_TIMEOUT_MESSAGE = "It's safe to try again.";

interface Fixtures {
  /** Opens the named scenario as a new member, with a controllable clock, and fills in its form. */
  openScenario(name: string): Promise<{ page: Page; scenario: SaveScenario }>;
}

const test = base.extend<Fixtures>({
  openScenario: ({ signIn }, provide) =>
    provide(async (name) => {
      const member = await makeMember();
      const scenario = await SAVE_SCENARIOS[name](member);
      const page = await signIn(member, "about:blank");
      await page.clock.install();
      await page.goto(scenario.path);
      await scenario.fillForm?.(page);
      return { page, scenario };
    }),
});

async function countSavedDocuments({ savedDocuments }: SaveScenario) {
  return (await savedDocuments.get()).size;
}

function submitAndHold(page: Page, scenario: SaveScenario) {
  return holdRequest(page, scenario.isSaveRequest, () => scenario.submit(page));
}

async function expectTimeoutMessage(page: Page, { timeoutMessage = WRITE_TIMEOUT_MESSAGE }: SaveScenario) {
  await expireTimeouts(page);
  await expect(page.getByText(timeoutMessage)).toBeVisible();
}

/** The retry enters nothing again, so it succeeds only if the form kept its input. */
function retrySave(page: Page, { submit, retry = submit }: SaveScenario) {
  return retry(page);
}

async function expectSavedOnce(page: Page, scenario: SaveScenario) {
  await expect(scenario.getConfirmation(page)).toBeVisible();
  expect(await countSavedDocuments(scenario)).toBe(1);
}

for (const name of Object.keys(SAVE_SCENARIOS)) {
  test(`${name}: saved once when the first request never arrives`, async ({ openScenario }) => {
    const { page, scenario } = await openScenario(name);
    await submitAndHold(page, scenario);
    expect(await countSavedDocuments(scenario)).toBe(0);

    await expectTimeoutMessage(page, scenario);

    await retrySave(page, scenario);
    await expectSavedOnce(page, scenario);
  });

  test(`${name}: saved once when the first response is lost`, async ({ openScenario }) => {
    const { page, scenario } = await openScenario(name);
    const heldRoute = await submitAndHold(page, scenario);
    await goOffline(page);
    await heldRoute.fetch();
    await expect.poll(() => countSavedDocuments(scenario)).toBe(1);

    await expectTimeoutMessage(page, scenario);

    await goOnline(page);
    if (!scenario.refetchesOnReconnect) await retrySave(page, scenario);
    await expectSavedOnce(page, scenario);
  });
}

test("a form keeps its input while the functions are down", async ({ openScenario }) => {
  const { page, scenario } = await openScenario("custom part");
  const isFunctionUrl = (url: URL) => url.port === String(stack.ports.functions);
  await page.route(isFunctionUrl, (route) => route.fulfill({ status: 503, body: "Service Unavailable" }));

  await scenario.submit(page);
  await expect(page.getByRole("alert")).toContainText("Can't reach Wrenchfolio");

  await page.unroute(isFunctionUrl);
  await retrySave(page, scenario);
  await expectSavedOnce(page, scenario);
});

test("a vehicle that commits after its form was discarded appears in the garage", async ({ signIn }) => {
  const member = await makeMember();
  const scenario = await SAVE_SCENARIOS.vehicle(member);
  const page = await signIn(member, "about:blank");
  await page.clock.install();
  await page.goto("/garage");
  await expect(page.getByText("Your garage is empty")).toBeVisible();
  await getButton(page, "Add vehicle").first().click();
  await scenario.fillForm?.(page);
  await submitAndHold(page, scenario);
  await goOffline(page);
  await expectTimeoutMessage(page, scenario);
  await page.getByRole("button", { name: /^(Close|Back)$/ }).click();
  await getButton(page, "Discard").click();

  await goOnline(page);

  await expect(page.getByRole("link", { name: "Toyota Supra" })).toBeVisible();
});
