import type { Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { readDeviceStorage } from "../support/faults";
import { getButton } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { fillVehicleForm, saveVehicleForm } from "../support/vehicleForm";
import { makeVehicle } from "../support/vehicles";

const NICKNAME = "Cached Project";
const CORRUPT_ENTRIES = { "truncated JSON": '{"value":{"ke', "no query key": '{"value":{"data":[]}}' };

let member: Member;

test.beforeEach(async () => {
  member = await makeMember();
  await makeVehicle(member, { nickname: NICKNAME });
});

/** Restarts the app with `text` in place of the cached garage. */
async function restartWithGarageEntry(page: Page, text: string) {
  await expect.poll(() => readDeviceStorage(page)).toContain(NICKNAME);
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  const garageKeys = storageKeys.filter((key) => key.includes('"garage"'));
  expect(garageKeys).toHaveLength(1);
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [garageKeys[0], text]);
  await page.reload();
}

for (const [defect, text] of Object.entries(CORRUPT_ENTRIES)) {
  test(`a cache entry with ${defect} is replaced from the server`, async ({ signIn }) => {
    const page = await signIn(member, "/garage");
    await restartWithGarageEntry(page, text);
    await expect(page.getByRole("link", { name: NICKNAME })).toBeVisible();
  });
}

test("Restart recovers from cached data of the wrong shape", async ({ signIn, expectedErrors }) => {
  expectedErrors.push(/TypeError/);
  const page = await signIn(member, "/garage");
  const entry = { value: { key: ["mirrored", "essential", "garage"], data: [null] }, openedAt: 0 };
  await restartWithGarageEntry(page, JSON.stringify(entry));

  await getButton(page, "Restart").click();

  await expect(page.getByRole("link", { name: NICKNAME })).toBeVisible();
});

test("a vehicle is saved when the device's storage is full", async ({ signIn }) => {
  const page = await signIn(member, "about:blank");
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      // Auth's own keys stay writable, so that the stored session is restored.
      if (!/^(firebase:|__sak)/.test(key)) throw new DOMException("Storage is full", "QuotaExceededError");
      setItem.call(this, key, value);
    };
  });
  await page.goto("/vehicles/new");

  await fillVehicleForm(page);
  await saveVehicleForm(page);

  expect(await readDeviceStorage(page)).not.toContain("Supra");
});
