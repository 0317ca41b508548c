import { randomUUID } from "node:crypto";
import { getStateDay, type PartRecord, type RecordCost } from "@domain/build-log/record";
import { paths } from "@domain/store/paths";
import {
  finishImportCall,
  importPartsCall,
  matchImportRowsCall,
  undoImportCall,
} from "@domain/transfer/import/calls";
import type { ImportEntry } from "@domain/transfer/import/entry";
import type { MatchQuery } from "@domain/transfer/import/matchPart";
import { CHUNK_SIZES } from "@domain/transfer/limits";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { recountChange } from "@functions/build-log/recount";
import type { StoredTotals } from "@functions/build-log/totals";
import { finishAbandonedImports } from "@functions/transfer/finishImport";
import { readVehicle } from "@functions/vehicles/readVehicle";
import { range } from "es-toolkit";
import { doc, updateDoc } from "firebase/firestore";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { collectionAt, docAt, readDoc, readDocs } from "../support/admin";
import { createRecord } from "../support/buildLog";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { makeMember, type Member } from "../support/members";
import { makePart } from "../support/parts";
import { buildEntry } from "../support/transferFixtures";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let clients: Record<"owner" | "stranger" | "moderator" | "signedOut", Client>;
let vehicle: Vehicle;
let importKey: { vehicle_id: string; import_id: string };

beforeAll(async () => {
  owner = await makeMember();
  clients = {
    owner: await clientOf(owner),
    stranger: await clientOf(await makeMember()),
    moderator: await clientOf(await makeMember({ moderator: true })),
    signedOut: signedOutClient(),
  };
});

beforeEach(async () => {
  vehicle = await makeVehicle(owner);
  importKey = { vehicle_id: vehicle.id, import_id: randomUUID() };
});

const sendEntries = (entries: ImportEntry[], client = clients.owner) =>
  client.call(importPartsCall, {
    ...importKey,
    utc_offset_minutes: -new Date().getTimezoneOffset(),
    entries,
  });
const finishImport = (client = clients.owner) => client.call(finishImportCall, importKey);
const undoImport = (client = clients.owner) => client.call(undoImportCall, importKey);
const buildEntries = (count: number) => range(count).map((index) => buildEntry({ index }));

const readRecords = () => readDocs<PartRecord>(collectionAt(paths.records(vehicle.id)));
const readCosts = () => readDocs<RecordCost>(collectionAt(paths.costs(vehicle.id)));
const readTotals = () => readDoc<StoredTotals>(paths.totals(owner.id, vehicle.id));

async function createPendingPart(submitterId: string) {
  const part = await makePart();
  await docAt(paths.part(part.id)).update({ status: "pending", submitted_by: submitterId });
  return part;
}

describe.each([
  ["stranger", "functions/permission-denied"],
  ["moderator", "functions/permission-denied"],
  ["signedOut", "functions/unauthenticated"],
] as const)("as %s", (role, code) => {
  test("importParts is refused", async () => {
    await expect(sendEntries([buildEntry()], clients[role])).rejects.toMatchObject({ code });
    expect(await readTotals()).toBeNull();
  });

  test("undoImport is refused", async () => {
    await sendEntries([buildEntry()]);
    await expect(undoImport(clients[role])).rejects.toMatchObject({ code });
    expect(await readRecords()).toHaveLength(1);
  });

  test("finishImport is refused", async () => {
    await expect(finishImport(clients[role])).rejects.toMatchObject({ code });
  });
});

describe("importParts", () => {
  test("stores a one-off with its private half", async () => {
    await sendEntries([buildEntry({ date: "2024-03-15", cost_cents: 4500, private_note: "Order 5512" })]);
    expect(await readRecords()).toMatchObject([
      { status: "one_off", installed_on: "2024-03-15", notes: null },
    ]);
    expect(await readCosts()).toMatchObject([{ cost_cents: 4500, private_note: "Order 5512" }]);
  });

  test("copies a verified part from the catalog, not from the entry", async () => {
    const { id, brand, name } = await makePart();
    await sendEntries([buildEntry({ part_id: id })]);
    expect(await readRecords()).toMatchObject([{ part_id: id, brand, name, status: "verified" }]);
  });

  test("links the owner's own pending part", async () => {
    await sendEntries([buildEntry({ part_id: (await createPendingPart(owner.id)).id })]);
    expect(await readRecords()).toMatchObject([{ status: "pending" }]);
  });

  test("stores a one-off in place of another member's pending part", async () => {
    await sendEntries([buildEntry({ part_id: (await createPendingPart("other")).id })]);
    expect(await readRecords()).toMatchObject([{ part_id: null, name: "Strut brace" }]);
  });

  test.each(["2024-03-15", null])("keeps %s as the day of an order", async (date) => {
    await sendEntries([buildEntry({ state: "ordered", date })]);
    expect((await readRecords()).map(getStateDay)).toEqual([date]);
  });

  test.each<Partial<ImportEntry>>([
    { state: "ordered" },
    { state: "planned", date: "2024-03-15", earlier_periods: ["/"] },
    { state: "removed", date: "2024-03-15", removed_on: "2024-06-01", earlier_periods: ["2020-01-01/"] },
  ])("stores %j as a record that the rules let its owner edit", async (fields) => {
    await sendEntries([buildEntry(fields)]);
    const [record] = await readRecords();
    const reference = doc(clients.owner.db, paths.record(vehicle.id, record?.id ?? ""));
    await expect(updateDoc(reference, { quantity: 2 })).resolves.toBeUndefined();
  });

  test("a repeated chunk neither duplicates a record nor reverts its edit", async () => {
    await sendEntries([buildEntry()]);
    const [record] = await readRecords();
    await docAt(paths.record(vehicle.id, record?.id ?? "")).update({ quantity: 2 });
    await sendEntries([buildEntry()]);
    expect(await readRecords()).toMatchObject([{ quantity: 2 }]);
  });

  test.each([
    ["an oversized chunk", buildEntries(CHUNK_SIZES.write + 1)],
    ["a blank name", [buildEntry({ name: " " })]],
    ["a negative cost", [buildEntry({ cost_cents: -1 })]],
    [
      "a removal before the installation",
      [buildEntry({ state: "removed", date: "2024-03-15", removed_on: "2024-03-14" })],
    ],
    ["a malformed period", [buildEntry({ earlier_periods: ["2020"] })]],
  ])("refuses %s", async (_name, entries) => {
    await expect(sendEntries(entries)).rejects.toMatchObject({ code: "functions/invalid-argument" });
  });

  test("refuses a vehicle that is being deleted", async () => {
    await docAt(paths.vehicle(vehicle.id)).update({ deleting: true });
    await expect(sendEntries([buildEntry()])).rejects.toMatchObject({ code: "functions/permission-denied" });
  });
});

