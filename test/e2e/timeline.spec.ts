import type { Vehicle } from "@domain/vehicles/vehicle";
import { expect, test } from "../support/browser";
import { createMilestone, createRecord, runBulkWrite } from "../support/buildLog";
import { getButton, getLink, getTextField, getVisibleText } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;
let vehiclePath: string;

test.beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner, { nickname: "Foghorn", odometer_unit: "km" });
  vehiclePath = `/vehicles/${vehicle.id}`;
});

test("a milestone can be added, edited and deleted", async ({ signIn }) => {
  const page = await signIn(owner, vehiclePath);
  await getButton(page, "Add milestone").click();
  await getTextField(page, "Title").fill("Laps at Sonoma");
  await page.getByRole("combobox", { name: "Type" }).selectOption("track");
  await getTextField(page, "Best time").fill("2:04.3");
  await getTextField(page, "Odometer").fill("abc");
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Enter a whole number, like 88,200")).toBeVisible();

  await getTextField(page, "Odometer").fill("141,200");
  await getButton(page, "Save").click();
  await getLink(page, /Laps at Sonoma.*2:04\.30/).click();
  await getButton(page, "Edit milestone").click();
  await getTextField(page, "Title").fill("Laps at Thunderhill");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit milestone")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getVisibleText(page, "1998 Toyota Supra · 141,200 km").first()).toBeVisible();

  await getLink(page, "Laps at Thunderhill").click();
  await getButton(page, "Edit milestone").click();
  await getButton(page, "Delete milestone").click();
  await getButton(page, "Delete for good").click();
  await expect(getVisibleText(page, "No milestones yet")).toBeVisible();
});

test("a dyno run shows its gain, what changed and the build on that day", async ({ signIn }) => {
  await runBulkWrite(vehicle.id, async () => {
    await createMilestone(vehicle, {
      type: "dyno",
      title: "Baseline",
      happened_on: "2024-01-10",
      power_hp: 244,
    });
    await createMilestone(vehicle, {
      type: "dyno",
      title: "First tune",
      happened_on: "2024-06-10",
      power_hp: 281,
    });
    await createRecord(vehicle, { name: "Mud flaps", installed_on: "2023-12-01" });
    await createRecord(vehicle, { name: "Downpipe", installed_on: "2024-03-01" });
    await createRecord(vehicle, { name: "Wing", installed_on: "2024-09-01" });
  });
  const page = await signIn(await makeMember(), `${vehiclePath}?section=timeline`);

  await page.getByRole("radio", { name: "Dyno" }).click();
  await expect(getLink(page, "Wing")).toHaveCount(0);
  await getLink(page, /First tune.*\+37 hp.*Downpipe/).click();

  await expect(getVisibleText(page, "2 parts fitted by the end of the day")).toBeVisible();
  await expect(page.getByRole("img", { name: /244 hp on Jan 10, 2024; 281 hp/ })).toBeVisible();
  await expect(getLink(page, "Mud flaps")).toBeVisible();
  await expect(getLink(page, "Wing")).toHaveCount(0);
});
