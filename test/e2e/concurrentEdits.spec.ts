// Each test opens a form, changes its document as a second device would, and then saves the form.
import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { recountVehicle } from "@functions/build-log/recount";
import { docAt, readDoc } from "../support/admin";
import { expect, test } from "../support/browser";
import { createMilestone, createRecord } from "../support/buildLog";
import { readEvent, storeEvent } from "../support/events";
import { getButton, getTextField, getVisibleText } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { createPhoto } from "../support/photos";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;

const createVehiclePhoto = () => createPhoto(photoDirectories.vehicle(owner.id, vehicle.id));

test.beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner);
});

test("the vehicle form keeps a photo from another device", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/edit`);
  await getTextField(page, "Nickname").fill("Shiro");
  const photo_urls = [await createVehiclePhoto()];
  await docAt(paths.vehicle(vehicle.id)).update({ photo_urls });

  await getButton(page, "Save").click();

  await expect
    .poll(() => readDoc(paths.vehicle(vehicle.id)))
    .toMatchObject({ nickname: "Shiro", photo_urls });
});

test("the part form keeps a cost from another device", async ({ signIn }) => {
  const { id } = await createRecord(vehicle);
  await recountVehicle(vehicle.id);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/parts/${id}/edit`);
  await getTextField(page, "Private note").fill("Order 5512");
  await docAt(paths.cost(vehicle.id, id)).update({ cost_cents: 4500 });

  await getButton(page, "Save").click();

  await expect
    .poll(() => readDoc(paths.cost(vehicle.id, id)))
    .toMatchObject({ private_note: "Order 5512", cost_cents: 4500 });
});

test("the part form rejects new dates after another device removed the part", async ({ signIn }) => {
  const { id } = await createRecord(vehicle, { installed_on: "2023-03-12" });
  await recountVehicle(vehicle.id);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/parts/${id}/edit`);
  await page.getByLabel("Install date", { exact: true }).fill("2023-03-11");
  // The subtitle shows the new name once the change has synced.
  await docAt(paths.record(vehicle.id, id)).update({ state: "removed", name: "Old brace" });
  await recountVehicle(vehicle.id);
  await expect(getVisibleText(page, "Old brace")).toBeVisible();

  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText("changed on another device");
});

test("the milestone form keeps a photo from another device", async ({ signIn }) => {
  const { id } = await createMilestone(vehicle);
  await recountVehicle(vehicle.id);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/milestones/${id}/edit`);
  await getTextField(page, "Title").fill("Road trip");
  const photo_url = await createVehiclePhoto();
  await docAt(paths.milestone(vehicle.id, id)).update({ photo_url });

  await getButton(page, "Save").click();

  await expect
    .poll(() => readDoc(paths.milestone(vehicle.id, id)))
    .toMatchObject({ title: "Road trip", photo_url });
});

test("the profile form keeps an avatar from another device", async ({ signIn }) => {
  const page = await signIn(owner, "/settings/profile");
  await getTextField(page, "Bio").fill("Rotaries only");
  const avatar_url = await createPhoto(photoDirectories.avatar(owner.id));
  await docAt(paths.profile(owner.id)).update({ avatar_url });

  await getButton(page, "Save").click();

  await expect
    .poll(() => readDoc(paths.profile(owner.id)))
    .toMatchObject({ bio: "Rotaries only", avatar_url });
});

test("the event form does not publish an event that another device made private", async ({ signIn }) => {
  const { id } = await storeEvent(owner);
  const page = await signIn(owner, `/events/${id}/edit`);
  await getTextField(page, "Title").fill("Dawn patrol");
  await docAt(paths.event(id)).update({ is_public: false });

  await getButton(page, "Save").click();

  await expect.poll(() => readEvent(id)).toMatchObject({ title: "Dawn patrol", is_public: false });
});
