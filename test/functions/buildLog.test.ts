import { getPartFields } from "@domain/build-log/createRecord";
import { getMilestoneFigures } from "@domain/build-log/milestone";
import type { PartRecord } from "@domain/build-log/record";
import { MAX_RECENT_CHANGES } from "@domain/build-log/totals";
import { locatePhoto, photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { BULK_LEASE_MS, recountVehicle } from "@functions/build-log/recount";
import type { StoredTotals } from "@functions/build-log/totals";
import { handleRecordChange } from "@functions/build-log/triggers";
import { deleteVehicle } from "@functions/vehicles/deleteVehicle";
import { readVehicle } from "@functions/vehicles/readVehicle";
import { range } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { docAt, media, readDoc } from "../support/admin";
import { createMilestone, createRecord, runBulkWrite } from "../support/buildLog";
import { buildRecord } from "../support/buildLogFixtures";
import { makeMember, type Member } from "../support/members";
import { makePart } from "../support/parts";
import { createPhoto } from "../support/photos";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;

beforeAll(async () => {
  owner = await makeMember();
});

beforeEach(async () => {
  vehicle = await makeVehicle(owner);
});

function readFigures() {
  return readVehicle(vehicle.id);
}

function readTotals() {
  return readDoc<StoredTotals>(paths.totals(owner.id, vehicle.id));
}

function deleteRecord({ id }: PartRecord) {
  return getFirestore()
    .batch()
    .delete(docAt(paths.record(vehicle.id, id)))
    .delete(docAt(paths.cost(vehicle.id, id)))
    .commit();
}

/** Calls the trigger's handler in this process with the event for the creation of `record`. */
function deliverCreateEvent(record: PartRecord, committedAt = Date.now()) {
  return handleRecordChange(media, {
    vehicleId: vehicle.id,
    id: record.id,
    committedAt,
    before: null,
    after: record,
  });
}

async function isPhotoStored(url: string) {
  return (await media.read(locatePhoto(url)?.path ?? "", "card")) !== null;
}

describe("triggers", () => {
  test("an installed part updates the public figures", async () => {
    const part = await makePart();
    const record = await createRecord(vehicle, getPartFields(part));
    await expect.poll(readFigures).toMatchObject({
      part_count: 1,
      part_ids: [part.id],
      activity: { kind: "part", brand: part.brand, name: part.name },
      activity_at: record.state_changed_at,
    });
  });

  test("an edited cost updates the totals", async () => {
    const { id } = await createRecord(vehicle, {}, { cost_cents: 45_000 });
    await expect.poll(readTotals).toMatchObject({ spent_cents: 45_000 });
    await docAt(paths.cost(vehicle.id, id)).update({ cost_cents: 1999 });
    await expect.poll(readTotals).toMatchObject({ spent_cents: 1999 });
  });

  test("updating a record and its cost together produces one revision", async () => {
    const { id } = await runBulkWrite(vehicle.id, () => createRecord(vehicle));
    await getFirestore()
      .batch()
      .update(docAt(paths.record(vehicle.id, id)), { quantity: 2 })
      .update(docAt(paths.cost(vehicle.id, id)), { cost_cents: 1999 })
      .commit();
    await expect.poll(readTotals).toMatchObject({ spent_cents: 1999 });
    // Its trigger is queued behind both triggers of the batch.
    const milestone = await createMilestone(vehicle);
    await expect.poll(readTotals).toMatchObject({ recent_changes: [{ id }, { id: milestone.id }] });
  });

  test("an approved part becomes public", async () => {
    const { id } = await createRecord(vehicle, { status: "pending", part_id: "submitted" });
    await docAt(paths.record(vehicle.id, id)).update({ status: "verified" });
    await expect.poll(readFigures).toMatchObject({ part_count: 1, part_ids: ["submitted"] });
  });

  test("a removed part leaves the public figures", async () => {
    const { id } = await createRecord(vehicle, { status: "verified", part_id: "exhaust" });
    await expect.poll(readFigures).toMatchObject({ part_count: 1 });
    await docAt(paths.record(vehicle.id, id)).update({ state: "removed" });
    await expect.poll(readFigures).toMatchObject({ part_count: 0, part_ids: [], activity: null });
  });

  test("a part id stays listed while a second record of it is installed", async () => {
    const record = await createRecord(vehicle, { status: "verified", part_id: "tire" });
    await createRecord(vehicle, { status: "verified", part_id: "tire" });
    await expect.poll(readFigures).toMatchObject({ part_count: 2 });
    await deleteRecord(record);
    await expect.poll(readFigures).toMatchObject({ part_count: 1, part_ids: ["tire"] });
  });

  test("deleting the latest entry restores the previous activity", async () => {
    const milestone = await createMilestone(vehicle, { created_at: 1000 });
    const record = await createRecord(vehicle);
    await expect.poll(readFigures).toMatchObject({ activity: { kind: "part" } });
    await deleteRecord(record);
    await expect.poll(readFigures).toMatchObject({ activity: { title: milestone.title }, activity_at: 1000 });
  });

  test("a deletion directly after a full recount is counted", async () => {
    const record = await createRecord(vehicle);
    await recountVehicle(vehicle.id);
    await deleteRecord(record);
    await expect.poll(readFigures).toMatchObject({ part_count: 0 });
  });
});

describe("event delivery", () => {
  test("a repeated event is counted once", async () => {
    const record = await createRecord(vehicle, {}, { cost_cents: 45_000 });
    await deliverCreateEvent(record);
    await deliverCreateEvent(record);
    expect(await readTotals()).toMatchObject({ part_count: 1, spent_cents: 45_000 });
  });

  test("a create event that arrives after the deletion counts nothing", async () => {
    const record = await createRecord(vehicle, { status: "verified", part_id: "exhaust" });
    await deleteRecord(record);
    await deliverCreateEvent(record);
    expect(await readFigures()).toMatchObject({ part_count: 0, part_ids: [], activity: null });
  });

  test("concurrent events each get a revision", async () => {
    await Promise.all([deliverCreateEvent(buildRecord()), deliverCreateEvent(buildRecord())]);
    expect(await readTotals()).toMatchObject({ revision: 2 });
  });

  test("an event for a deleted vehicle writes nothing", async () => {
    await deleteVehicle(media, owner.id, vehicle.id);
    await deliverCreateEvent(buildRecord());
    expect(await readTotals()).toBeNull();
  });

  test("recent_changes keeps only the newest changes", async () => {
    const records = range(MAX_RECENT_CHANGES + 1).map(() => buildRecord({ state: "planned" }));
    for (const record of records) await deliverCreateEvent(record);
    expect((await readTotals())?.recent_changes).toMatchObject(records.slice(1).map(({ id }) => ({ id })));
  });
});

describe("recountVehicle", () => {
  test.each([
    { state: "planned" },
    { state: "ordered" },
    { status: "pending" },
    { status: "rejected" },
  ] as const)("a record with %j does not affect the public figures", async (fields) => {
    const expected = await readFigures();
    await createRecord(vehicle, { status: "verified", part_id: "secret", ...fields });
    await recountVehicle(vehicle.id);
    expect(await readFigures()).toEqual(expected);
  });

  test.each([
    [{ state: "planned" }, { part_count: 0, spent_cents: 0 }],
    [{ state: "ordered" }, { part_count: 0, spent_cents: 1999 }],
    [
      { state: "installed", status: "pending" },
      { part_count: 1, spent_cents: 1999 },
    ],
    [{ state: "removed" }, { part_count: 0, spent_cents: 1999 }],
  ] as const)("a record with %j gives totals of %j", async (fields, expected) => {
    await createRecord(vehicle, fields, { cost_cents: 1999 });
    await recountVehicle(vehicle.id);
    expect(await readTotals()).toMatchObject(expected);
  });

  test("the odometer and power come from the latest milestone that has each, as in the app", async () => {
    const milestones = await runBulkWrite(vehicle.id, async () => [
      await createMilestone(vehicle, { happened_on: "2024-09-01" }),
      await createMilestone(vehicle, { happened_on: "2024-06-01", odometer: 120 }),
      await createMilestone(vehicle, { happened_on: "2024-03-01", type: "dyno", power_hp: 281 }),
      await createMilestone(vehicle, {
        happened_on: "2020-01-01",
        type: "dyno",
        power_hp: 300,
        odometer: 99_000,
      }),
    ]);
    const expected = { milestone_count: 4, odometer: 120, power_hp: 281 };
    expect(await readFigures()).toMatchObject(expected);
    expect(getMilestoneFigures(milestones)).toEqual(expected);
  });
});

describe("a bulk lease", () => {
  test("many records produce one revision", async () => {
    await runBulkWrite(vehicle.id, () =>
      Promise.all(range(10).map(() => createRecord(vehicle, {}, { cost_cents: 29 }))),
    );
    // Its trigger is queued behind those of the bulk write.
    const { id } = await createMilestone(vehicle);
    await expect
      .poll(readTotals)
      .toMatchObject({ part_count: 10, spent_cents: 290, revision: 2, recent_changes: [{ id }] });
  });

  test("the first event after an expired lease recounts the skipped records", async () => {
    const figures = await runBulkWrite(vehicle.id, async () => {
      await createRecord(vehicle, { status: "verified", part_id: "skipped" });
      await deliverCreateEvent(buildRecord({ state: "planned" }), Date.now() + BULK_LEASE_MS);
      return readFigures();
    });
    expect(figures).toMatchObject({ part_ids: ["skipped"] });
  });
});

describe("photo cleanup", () => {
  test("only the photo dropped from a record is removed", async () => {
    const directory = photoDirectories.vehicle(owner.id, vehicle.id);
    const [keptUrl, droppedUrl] = [await createPhoto(directory), await createPhoto(directory)];
    const { id } = await createRecord(vehicle, { photo_urls: [keptUrl, droppedUrl] });
    await docAt(paths.record(vehicle.id, id)).update({ photo_urls: [keptUrl] });
    await expect.poll(() => isPhotoStored(droppedUrl)).toBe(false);
    expect(await isPhotoStored(keptUrl)).toBe(true);
  });

  test("the receipt of a deleted record is removed", async () => {
    const receipt_url = await createPhoto(photoDirectories.receipt(owner.id, vehicle.id));
    await deleteRecord(await createRecord(vehicle, {}, { receipt_url }));
    await expect.poll(() => isPhotoStored(receipt_url)).toBe(false);
  });

  test("the photo of a deleted milestone is removed", async () => {
    const photo_url = await createPhoto(photoDirectories.vehicle(owner.id, vehicle.id));
    const { id } = await createMilestone(vehicle, { photo_url });
    await docAt(paths.milestone(vehicle.id, id)).delete();
    await expect.poll(() => isPhotoStored(photo_url)).toBe(false);
  });
});
