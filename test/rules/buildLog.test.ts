import { randomUUID } from "node:crypto";
import { getOneOffFields, getPartFields } from "@domain/build-log/createRecord";
import { MILESTONE_LIMITS } from "@domain/build-log/milestone";
import { PUBLIC_STATES, PUBLIC_STATUSES, RECORD_LIMITS } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { MAX_COST_CENTS } from "@domain/values/money";
import { range } from "es-toolkit";
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getAggregateFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  sum,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore";
import { beforeAll, describe, test } from "vitest";
import { buildCost, buildMilestone, buildRecord } from "../support/buildLogFixtures";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";
import { vehicleFields } from "../support/vehicles";

type Client = Pick<Actor, "db">;

const OTHER_ROLES = ["stranger", "moderator", "signedOut"] as const;
const ENTRY_KINDS = ["record", "cost", "milestone"] as const;
const SEEDED_ID = "seeded";

let roles: Awaited<ReturnType<typeof makeRoles>>;
let vehicleId: string;

/** Seeds a vehicle with its totals and one entry of each kind, and returns its id. */
async function seedLog(owner: Actor, vehicleOverrides = {}) {
  const vehicle = vehicleFields(owner, vehicleOverrides);
  const ids = { id: SEEDED_ID, vehicle_id: vehicle.id };
  await seed({
    [paths.vehicle(vehicle.id)]: vehicle,
    [paths.record(vehicle.id, SEEDED_ID)]: buildRecord(ids),
    [paths.cost(vehicle.id, SEEDED_ID)]: buildCost(buildRecord(ids), {
      cost_cents: 45_000,
      receipt_url: buildPhotoUrl(`${owner.id}/receipt/${vehicle.id}`),
    }),
    [paths.milestone(vehicle.id, SEEDED_ID)]: buildMilestone(ids),
    [paths.totals(owner.id, vehicle.id)]: { id: vehicle.id, spent_cents: 45_000 },
  });
  return vehicle.id;
}

async function seedPart(overrides: Partial<Part> = {}) {
  const part: Part = {
    id: randomUUID(),
    brand_id: "koni",
    brand: "KONI",
    name: "Sport Shocks",
    category: "suspension",
    part_number: null,
    url: null,
    status: "verified",
    submitted_by: null,
    reject_reason: null,
    ...overrides,
  };
  await seed({ [paths.part(part.id)]: part });
  return part;
}

function buildPhotoUrl(directory: string) {
  return `https://photos.example.com/${directory}/${randomUUID()}`;
}

/** Writes a record and its cost as the app does, and returns the record's path. */
async function writeRecord({ db }: Client, recordFields: object = {}, costFields: object = {}) {
  const timestamps = { created_at: serverTimestamp(), state_changed_at: serverTimestamp() };
  const record = { ...buildRecord({ vehicle_id: vehicleId }), ...timestamps, ...recordFields };
  const path = paths.record(vehicleId, record.id);
  await writeBatch(db)
    .set(doc(db, path), record)
    .set(doc(db, paths.cost(vehicleId, record.id)), { ...buildCost(record), ...costFields })
    .commit();
  return path;
}

function writeMilestone({ db }: Client, fields: object = {}) {
  const milestone = {
    ...buildMilestone({ vehicle_id: vehicleId }),
    created_at: serverTimestamp(),
    ...fields,
  };
  return setDoc(doc(db, paths.milestone(vehicleId, milestone.id)), milestone);
}

function getSeededEntry({ db }: Client, kind: (typeof ENTRY_KINDS)[number], id = vehicleId) {
  return doc(db, paths[kind](id, SEEDED_ID));
}

function listPublicRecords({ db }: Client, id: string) {
  return getDocs(
    query(
      collection(db, paths.records(id)),
      where("status", "in", PUBLIC_STATUSES),
      where("state", "in", PUBLIC_STATES),
    ),
  );
}

beforeAll(async () => {
  roles = await makeRoles();
  vehicleId = await seedLog(roles.owner);
});

