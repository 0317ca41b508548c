import type { PartDetails } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { reviewPart } from "@functions/moderation/reviewPart";
import type { Page } from "@playwright/test";
import { collectionAt, readDocs } from "../support/admin";
import { expect, test } from "../support/browser";
import { getButton, getTextField } from "../support/locators";
import { makeMember, createUniqueName } from "../support/members";
import { getPartResult, getPartSearchBox } from "../support/partPicker";
import { makePart } from "../support/parts";
import { buildReview, createPendingPart, readSubmittedRecord } from "../support/submissions";
import { makeVehicle } from "../support/vehicles";

const createModerator = () => makeMember({ moderator: true });

/** Tests share one queue, so this scrolls past the older submissions of other tests. */
async function findReviewCard(page: Page, { brand, name }: Pick<PartDetails, "brand" | "name">) {
  const card = page.getByRole("group", { name: `${brand} ${name}` });
  await page.mouse.move(200, 500);
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, 700);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  return card;
}

test("acceptance check 5: custom part review", async ({ signIn }) => {
  const part = { brand: createUniqueName("Brand"), name: "Billet Shift Knob" };
  const [submitter, otherUser] = await Promise.all([makeMember(), makeMember()]);
  const [vehicle, otherVehicle] = await Promise.all([makeVehicle(submitter), makeVehicle(otherUser)]);

  const submitterPage = await signIn(submitter, `/vehicles/${vehicle.id}/parts/add`);
  await getPartSearchBox(submitterPage).fill("billet shift knob");
  await getButton(submitterPage, "Add custom part").click();
  await getTextField(submitterPage, "Brand").fill(part.brand);
  await getButton(submitterPage, "Submit for review").click();
  await expect(submitterPage.getByRole("link", { name: part.name })).toContainText("Pending");
  await submitterPage.goto(`/vehicles/${vehicle.id}/parts/add`);
  await getPartSearchBox(submitterPage).fill(part.brand);
  await expect(getPartResult(submitterPage, part)).toContainText("Pending");

  const otherPage = await signIn(otherUser, `/vehicles/${otherVehicle.id}/parts/add`);
  await getPartSearchBox(otherPage).fill(part.brand);
  await expect(otherPage.getByText("No parts found")).toBeVisible();

  const moderatorPage = await signIn(await createModerator(), "/moderation");
  await getButton(await findReviewCard(moderatorPage, part), "Approve").click();
  await expect(moderatorPage.getByText("Part approved")).toBeVisible();

  await submitterPage.goto("/notifications");
  await expect(submitterPage.getByText("was approved")).toBeVisible();
  await getPartSearchBox(otherPage).fill(`${part.brand} knob`);
  await expect(getPartResult(otherPage, part)).toContainText("Verified");
});

