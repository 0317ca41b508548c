import { blockUser } from "@functions/safety/blocks";
import { suspendUser } from "@functions/safety/suspensions";
import { DEMO_OPERATOR } from "../../dev/stand-ins/demoOperator";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { createComment } from "../support/community";
import { storeAttendees, storeEvent } from "../support/events";
import { getButton, getTextField } from "../support/locators";
import { makeLogin, makeMember, createUniqueName } from "../support/members";
import { createReport, getCommentTarget, moveReportsToFront, readReport } from "../support/safety";
import { makeVehicle } from "../support/vehicles";

test("the guidelines and the privacy page are readable before sign-up", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("link", { name: "Community guidelines" }).click();
  await expect(page.getByText("Respect the builder")).toBeVisible();
  await getButton(page, "Back").click();

  await page.getByRole("link", { name: "Privacy" }).click();
  await expect(page.getByText(DEMO_OPERATOR.email)).toBeVisible();
});

test("sign-up requires the guidelines and an acceptable handle", async ({ signIn }) => {
  const page = await signIn(await makeLogin());
  await page.getByLabel("Handle").fill("wrenchfolio_team");
  await page.getByRole("radio", { name: "Public" }).click();
  await getButton(page, "Open my garage").click();
  await expect(page.getByText("Agree to the guidelines to continue")).toBeVisible();

  await page.getByRole("checkbox", { name: "I agree to the community guidelines" }).click();
  await getButton(page, "Open my garage").click();
  await expect(page.getByText("could be mistaken for Wrenchfolio staff")).toBeVisible();
  await expect(page.getByText("Available")).toBeHidden();
});

test("a report that fails offline keeps its text and can be sent again", async ({ signIn }) => {
  const reporter = await makeMember();
  const { id } = await makeVehicle(await makeMember());
  const page = await signIn(reporter, `/vehicles/${id}`);
  await getButton(page, "Report or block").click();
  await getButton(page, "Report build").click();
  await page.getByRole("radio", { name: "Impersonation or stolen photos" }).click();
  await getTextField(page, "Details").fill("That is my car");

  await goOffline(page);
  await getButton(page, "Send report").click();
  await expect(page.getByRole("alert").getByText("You're offline — try again")).toBeVisible();
  await goOnline(page);
  await getButton(page, "Send report").click();

  await expect(page.getByText("Report sent")).toBeVisible();
  expect(await readReport(reporter, { type: "vehicle", id })).toMatchObject({
    reason: "impersonation",
    note: "That is my car",
  });
});

test("a reported comment is removed by a moderator, and its author is told why", async ({ signIn }) => {
  const [owner, author, moderator] = await Promise.all([
    makeMember(),
    makeMember(),
    makeMember({ moderator: true }),
  ]);
  const { vehicle_id } = await createComment(author, await makeVehicle(owner), { body: "Cheap turbos here" });
  const ownerPage = await signIn(owner, `/vehicles/${vehicle_id}?section=comments`);
  await getButton(ownerPage, `Options for the comment by @${author.handle}`).click();
  await getButton(ownerPage, "Report comment").click();
  await ownerPage.getByRole("radio", { name: "Spam or a scam" }).click();
  await getButton(ownerPage, "Send report").click();
  await expect(ownerPage.getByText("Report sent")).toBeVisible();
  await moveReportsToFront(author);

  const queuePage = await signIn(moderator, "/moderation");
  await queuePage.getByRole("tab", { name: "Reports" }).click();
  const card = queuePage.getByRole("group", { name: `Reported comment of @${author.handle}` });
  await expect(card).toContainText("Cheap turbos here");
  await getButton(card, "Remove").click();
  await getButton(queuePage, "Remove comment").click();
  await expect(card).toBeHidden();
  await expect(ownerPage.getByText("comment removed")).toBeVisible();

  const authorPage = await signIn(author, "/notifications");
  await authorPage.getByText("Reason: Spam or a scam").click();
  await expect(authorPage.getByText("No spam or scams")).toBeVisible();
});

test("a moderator dismisses all reports about an event at once", async ({ signIn }) => {
  const host = await makeMember();
  const target = { type: "event", id: (await storeEvent(host, { is_public: false })).id } as const;
  const reporters = await Promise.all([makeMember(), makeMember()]);
  for (const reporter of reporters) await createReport(reporter, target);
  await moveReportsToFront(host);
  const page = await signIn(await makeMember({ moderator: true }), "/moderation");
  await page.getByRole("tab", { name: "Reports" }).click();
  const card = page.getByRole("group", { name: `Reported event of @${host.handle}` });
  await expect(card).toContainText("Spam or a scam × 2");

  await getButton(card, "Dismiss").click();

  await expect(card).toBeHidden();
  expect(await Promise.all(reporters.map((reporter) => readReport(reporter, target)))).toEqual([null, null]);
});

