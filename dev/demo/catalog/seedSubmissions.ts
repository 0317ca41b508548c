import type { Profile } from "@domain/accounts/profile";
import type { Submission } from "@domain/catalog/calls";
import { paths } from "@domain/store/paths";
import { dayOf } from "@domain/values/days";
import { submitPart } from "@functions/catalog/submitPart";
import { reviewPart } from "@functions/moderation/reviewPart";
import { docAt } from "@functions/shared/firestore";
import { readVehicle } from "@functions/vehicles/readVehicle";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "../Demo";
import type { BuilderId } from "../builders";
import { SUBMISSIONS, type DemoSubmission } from "./submissions";

const MODERATOR_ID: BuilderId = "sam";

async function submitDespiteDuplicates(
  submitter: Pick<Profile, "id" | "handle">,
  submission: Submission,
): Promise<string> {
  const result = await submitPart(submitter, submission);
  if ("part_id" in result) return result.part_id;
  const dismissed_part_ids = result.duplicates.map(({ part }) => part.id);
  return submitDespiteDuplicates(submitter, { ...submission, dismissed_part_ids });
}

async function seedSubmission(demo: Demo, submission: DemoSubmission, recordId: string): Promise<void> {
  const { vehicleId, part, costCents, daysAgo, decision } = submission;
  const vehicle = await readVehicle(vehicleId);
  if (!vehicle) throw new Error(`The demo has no vehicle "${vehicleId}".`);

  const submitter = { id: vehicle.owner_id, handle: vehicle.owner_handle };
  const submittedAt = demo.daysAgo(daysAgo);
  const details = { part_number: null, url: null, ...part };
  const partId = await submitDespiteDuplicates(submitter, {
    vehicle_id: vehicleId,
    record_id: recordId,
    details,
    install: {
      state: "installed",
      installed_on: dayOf(new Date(submittedAt)),
      cost_cents: costCents,
      notes: null,
    },
    dismissed_part_ids: [],
  });

  const timestamp = Timestamp.fromMillis(submittedAt);
  await docAt(paths.part(partId)).update({ submitted_at: timestamp });
  await docAt(paths.record(vehicleId, recordId)).update({
    created_at: timestamp,
    state_changed_at: timestamp,
  });
  if (decision)
    await reviewPart({}, { id: MODERATOR_ID }, { part_id: partId, submitted_at: submittedAt, decision });
}

/** Must run before the build log step, which recounts the vehicles. */
export async function seedSubmissions(demo: Demo): Promise<void> {
  for (const [index, submission] of SUBMISSIONS.entries())
    await seedSubmission(demo, submission, `submission-${index}`);
}
