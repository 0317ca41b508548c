import { findDuplicatePartsCall, SUBMISSION_LIMIT, submitPartCall } from "@domain/catalog/calls";
import type { PartDetails } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { deleteUnusedSubmission } from "@functions/catalog/deleteUnusedSubmission";
import { deleteVehicle } from "@functions/vehicles/deleteVehicle";
import { readVehicle } from "@functions/vehicles/readVehicle";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { docAt, media, readDoc } from "../support/admin";
import { createRecord } from "../support/buildLog";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { makeMember, type Member } from "../support/members";
import { buildPartDetails, makePart } from "../support/parts";
import {
  buildSubmission,
  createPendingPart,
  readSubmittedRecord,
  storeSubmission,
  type PendingPartFixture,
} from "../support/submissions";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let client: Client;
let vehicle: { id: string };

async function findDuplicates(details: Partial<PartDetails>) {
  return (await client.call(findDuplicatePartsCall, { ...buildPartDetails(details), excluded_part_id: null }))
    .duplicates;
}

beforeAll(async () => {
  owner = await makeMember();
  [client, vehicle] = await Promise.all([clientOf(owner), makeVehicle(owner)]);
});

describe("submitPart", () => {
  test("stores a pending part with its record and cost", async () => {
    const submission = buildSubmission(vehicle);
    const { part_id } = await client.call(submitPartCall, submission);
    expect(await readDoc(paths.part(part_id))).toMatchObject({
      ...submission.details,
      status: "pending",
      submitted_by: owner.id,
    });
    expect(await readSubmittedRecord(submission)).toMatchObject({
      part_id,
      status: "pending",
      installed_on: "2024-05-04",
    });
    expect(await readDoc(paths.cost(vehicle.id, submission.record_id))).toMatchObject({ cost_cents: 45_000 });
  });

  test("returns the same part on a retry", async () => {
    const submission = buildSubmission(vehicle);
    const firstResult = await client.call(submitPartCall, submission);
    expect(await client.call(submitPartCall, submission)).toEqual(firstResult);
  });

  test("keeps the notes of a submitted one-off", async () => {
    const record = await createRecord(vehicle, { notes: "Welded at home" });
    const submission = { ...buildSubmission(vehicle), record_id: record.id, install: null };
    await client.call(submitPartCall, submission);
    expect(await readSubmittedRecord(submission)).toMatchObject({
      status: "pending",
      notes: "Welded at home",
    });
  });

  test("stores nothing while a duplicate is not dismissed", async () => {
    const { id, brand } = await makePart();
    const submission = buildSubmission(vehicle, { brand });
    expect(await client.call(submitPartCall, submission)).toMatchObject({ duplicates: [{ part: { id } }] });
    expect(await readSubmittedRecord(submission)).toBeNull();
  });

  test("stores the part once its duplicate is dismissed", async () => {
    const { id, brand } = await makePart();
    const submission = { ...buildSubmission(vehicle, { brand }), dismissed_part_ids: [id] };
    expect(await client.call(submitPartCall, submission)).toHaveProperty("part_id");
  });

  test("rejects a URL that is not http(s)", async () => {
    await expect(
      client.call(submitPartCall, buildSubmission(vehicle, { url: "ftp://example.com" })),
    ).rejects.toThrow("http://");
  });

  test("rejects another member's vehicle", async () => {
    const otherVehicle = await makeVehicle(await makeMember());
    await expect(client.call(submitPartCall, buildSubmission(otherVehicle))).rejects.toThrow(
      "your own vehicles",
    );
  });

  test("rejects a correction of a deleted record", async () => {
    await expect(client.call(submitPartCall, { ...buildSubmission(vehicle), install: null })).rejects.toThrow(
      "no longer",
    );
  });

  test("rejects the submission after the daily limit", async () => {
    const member = await makeMember();
    const memberVehicle = await makeVehicle(member);
    await docAt(paths.rateLimit(member.id, "partSubmissions")).set({
      used: SUBMISSION_LIMIT.calls - 1,
      renews_at: new Date(Date.now() + 3_600_000),
    });
    await storeSubmission(member, buildSubmission(memberVehicle));
    await expect(storeSubmission(member, buildSubmission(memberVehicle))).rejects.toThrow("20 per day");
  });
});

test.each([submitPartCall, findDuplicatePartsCall])("$name rejects a signed-out caller", async (contract) => {
  await expect(signedOutClient().call(contract, {})).rejects.toThrow("Sign in");
});

describe("findDuplicateParts", () => {
  test.each([
    [{ name: "Other", part_number: "ab 100" }, [{ matchedField: "part_number" }]],
    [{ name: "STREET  coilovers" }, [{ matchedField: "name" }]],
    [{ name: "Other", part_number: "AB-101" }, []],
    [{ brand: "Another Brand", part_number: "AB-100" }, []],
  ])("given %j, returns %j", async (details, expected) => {
    const { brand } = await makePart({ name: "Street Coilovers", part_number: "AB-100" });
    expect(await findDuplicates({ brand, ...details })).toMatchObject(expected);
  });

  test("returns the caller's own pending part", async () => {
    const { id, brand } = await storeSubmission(owner, buildSubmission(vehicle));
    expect(await findDuplicates({ brand })).toMatchObject([{ part: { id } }]);
  });
});

describe("another member's pending part", () => {
  let pending: PendingPartFixture;

  beforeAll(async () => {
    pending = await createPendingPart();
    // The owner's totals include pending parts, which shows that the recount trigger has run.
    await vi.waitUntil(() => readDoc(paths.totals(pending.owner.id, pending.vehicle.id)), {
      timeout: 50_000,
      interval: 200,
    });
  });

  test("is not suggested as a duplicate", async () => {
    expect(await findDuplicates(pending.submission.details)).toEqual([]);
  });

  test("does not affect an identical submission", async () => {
    const part = await storeSubmission(owner, buildSubmission(vehicle, pending.submission.details));
    expect(part.id).not.toBe(pending.part.id);
  });

  test("adds no brand", async () => {
    expect(await readDoc(paths.brand(pending.part.brand_id))).toBeNull();
  });

  test("adds no word to the vocabulary", async () => {
    expect(JSON.stringify(await readDoc(paths.vocabulary))).not.toContain(pending.part.brand_id);
  });

  test("is absent from its vehicle's public fields", async () => {
    expect(await readVehicle(pending.vehicle.id)).toMatchObject({
      part_count: 0,
      part_ids: [],
      activity: null,
      activity_at: pending.vehicle.activity_at,
    });
  });
});

describe("an unverified part", () => {
  test("is deleted with its last record", async () => {
    const { part, submission } = await createPendingPart();
    await docAt(paths.record(submission.vehicle_id, submission.record_id)).delete();
    await expect.poll(() => readDoc(paths.part(part.id))).toBeNull();
  });

  test("is deleted with the vehicle that holds its last record", async () => {
    const fixture = await createPendingPart();
    await deleteVehicle(media, fixture.owner.id, fixture.vehicle.id);
    await expect.poll(() => readDoc(paths.part(fixture.part.id))).toBeNull();
  });

  test("is kept while a record uses it", async () => {
    const { part } = await createPendingPart();
    await deleteUnusedSubmission(part.id);
    expect(await readDoc(paths.part(part.id))).not.toBeNull();
  });
});

test("a verified part is kept without any record", async () => {
  const part = await makePart();
  await deleteUnusedSubmission(part.id);
  expect(await readDoc(paths.part(part.id))).not.toBeNull();
});