test("a moderator suspends an account and lifts the suspension", async ({ signIn }) => {
  const [user, reporter] = await Promise.all([makeMember(), makeMember()]);
  const comment = await createComment(user, await makeVehicle(reporter));
  await createReport(reporter, getCommentTarget(comment), { reason: "harassment" });
  await moveReportsToFront(user);
  const queuePage = await signIn(await makeMember({ moderator: true }), "/moderation");
  await queuePage.getByRole("tab", { name: "Reports" }).click();
  await getButton(queuePage.getByRole("group", { name: user.handle }), "Suspend").click();
  await getButton(queuePage, "Suspend account").click();
  await expect(queuePage.getByText(`@${user.handle} is suspended`)).toBeVisible();

  const userPage = await signIn(user, "/garage");
  await expect(userPage.getByText("Your account is suspended")).toBeVisible();
  await expect(userPage.getByText("Respect the builder")).toBeVisible();

  await queuePage.getByRole("tab", { name: "Suspended" }).click();
  await getButton(queuePage, `Lift the suspension of @${user.handle}`).click();
  await getButton(queuePage, "Lift suspension").click();
  await expect(queuePage.getByText("Suspension lifted")).toBeVisible();
  await userPage.reload();
  await expect(userPage.getByRole("tab", { name: "Feed" })).toBeVisible();
});

test("an open app shows a suspension after its next denied write", async ({ signIn }) => {
  const user = await makeMember();
  await makeVehicle(user);
  const page = await signIn(user, "/garage");
  const visibilitySwitch = page.getByRole("switch", { name: "Public garage" });
  await expect(visibilitySwitch).toBeVisible();
  await suspendUser(user.id, "spam");

  await visibilitySwitch.click();

  await expect(page.getByText("Your account is suspended")).toBeVisible();
});

test("blocking hides a user until they are unblocked in Settings", async ({ signIn }) => {
  const [user, other] = await Promise.all([makeMember(), makeMember()]);
  const nickname = createUniqueName("Build");
  const { id } = await makeVehicle(other, { nickname });
  const page = await signIn(user, `/users/${other.handle}`);
  await getButton(page, "Report or block").click();
  await getButton(page, `Block @${other.handle}`).click();
  await getButton(page, "Block").click();
  await expect(page.getByText(`You blocked @${other.handle}`)).toBeVisible();

  await page.goto("/search");
  await page.getByRole("searchbox").fill(other.handle);
  await expect(page.getByText("No builds or people match")).toBeVisible();

  await page.goto("/settings");
  await getButton(page, "Blocked accounts").click();
  await getButton(page, `Unblock @${other.handle}`).click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await page.goto(`/vehicles/${id}`);
  await expect(page.getByRole("heading", { name: nickname })).toBeVisible();
});

test("a blocked user no longer sees the blocker's comments, attendance or events", async ({ signIn }) => {
  const [user, blocker, thirdUser] = await Promise.all([makeMember(), makeMember(), makeMember()]);
  const { vehicle_id, body } = await createComment(blocker, await makeVehicle(thirdUser));
  const sharedEvent = await storeEvent(thirdUser, { is_public: false });
  await storeAttendees(sharedEvent, [blocker, user]);
  const page = await signIn(user, `/vehicles/${vehicle_id}?section=comments`);
  await expect(page.getByText(body)).toBeVisible();

  await blockUser(blocker, { user_id: user.id });

  await expect(page.getByText(body)).toBeHidden();
  await page.goto(`/events/${sharedEvent.id}/attendees`);
  await expect(page.getByText(`@${user.handle}`)).toBeVisible();
  await expect(page.getByText(`@${blocker.handle}`)).toBeHidden();
  await page.goto(`/events/${(await storeEvent(blocker, { is_public: false })).id}`);
  await expect(page.getByText("This isn't available")).toBeVisible();
});

test("a moderator can open the build of a user who blocked them", async ({ signIn }) => {
  const [moderator, blocker, blocked] = await Promise.all([
    makeMember({ moderator: true }),
    makeMember(),
    makeMember(),
  ]);
  const { id } = await makeVehicle(blocker, { nickname: "Under Review" });
  await blockUser(blocker, { user_id: moderator.id });
  await blockUser(moderator, { user_id: blocked.id });
  // Once this shows, both blocks are in the offline copy that the next start uses.
  const page = await signIn(moderator, `/users/${blocked.handle}`);
  await expect(page.getByText(`You blocked @${blocked.handle}`)).toBeVisible();

  await page.goto(`/vehicles/${id}`);

  await expect(page.getByRole("heading", { name: "Under Review" })).toBeVisible();
});

test("after blocking and unblocking its host, an event offers Join again", async ({ signIn }) => {
  const [attendee, host] = await Promise.all([makeMember(), makeMember()]);
  const event = await storeEvent(host);
  await storeAttendees(event, [attendee]);
  const page = await signIn(attendee, `/events/${event.id}`);
  await getButton(page, "Report or block").click();
  await getButton(page, `Block @${host.handle}`).click();
  await getButton(page, "Block").click();

  await getButton(page, `Unblock @${host.handle}`).click();

  await expect(getButton(page, "Join")).toBeVisible();
});