describe("recounting", () => {
  beforeEach(async () => {
    for (const index of range(3)) await sendEntries([buildEntry({ index, cost_cents: 1000 })]);
  });

  test("chunks make no feed update", async () => {
    expect(await readVehicle(vehicle.id)).toMatchObject({ part_count: 0, activity: null });
  });

  test("finishImport makes the feed update", async () => {
    await finishImport();
    expect(await readVehicle(vehicle.id)).toMatchObject({ part_count: 3, activity: { kind: "part" } });
  });

  test("finishImport recounts once, however often it is called", async () => {
    await finishImport();
    await finishImport();
    expect(await readTotals()).toMatchObject({ revision: 1, part_count: 3, spent_cents: 3000 });
  });

  test("the scheduled job leaves an import in progress alone", async () => {
    await finishAbandonedImports();
    expect(await readTotals()).toMatchObject({ revision: 0 });
  });

  test("the scheduled job recounts once the lease has expired", async () => {
    const totalsReference = docAt(paths.totals(owner.id, vehicle.id));
    await totalsReference.update({ covered_until: new Date() });
    await finishAbandonedImports();
    expect(await readTotals()).toMatchObject({ revision: 1, part_count: 3 });
  });
});

describe("undoImport", () => {
  test("deletes only the records and costs of its own import", async () => {
    await createRecord(vehicle, { name: "Typed" });
    await sendEntries([buildEntry({ name: "Earlier import" })]);
    importKey.import_id = randomUUID();
    await sendEntries(buildEntries(2));

    await undoImport();
    expect((await readRecords()).map(({ name }) => name).sort()).toEqual(["Earlier import", "Typed"]);
    expect(await readCosts()).toHaveLength(2);
  });

  test("restores the vehicle's figures and feed position", async () => {
    await sendEntries(buildEntries(2));
    await finishImport();
    await undoImport();
    await finishImport();
    expect(await readVehicle(vehicle.id)).toMatchObject({
      part_count: 0,
      activity: null,
      activity_at: vehicle.created_at,
    });
  });

  test("a deletion trigger that arrives after the recount does not recount again", async () => {
    await sendEntries([buildEntry()]);
    const [record] = await readRecords();
    await undoImport();
    await finishImport();
    await recountChange(
      vehicle,
      { kind: "record", id: record?.id ?? "", committed_at: Date.now() + 60_000 },
      null,
    );
    expect(await readTotals()).toMatchObject({ revision: 1 });
  });

  test("deletes a large import a chunk at a time", async () => {
    await sendEntries(buildEntries(CHUNK_SIZES.write));
    await sendEntries([buildEntry({ index: CHUNK_SIZES.write })]);
    expect([await undoImport(), await undoImport()]).toEqual([{ has_more: true }, { has_more: false }]);
    expect(await readRecords()).toEqual([]);
  });
});

describe("matchImportRows", () => {
  async function matchRows(rows: Partial<MatchQuery>[], client = clients.owner) {
    const queries = rows.map((row) => ({
      name: "Thing",
      brand: null,
      part_number: null,
      catalog_id: null,
      ...row,
    }));
    return (await client.call(matchImportRowsCall, { vehicle, queries })).matches;
  }

  test("answers each row in order", async () => {
    const { id, brand } = await makePart({ name: "Street Coilovers", part_number: "SC-100" });
    expect(
      await matchRows([{ brand, part_number: "sc100" }, {}, { name: `${brand} coilovers` }]),
    ).toMatchObject([{ part: { id }, is_certain: true }, null, { part: { id }, is_certain: false }]);
  });

  test("matches an exported row by its catalog id", async () => {
    const { id } = await makePart();
    expect(await matchRows([{ catalog_id: id }])).toMatchObject([{ part: { id }, is_certain: true }]);
  });

  test("does not reveal a pending part to a stranger", async () => {
    const { id, brand, name } = await createPendingPart(owner.id);
    expect(await matchRows([{ catalog_id: id }, { brand, name }], clients.stranger)).toEqual([null, null]);
  });

  test("is refused when signed out", async () => {
    await expect(matchRows([{}], clients.signedOut)).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  });
});
