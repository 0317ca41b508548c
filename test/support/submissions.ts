import { randomUUID } from "node:crypto";
import type { PartRecord } from "@domain/build-log/record";
import type { Submission } from "@domain/catalog/calls";
import type { PartDetails, SubmittedPart } from "@domain/catalog/part";
import type { Review, ReviewDecision } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import { submitPart } from "@functions/catalog/submitPart";
import { readDoc } from "./admin";
import { makeMember } from "./members";
import { buildPartDetails } from "./parts";
import { makeVehicle } from "./vehicles";

export function buildSubmission(vehicle: { id: string }, details: Partial<PartDetails> = {}): Submission {
  return {
    vehicle_id: vehicle.id,
    record_id: randomUUID(),
    details: buildPartDetails(details),
    install: { state: "installed", installed_on: "2024-05-04", cost_cents: 45_000, notes: "Fits well" },
    dismissed_part_ids: [],
  };
}

export function readSubmittedRecord({ vehicle_id, record_id }: Submission) {
  return readDoc<PartRecord>(paths.record(vehicle_id, record_id));
}

export async function storeSubmission(owner: { id: string; handle: string }, submission: Submission) {
  const result = await submitPart(owner, submission);
  if ("duplicates" in result) throw new Error("The submission has an undismissed duplicate.");
  return (await readDoc<SubmittedPart>(paths.part(result.part_id))) as SubmittedPart;
}

/** Creates a member with a public vehicle, and submits a custom part for it. */
export async function createPendingPart(details: Partial<PartDetails> = {}, dismissedPartIds: string[] = []) {
  const owner = await makeMember();
  const vehicle = await makeVehicle(owner);
  const submission = { ...buildSubmission(vehicle, details), dismissed_part_ids: dismissedPartIds };
  return { owner, vehicle, submission, part: await storeSubmission(owner, submission) };
}

export type PendingPartFixture = Awaited<ReturnType<typeof createPendingPart>>;

export function buildReview(part: SubmittedPart, decision: ReviewDecision = { action: "approve" }): Review {
  return { part_id: part.id, submitted_at: part.submitted_at, decision };
}