describe.each(ENTRY_KINDS)("an existing %s", (kind) => {
  test("can be read by the owner", () => assertSucceeds(getDoc(getSeededEntry(roles.owner, kind))));

  test("can be updated by the owner", () =>
    assertSucceeds(updateDoc(getSeededEntry(roles.owner, kind), { id: SEEDED_ID })));

  test("can be deleted by the owner", async () => {
    await assertSucceeds(deleteDoc(getSeededEntry(roles.owner, kind, await seedLog(roles.owner))));
  });

  test("cannot be read when signed out", () => assertFails(getDoc(getSeededEntry(roles.signedOut, kind))));

  test.each(OTHER_ROLES)("cannot be updated by %s", (role) =>
    assertFails(updateDoc(getSeededEntry(roles[role], kind), { id: SEEDED_ID })),
  );

  test.each(OTHER_ROLES)("cannot be deleted by %s", (role) =>
    assertFails(deleteDoc(getSeededEntry(roles[role], kind))),
  );

  test.each(OTHER_ROLES)("in a private garage cannot be read by %s", async (role) => {
    const privateVehicleId = await seedLog(await makeActor({ garage_public: false }));
    await assertFails(getDoc(getSeededEntry(roles[role], kind, privateVehicleId)));
  });

  test("cannot be updated while its vehicle is being deleted", async () => {
    const deletingVehicleId = await seedLog(roles.owner, { deleting: true });
    await assertFails(updateDoc(getSeededEntry(roles.owner, kind, deletingVehicleId), { id: SEEDED_ID }));
  });
});

describe("reading installedParts", () => {
  test("a visitor can list the public records", () =>
    assertSucceeds(listPublicRecords(roles.stranger, vehicleId)));

  test("a visitor cannot list the records of a private garage", async () => {
    await assertFails(
      listPublicRecords(roles.stranger, await seedLog(await makeActor({ garage_public: false }))),
    );
  });

  test.each(OTHER_ROLES)("%s cannot list all records", (role) =>
    assertFails(getDocs(collection(roles[role].db, paths.records(vehicleId)))),
  );

  describe.each([
    { state: "planned" },
    { state: "ordered" },
    { status: "pending" },
    { status: "rejected" },
  ] as const)("a record with %j", (fields) => {
    test.each(OTHER_ROLES)("cannot be read by %s", async (role) => {
      const record = buildRecord(fields);
      await seed({ [paths.record(vehicleId, record.id)]: record });
      await assertFails(getDoc(doc(roles[role].db, paths.record(vehicleId, record.id))));
    });
  });
});

describe("writing installedParts", () => {
  test.each(OTHER_ROLES)("%s cannot create a record", (role) => assertFails(writeRecord(roles[role])));

  test.each([
    ["a planned state", { state: "planned" }],
    [
      "a removal on the install date",
      { state: "removed", installed_on: "2024-05-04", removed_on: "2024-05-04" },
    ],
    ["earlier periods with unknown dates", { earlier_periods: ["/", "2023-01-01/", "/2024-01-01"] }],
    [
      "the most periods",
      { earlier_periods: Array(RECORD_LIMITS.earlier_periods).fill("2023-01-01/2023-01-01") },
    ],
    ["the largest quantity", { quantity: RECORD_LIMITS.quantity }],
    ["the longest notes", { notes: "x".repeat(RECORD_LIMITS.notes) }],
  ])("the owner can write %s", (_name, fields) => assertSucceeds(writeRecord(roles.owner, fields)));

  test.each([
    ["an unknown field", { cost_cents: 1 }],
    ["an unknown state", { state: "sold" }],
    ["a planned part with an install date", { state: "planned", installed_on: "2024-05-04" }],
    [
      "a removal before the installation",
      { state: "removed", installed_on: "2024-05-04", removed_on: "2024-05-03" },
    ],
    ["a malformed day", { installed_on: "05/04/2024" }],
    ["a malformed period", { earlier_periods: ["last winter"] }],
    ["too many periods", { earlier_periods: Array(RECORD_LIMITS.earlier_periods + 1).fill("/") }],
    ["a zero quantity", { quantity: 0 }],
    ["too large a quantity", { quantity: RECORD_LIMITS.quantity + 1 }],
    ["too long notes", { notes: "x".repeat(RECORD_LIMITS.notes + 1) }],
    ["a state_changed_at in the future", { state_changed_at: new Date("2999-01-01") }],
    ["a verified status without a catalog part", { status: "verified" }],
  ])("the owner cannot write %s", (_name, fields) => assertFails(writeRecord(roles.owner, fields)));

  test("a record can copy a verified part", async () => {
    await assertSucceeds(writeRecord(roles.owner, getPartFields(await seedPart())));
  });

  test("a record cannot rename its verified part", async () => {
    await assertFails(writeRecord(roles.owner, { ...getPartFields(await seedPart()), name: "Race Shocks" }));
  });

  test("a record cannot copy another user's pending part", async () => {
    const part = await seedPart({ status: "pending", submitted_by: roles.stranger.id });
    await assertFails(writeRecord(roles.owner, getPartFields(part)));
  });

  test("the owner cannot verify a pending record", async () => {
    const path = await writeRecord(
      roles.owner,
      getPartFields(await seedPart({ status: "pending", submitted_by: roles.owner.id })),
    );
    await assertFails(updateDoc(doc(roles.owner.db, path), { status: "verified" }));
  });

  test("a rejected record can become a one-off", async () => {
    const part = await seedPart({
      status: "rejected",
      submitted_by: roles.owner.id,
      reject_reason: "No source",
    });
    const path = await writeRecord(roles.owner, getPartFields(part));
    await assertSucceeds(updateDoc(doc(roles.owner.db, path), getOneOffFields(part)));
  });

  test.each([
    ["accepts", RECORD_LIMITS.photos, assertSucceeds],
    ["rejects", RECORD_LIMITS.photos + 1, assertFails],
  ])("a record %s %i photos", (_outcome, photoCount, assertOutcome) => {
    const photo_urls = range(photoCount).map(() => buildPhotoUrl(`${roles.owner.id}/vehicle/${vehicleId}`));
    return assertOutcome(writeRecord(roles.owner, { photo_urls }));
  });

  test("a receipt cannot be used as a public photo", () =>
    assertFails(
      writeRecord(roles.owner, { photo_urls: [buildPhotoUrl(`${roles.owner.id}/receipt/${vehicleId}`)] }),
    ));
});

