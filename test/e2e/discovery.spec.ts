import { getPartFields } from "@domain/build-log/createRecord";
import { paths } from "@domain/store/paths";
import { setGarageVisibility } from "@functions/accounts/garageVisibility";
import { recountVehicle } from "@functions/build-log/recount";
import { range } from "es-toolkit";
import { collectionAt, docAt, readDoc, readDocs } from "../support/admin";
import { expect, goOffline, test } from "../support/browser";
import { createMilestone, createRecord } from "../support/buildLog";
import { createComment, createFollow } from "../support/community";
import { readDeviceStorage } from "../support/faults";
import { getButton, getLink, openTab } from "../support/locators";
import { makeMember, createUniqueName } from "../support/members";
import { makePart } from "../support/parts";
import { makeVehicle } from "../support/vehicles";

async function createFollowedVehicle() {
  const [owner, follower] = await Promise.all([makeMember(), makeMember()]);
  const nickname = createUniqueName("Shiro");
  const vehicle = await makeVehicle(owner, { nickname });
  await createFollow(follower, vehicle);
  return { owner, follower, vehicle, nickname };
}

test("acceptance check 3: privacy", async ({ signIn }) => {
  const [userA, userB] = await Promise.all([makeMember(), makeMember()]);
  await makeVehicle(userA, { nickname: "Shiro" });
  const [pageA, pageB] = await Promise.all([signIn(userA, "/garage"), signIn(userB)]);
  const searchForUserA = async () => {
    await getButton(pageB, "Search make, model or handle").click();
    await pageB.getByRole("searchbox").fill(userA.handle);
  };
  await searchForUserA();
  await expect(getLink(pageB, `Shiro @${userA.handle}`)).toBeVisible();
  await getButton(pageB, "Back").click();

  await pageA.getByRole("switch", { name: "Public garage" }).click();
  await expect(pageA.getByRole("switch", { name: "Public garage" })).not.toBeChecked();
  await searchForUserA();

  await expect(pageB.getByText("No public builds match.")).toBeVisible();
  await expect(getLink(pageB, "Shiro")).toBeHidden();
  await getLink(pageB, `@${userA.handle}`).click();
  await expect(pageB.getByText("This garage is private")).toBeVisible();
});

test("a garage going private closes a visitor's open page and leaves their offline feed", async ({
  signIn,
}) => {
  const { owner, follower, vehicle, nickname } = await createFollowedVehicle();
  await createComment(owner, vehicle, { body: "Parked behind the shop" });
  const page = await signIn(follower);
  await getLink(page, nickname).click();
  await openTab(page, "Comments");
  await expect(page.getByText("Parked behind the shop")).toBeVisible();
  expect(await readDeviceStorage(page)).toContain(nickname);

  await setGarageVisibility(owner, { garage_public: false });

  await expect(page.getByText("This build isn't available")).toBeVisible();
  await expect(page.getByText("Parked behind the shop")).toHaveCount(0);
  await expect(page.getByText(nickname)).toHaveCount(0);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(nickname);
});

test("a new user filters the feed, follows a card and finds it under Following", async ({ signIn }) => {
  const [owner, make] = [await makeMember(), createUniqueName("Make")];
  await makeVehicle(owner, { make, year: 1969, nickname: "Loretta" });
  await makeVehicle(owner, { make, year: 1998, nickname: "Shiro" });
  const page = await signIn(await makeMember());
  await expect(page.getByText("Follow builds to fill your feed")).toBeVisible();

  await getButton(page, "Sort and filter").click();
  await page.getByRole("searchbox", { name: "Find a make" }).fill(make);
  await page.getByRole("checkbox", { name: make }).click();
  await page.getByRole("checkbox", { name: "1960s" }).click();
  await getButton(page, "Show builds").click();
  await expect(page.getByRole("link")).toHaveCount(1);
  await getButton(page, "Follow Loretta").click();
  await expect(page.getByText("1 follower")).toBeVisible();

  await openTab(page, "Following");
  await expect(getButton(page, "Following Loretta")).toBeVisible();
  await expect(page.getByText("Follow builds to fill your feed")).toBeHidden();
});