test("the custom part form offers an existing part with the same brand and number", async ({ signIn }) => {
  const part = await makePart({ part_number: "AB-1000" });
  const owner = await makeMember();
  const vehicle = await makeVehicle(owner);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/parts/custom?text=${part.brand} widget ab1000`);

  await expect(page.getByText("Same brand and part number")).toBeVisible();
  await getButton(page, "Use this part").click();
  await getTextField(page, "Cost").fill("450");
  await getButton(page, "Add to build").click();

  await expect(page.getByRole("link", { name: part.name })).toContainText("$450.00");
  expect(await readDocs(collectionAt(paths.records(vehicle.id)))).toMatchObject([{ part_id: part.id }]);
});

test("a rejected part shows its reason, is corrected, and is approved with edits", async ({ signIn }) => {
  const { owner, vehicle, part, submission } = await createPendingPart({ url: "https://example.com/a" });
  const moderatorPage = await signIn(await createModerator(), "/moderation");
  await getButton(await findReviewCard(moderatorPage, part), "Reject").click();
  await getTextField(moderatorPage, "Reason").fill("Add the part number.");
  await getButton(moderatorPage, "Reject part").click();
  await expect(moderatorPage.getByText("Part rejected")).toBeVisible();

  const ownerPage = await signIn(owner, `/vehicles/${vehicle.id}/parts/${submission.record_id}`);
  await expect(ownerPage.getByText("Add the part number.")).toBeVisible();
  await getButton(ownerPage, "Correct and send again").click();
  await expect(getTextField(ownerPage, "Product link")).toHaveValue("https://example.com/a");
  await getTextField(ownerPage, "Part number").fill("SC-1");
  await getButton(ownerPage, "Submit for review").click();
  await expect(ownerPage.getByText("Sent for review")).toBeVisible();

  await moderatorPage.reload();
  await getButton(await findReviewCard(moderatorPage, part), "Edit").click();
  await getTextField(moderatorPage, "Part name").fill("Street Series Coilovers");
  await getButton(moderatorPage, "Save and approve").click();
  await expect
    .poll(() => readSubmittedRecord(submission))
    .toMatchObject({ status: "verified", name: "Street Series Coilovers", part_number: "SC-1" });
});

test("a part submitted despite its duplicate is merged by a moderator", async ({ signIn }) => {
  const existing = await makePart();
  const owner = await makeMember();
  const vehicle = await makeVehicle(owner);
  const ownerPage = await signIn(
    owner,
    `/vehicles/${vehicle.id}/parts/custom?text=${existing.brand} ${existing.name}`,
  );
  await getButton(ownerPage, "Mine is different").click();
  await getButton(ownerPage, "Submit for review").click();
  await expect(ownerPage.getByText("Sent for review")).toBeVisible();

  const moderatorPage = await signIn(await createModerator(), "/moderation");
  await getButton(await findReviewCard(moderatorPage, existing), "Compare").click();
  await moderatorPage.getByRole("radio", { name: existing.name }).click();
  await getButton(moderatorPage, "Merge into this part").click();
  await expect
    .poll(() => readDocs(collectionAt(paths.records(vehicle.id))))
    .toMatchObject([{ part_id: existing.id }]);
});

test("a pending part that is approved while its sheet is open can be added", async ({ signIn }) => {
  const { owner, part } = await createPendingPart();
  const vehicle = await makeVehicle(owner);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/parts/add`);
  await getPartSearchBox(page).fill(part.brand);
  await getPartResult(page, part).click();
  await reviewPart({}, await createModerator(), buildReview(part));

  await getButton(page, "Add").click();

  await expect
    .poll(() => readDocs(collectionAt(paths.records(vehicle.id))))
    .toMatchObject([{ part_id: part.id, status: "verified" }]);
});

test("a moderator is told when another has reviewed the part first", async ({ signIn }) => {
  const { part } = await createPendingPart();
  const page = await signIn(await createModerator(), "/moderation");
  const card = await findReviewCard(page, part);

  await reviewPart({}, await createModerator(), buildReview(part));
  await getButton(card, "Approve").click();
  await expect(page.getByText("This part has already been reviewed or withdrawn.")).toBeVisible();
  await expect(card).toBeHidden();
});

test("a moderator grants and revokes the role of a signed-in member", async ({ signIn }) => {
  // The handle sorts before those of the moderators that other tests create.
  const member = await makeMember({ handle: createUniqueName("a") });
  await createPendingPart();
  const memberPage = await signIn(member, "/moderation");
  await expect(memberPage.getByText("Moderators only")).toBeVisible();

  const page = await signIn(await createModerator(), "/moderation/moderators");
  await getButton(page, "Add").click();
  await getTextField(page, "Handle").fill(member.handle);
  await getButton(page, "Make moderator").click();
  await expect(page.getByText("is now a moderator")).toBeVisible();
  await memberPage.reload();
  await expect(getButton(memberPage, "Approve").first()).toBeVisible();

  await getButton(page, `Remove @${member.handle}`).click();
  await getButton(page, "Remove moderator").click();
  await expect(getButton(page, "Remove moderator")).toBeHidden();
  await memberPage.reload();
  await expect(memberPage.getByText("Moderators only")).toBeVisible();
});