describe.each(OTHER_ROLES)("in a public garage, %s", (role) => {
  test("cannot read a cost or its receipt", () => assertFails(getDoc(getSeededEntry(roles[role], "cost"))));

  test("cannot list costs", () => assertFails(getDocs(collection(roles[role].db, paths.costs(vehicleId)))));

  test("cannot list costs across vehicles", () =>
    assertFails(getDocs(collectionGroup(roles[role].db, "costs"))));

  test("cannot sum costs", () =>
    assertFails(
      getAggregateFromServer(collection(roles[role].db, paths.costs(vehicleId)), {
        cents: sum("cost_cents"),
      }),
    ));

  test("cannot read totals", () =>
    assertFails(getDoc(doc(roles[role].db, paths.totals(roles.owner.id, vehicleId)))));
});

describe("writing costs", () => {
  test.each([0, MAX_COST_CENTS])("accepts %i cents", (cost_cents) =>
    assertSucceeds(writeRecord(roles.owner, {}, { cost_cents })),
  );

  test.each([-1, 19.99, "450", MAX_COST_CENTS + 1])("rejects %j cents", (cost_cents) =>
    assertFails(writeRecord(roles.owner, {}, { cost_cents })),
  );

  test("rejects a state that differs from the record's", () =>
    assertFails(writeRecord(roles.owner, {}, { state: "planned" })));

  test.each([
    ["accepts", "receipt", assertSucceeds],
    ["rejects", "vehicle", assertFails],
  ])("%s a receipt in the %s directory", (_outcome, kind, assertOutcome) =>
    assertOutcome(
      writeRecord(roles.owner, {}, { receipt_url: buildPhotoUrl(`${roles.owner.id}/${kind}/${vehicleId}`) }),
    ),
  );
});

describe("milestones", () => {
  test("a visitor can list them", () =>
    assertSucceeds(getDocs(collection(roles.stranger.db, paths.milestones(vehicleId)))));

  test.each(OTHER_ROLES)("%s cannot create one", (role) => assertFails(writeMilestone(roles[role])));

  describe.each([
    ["title", "x".repeat(MILESTONE_LIMITS.title), "x".repeat(MILESTONE_LIMITS.title + 1)],
    ["note", "x".repeat(MILESTONE_LIMITS.note), "x".repeat(MILESTONE_LIMITS.note + 1)],
    ["odometer", MILESTONE_LIMITS.odometer, MILESTONE_LIMITS.odometer + 1],
    ["power_hp", MILESTONE_LIMITS.output, MILESTONE_LIMITS.output + 1],
    ["torque_lbft", MILESTONE_LIMITS.output, MILESTONE_LIMITS.output + 1],
    ["time_ms", MILESTONE_LIMITS.time_ms, MILESTONE_LIMITS.time_ms + 1],
    ["type", "track", "crash"],
    ["happened_on", "2024-12-31", "2024-13-01"],
  ])("%s", (field, validValue, invalidValue) => {
    test("accepts a valid value", () => assertSucceeds(writeMilestone(roles.owner, { [field]: validValue })));

    test("rejects an invalid value", () =>
      assertFails(writeMilestone(roles.owner, { [field]: invalidValue })));
  });
});

describe("totals", () => {
  test("the owner can list them", () =>
    assertSucceeds(getDocs(collection(roles.owner.db, paths.garageTotals(roles.owner.id)))));

  test.each(["owner", ...OTHER_ROLES] as const)("%s cannot write them", (role) =>
    assertFails(setDoc(doc(roles[role].db, paths.totals(roles.owner.id, vehicleId)), { spent_cents: 0 })),
  );
});