test("a refused follow rolls back", async ({ signIn }) => {
  const owner = await makeMember();
  await makeVehicle(owner, { nickname: "Shiro" });
  const page = await signIn(await makeMember(), "/search");
  await page.getByRole("searchbox").fill(`98 supra @${owner.handle}`);
  await expect(getLink(page, owner.handle)).toBeVisible();
  await setGarageVisibility(owner, { garage_public: false });

  await getButton(page, "Follow Shiro").click();

  await expect(page.getByText("It may be private or gone.")).toBeVisible();
  await expect(getButton(page, "Follow Shiro")).toBeVisible();
});

test(
  "the feed loads its second page and keeps its scroll position on return",
  { tag: "@bulk" },
  async ({ signIn }) => {
    const [owner, follower] = await Promise.all([makeMember(), makeMember()]);
    const vehicles = await Promise.all(
      range(32).map((index) =>
        makeVehicle(owner, { nickname: `No. ${index}`, activity_at: Date.UTC(2024, 0, index + 1) }),
      ),
    );
    await Promise.all(vehicles.map((vehicle) => createFollow(follower, vehicle)));
    const page = await signIn(follower);
    await openTab(page, "Following");
    await getLink(page, "No. 31,").hover();

    const oldestCard = getLink(page, "No. 0,");
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(oldestCard).toBeInViewport({ timeout: 500 });
    }).toPass();
    await oldestCard.click();
    await expect(page.getByRole("heading", { name: "No. 0" })).toBeVisible();
    await getButton(page, "Back").click();

    await expect(oldestCard).toBeInViewport();
  },
);

test("deleting the latest milestone corrects the card, which is then readable offline", async ({
  signIn,
}) => {
  const { follower, vehicle, nickname } = await createFollowedVehicle();
  const waitForActivity = (title: string) =>
    expect.poll(() => readDoc(paths.vehicle(vehicle.id))).toMatchObject({ activity: { title } });
  await createMilestone(vehicle, { title: "First start" });
  const latest = await createMilestone(vehicle, { title: "Logged by mistake" });
  await waitForActivity("Logged by mistake");
  await docAt(paths.milestone(vehicle.id, latest.id)).delete();
  await waitForActivity("First start");
  const page = await signIn(follower);
  await expect.poll(() => readDeviceStorage(page)).toContain(nickname);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(getLink(page, nickname)).toContainText("First start");
});

test("a part's page lists the builds that run it and adds it to the user's plan", async ({ signIn }) => {
  const [owner, visitor, part] = await Promise.all([makeMember(), makeMember(), makePart()]);
  const [vehicle, ownVehicle] = await Promise.all([
    makeVehicle(owner),
    makeVehicle(visitor, { nickname: "Foghorn" }),
    makeVehicle(visitor, { nickname: "Mule" }),
  ]);
  await createRecord(vehicle, getPartFields(part));
  await recountVehicle(vehicle.id);
  const page = await signIn(visitor, `/parts/${part.id}`);
  await expect(page.getByText("1 build", { exact: true })).toBeVisible();
  await expect(getLink(page, owner.handle)).toBeVisible();

  await getButton(page, "Plan it").click();
  await page.getByRole("dialog").getByRole("button", { name: "Foghorn" }).click();
  await getButton(page, "Add").click();

  await expect(page.getByText("Planned for Foghorn")).toBeVisible();
  expect(await readDocs(collectionAt(paths.records(ownVehicle.id)))).toMatchObject([
    { part_id: part.id, state: "planned" },
  ]);
});

test("a part's page lists the user's build once the part is added to it", async ({ signIn }) => {
  const [member, part] = await Promise.all([makeMember(), makePart()]);
  await makeVehicle(member);
  const page = await signIn(member, `/parts/${part.id}`);

  await getButton(page, "Add to my build").click();
  await getButton(page, "Add").click();

  await expect(getLink(page, member.handle)).toBeVisible();
});
