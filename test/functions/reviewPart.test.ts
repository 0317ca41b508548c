import { getPartFields } from "@domain/build-log/createRecord";
import { reviewPartCall, type ReviewDecision } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import { readParts } from "@functions/catalog/readParts";
import { reviewPart } from "@functions/moderation/reviewPart";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { createRecord } from "../support/buildLog";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { readNotifications } from "../support/community";
import { makeMember, type Member } from "../support/members";
import { makePart } from "../support/parts";
import {
  buildReview,
  createPendingPart,
  readSubmittedRecord,
  storeSubmission,
  type PendingPartFixture,
} from "../support/submissions";
import { makeVehicle } from "../support/vehicles";

const REJECTION = { action: "reject", reason: "Too vague" } as const;

let moderator: Member;
let client: Client;
let pending: PendingPartFixture;

const sendReview = (decision?: ReviewDecision) =>
  client.call(reviewPartCall, buildReview(pending.part, decision));

function submitCorrection(name: string) {
  const { owner, submission } = pending;
  return storeSubmission(owner, { ...submission, install: null, details: { ...submission.details, name } });
}

beforeAll(async () => {
  moderator = await makeMember({ moderator: true });
  client = await clientOf(moderator);
});

beforeEach(async () => {
  pending = await createPendingPart();
});

describe("approval", () => {
  test("publishes the part without its submitter", async () => {
    await sendReview();
    const parts = await readParts({ keys: [pending.part.brand_id] }, 5);
    expect(parts).toMatchObject([{ id: pending.part.id, submitted_by: null }]);
    expect(JSON.stringify(parts)).not.toContain(pending.owner.handle);
  });

  test("adds the brand", async () => {
    await sendReview();
    expect(await readDoc(paths.brand(pending.part.brand_id))).toMatchObject({ name: pending.part.brand });
  });

  test("adds the part's words to the vocabulary", async () => {
    await sendReview();
    expect(await readDoc(paths.vocabulary)).toEqual({
      words: expect.stringContaining(pending.part.brand_id),
    });
  });

  test("with edits updates the records on every vehicle", async () => {
    const secondRecord = await createRecord(await makeVehicle(pending.owner), getPartFields(pending.part));
    await sendReview({
      action: "approve",
      details: { ...pending.submission.details, name: "Radiator", category: "engine" },
    });
    const expected = { status: "verified", name: "Radiator", category: "engine", category_order: 0 };
    expect(await readSubmittedRecord(pending.submission)).toMatchObject(expected);
    expect(await readDoc(paths.record(secondRecord.vehicle_id, secondRecord.id))).toMatchObject(expected);
  });

  test("with edits replaces the search keys", async () => {
    await sendReview({ action: "approve", details: { ...pending.submission.details, name: "Radiator" } });
    const { keys } = await readDoc(paths.part(pending.part.id));
    expect(keys).toHaveProperty("radiator");
    expect(keys).not.toHaveProperty("coilover");
  });

  test("is refused if the catalog already has the identity", async () => {
    await makePart(pending.submission.details);
    await expect(sendReview()).rejects.toThrow("Merge it");
  });

  test("claims the identity, so that a later import updates the same part", async () => {
    await sendReview();
    expect((await makePart(pending.submission.details)).id).toBe(pending.part.id);
  });
});

describe("rejection", () => {
  test("keeps the record and stores the reason on it", async () => {
    await sendReview(REJECTION);
    expect(await readSubmittedRecord(pending.submission)).toMatchObject({
      status: "rejected",
      reject_reason: "Too vague",
    });
  });

  test("requires a reason", async () => {
    await expect(sendReview({ action: "reject", reason: " " })).rejects.toThrow("Say why");
  });

  test("is cleared by a correction", async () => {
    await sendReview(REJECTION);
    await submitCorrection("Track Coilovers");
    expect(await readSubmittedRecord(pending.submission)).toMatchObject({
      part_id: pending.part.id,
      name: "Track Coilovers",
      status: "pending",
      reject_reason: null,
    });
  });
});

describe("a merge", () => {
  test("moves the record to the target and deletes the submission", async () => {
    const target = await makePart();
    await sendReview({ action: "merge", target_id: target.id });
    expect(await readSubmittedRecord(pending.submission)).toMatchObject({
      ...getPartFields(target),
      notes: "Fits well",
    });
    expect(await readDoc(paths.part(pending.part.id))).toBeNull();
  });

  test("into an unverified part is refused", async () => {
    const { part } = await createPendingPart();
    await expect(sendReview({ action: "merge", target_id: part.id })).rejects.toThrow("verified");
  });
});

describe("the submitter is notified once", () => {
  test("of an approval", async () => {
    await sendReview();
    expect(await readNotifications(pending.owner)).toMatchObject([
      { kind: "part_approved", target_id: pending.part.id, actor_id: null },
    ]);
  });

  test("of a merge", async () => {
    const target = await makePart();
    await sendReview({ action: "merge", target_id: target.id });
    expect(await readNotifications(pending.owner)).toMatchObject([
      { kind: "part_merged", target_id: target.id },
    ]);
  });

  test("of each rejection", async () => {
    await sendReview(REJECTION);
    await client.call(reviewPartCall, buildReview(await submitCorrection("Coilovers"), REJECTION));
    const expected = { kind: "part_rejected", target_id: pending.vehicle.id, detail: "Too vague" };
    expect(await readNotifications(pending.owner)).toMatchObject([expected, expected]);
  });

  test("if the callable stops after its transaction", async () => {
    const { id } = pending.part;
    await docAt(paths.reviewOutbox(id)).set({
      user_id: pending.owner.id,
      kind: "part_approved",
      cause: id,
      target_type: "part",
      target_id: id,
      subject: "Coilovers",
      detail: null,
      actor: null,
    });
    await expect.poll(() => readNotifications(pending.owner)).toHaveLength(1);
  });
});

test("of two concurrent reviews, one commits and the other is told", async () => {
  const secondModerator = await makeMember({ moderator: true });
  const results = await Promise.allSettled([
    reviewPart({}, moderator, buildReview(pending.part)),
    reviewPart({}, secondModerator, buildReview(pending.part, REJECTION)),
  ]);
  const errors = results.flatMap((result) => (result.status === "rejected" ? result.reason.message : []));
  expect(errors).toEqual(["This part has already been reviewed or withdrawn."]);
  expect(await readNotifications(pending.owner)).toHaveLength(1);
});

test("a review of an outdated version is refused", async () => {
  await submitCorrection("Something Else");
  await expect(sendReview()).rejects.toThrow("has changed");
});

test("the submitter cannot review", async () => {
  const ownerClient = await clientOf(pending.owner);
  await expect(ownerClient.call(reviewPartCall, buildReview(pending.part))).rejects.toThrow(
    "Only moderators",
  );
});

test("a signed-out caller cannot review", async () => {
  await expect(signedOutClient().call(reviewPartCall, buildReview(pending.part))).rejects.toThrow("Sign in");
});
