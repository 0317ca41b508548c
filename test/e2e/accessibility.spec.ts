import { getPartFields } from "@domain/build-log/createRecord";
import { expectAccessible } from "../support/accessibility";
import { expect, test } from "../support/browser";
import { createMilestone, createRecord } from "../support/buildLog";
import { createComment } from "../support/community";
import { storeEvent } from "../support/events";
import { getButton } from "../support/locators";
import { makeMember } from "../support/members";
import { getPartResult, getPartSearchBox } from "../support/partPicker";
import { makePart } from "../support/parts";
import { createPendingPart } from "../support/submissions";
import { makeVehicle } from "../support/vehicles";

/** Without transitions, axe cannot sample a color halfway through one. */
const REDUCED_MOTION = { reducedMotion: "reduce" } as const;

/** Creates a build with a part, a milestone and a visitor's comment. */
async function createBuild() {
  const [owner, visitor, part] = await Promise.all([makeMember(), makeMember(), makePart()]);
  const vehicle = await makeVehicle(owner);
  await createRecord(vehicle, { ...getPartFields(part), installed_on: "2024-05-04" }, { cost_cents: 45_000 });
  await createMilestone(vehicle, { type: "dyno", title: "First tune", power_hp: 320, odometer: 88_200 });
  await createComment(visitor, vehicle, { body: "Clean build" });
  return { owner, vehicle, part };
}

test("the signed-out screens have no serious axe violations", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Start your garage")).toBeVisible();
  await expectAccessible(page, "Welcome");

  await getButton(page, "Start your garage").click();
  await getButton(page, "Create account").click();
  await expect(page.getByRole("alert").first()).toBeVisible();
  await expectAccessible(page, "Sign up with field errors");
});

test("the five tabs have no serious axe violations", async ({ signIn }) => {
  const { owner } = await createBuild();
  await storeEvent(owner);
  const page = await signIn(owner, "/", REDUCED_MOTION);

  for (const name of ["Feed", "Garage", "Events", "Notifications", "Profile"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
    await expectAccessible(page, name);
  }
});

test("the sections of a vehicle have no serious axe violations", async ({ signIn }) => {
  const { owner, vehicle } = await createBuild();
  const page = await signIn(owner, `/vehicles/${vehicle.id}`, REDUCED_MOTION);

  for (const name of ["Parts", "Timeline", "Costs", "Comments"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
    await expectAccessible(page, name);
  }
});

test("the part picker and its install sheet have no serious axe violations", async ({ signIn }) => {
  const { owner, vehicle, part } = await createBuild();
  const page = await signIn(owner, `/vehicles/${vehicle.id}/parts/add`, REDUCED_MOTION);

  await getPartSearchBox(page).fill(part.brand);
  await expect(getPartResult(page, part)).toBeVisible();
  await expectAccessible(page, "Part picker");

  await getPartResult(page, part).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page, "Install sheet");
});

test("an event that requires a plate has no serious axe violations", async ({ signIn }) => {
  const event = await storeEvent(await makeMember(), { require_plate: true, capacity: 20 });
  const page = await signIn(await makeMember(), `/events/${event.id}`, REDUCED_MOTION);

  await expect(getButton(page, "Join")).toBeVisible();
  await expectAccessible(page, "Event");
});

test("the moderation queue has no serious axe violations", async ({ signIn }) => {
  await createPendingPart();
  const page = await signIn(await makeMember({ moderator: true }), "/moderation", REDUCED_MOTION);

  await expect(getButton(page, "Approve").first()).toBeVisible();
  await expectAccessible(page, "Moderation queue");
});

test("an open screen follows a change of the system theme", async ({ page }) => {
  await page.goto("/sign-in");
  const heading = page.getByRole("heading", { name: "Welcome back" });
  await expect(heading).toHaveCSS("color", "rgb(245, 247, 250)");

  await page.emulateMedia({ colorScheme: "light" });

  await expect(heading).toHaveCSS("color", "rgb(12, 17, 27)");
});
