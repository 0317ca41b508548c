import type { Profile } from "@domain/accounts/profile";
import { createRecordDocuments, getPartFields } from "@domain/build-log/createRecord";
import type { PartRecord } from "@domain/build-log/record";
import { buildBrandId, type Brand } from "@domain/catalog/brand";
import { SUBMISSION_LIMIT, type Submission, type SubmissionResult } from "@domain/catalog/calls";
import type { SubmittedPart } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { compact } from "es-toolkit";
import { FieldValue, Timestamp, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";
import { enforceRateLimit } from "../shared/rateLimit";
import { readVehicle } from "../vehicles/readVehicle";
import { buildVerifiedPart, generateSubmittedPartId } from "./documents";
import { findDuplicateParts } from "./findDuplicateParts";
import { linkRecordsToPart, readPartRecords } from "./partRecords";

type Submitter = Pick<Profile, "id" | "handle">;

/** Returns the record that `submission` targets, or null for a new one. Throws if it cannot be submitted. */
async function readTargetRecord(
  submitter: Submitter,
  submission: Submission,
  transaction?: Transaction,
): Promise<PartRecord | null> {
  const vehicle = await readVehicle(submission.vehicle_id, transaction);
  if (vehicle?.owner_id !== submitter.id) {
    throw new HttpsError("permission-denied", "You can add parts only to your own vehicles.");
  }
  const record = await readDoc<PartRecord>(paths.record(vehicle.id, submission.record_id), transaction);
  if (!record && !submission.install)
    throw new HttpsError("not-found", "That part is no longer in this build.");
  if (record?.status === "verified")
    throw new HttpsError("failed-precondition", "That part is already verified.");
  return record;
}

/** A record that already has a submitted part keeps that part's id, so a retry or a correction adds no second part. */
async function storeSubmission(
  transaction: Transaction,
  submitter: Submitter,
  submission: Submission,
): Promise<string> {
  const { vehicle_id, record_id, details, install } = submission;
  const record = await readTargetRecord(submitter, submission, transaction);
  const brand = await readDoc<Brand>(paths.brand(buildBrandId(details.brand)), transaction);
  const linkedRecords = record?.part_id
    ? await readPartRecords(transaction, record.part_id)
    : compact([record]);

  const partId = record?.part_id ?? generateSubmittedPartId(details);
  const part: SubmittedPart = {
    ...buildVerifiedPart(partId, { ...details, brand: brand?.name ?? details.brand }).part,
    status: "pending",
    submitted_by: submitter.id,
    submitter_handle: submitter.handle,
    submitted_at: Date.now(),
  };
  transaction.set(docAt(paths.part(partId)), {
    ...part,
    submitted_at: Timestamp.fromMillis(part.submitted_at),
  });
  linkRecordsToPart(transaction, linkedRecords, part);
  if (install) {
    const documents = createRecordDocuments(
      { id: record_id, vehicle_id },
      getPartFields(part),
      install,
      FieldValue.serverTimestamp(),
    );
    transaction.set(docAt(paths.record(vehicle_id, record_id)), documents.record);
    transaction.set(docAt(paths.cost(vehicle_id, record_id)), documents.cost);
  }
  return partId;
}

/** Creates or corrects a pending part and its record in one transaction, unless there is an undismissed duplicate. */
export async function submitPart(submitter: Submitter, submission: Submission): Promise<SubmissionResult> {
  const record = await readTargetRecord(submitter, submission);
  const { duplicates } = await findDuplicateParts(submitter, {
    ...submission.details,
    excluded_part_id: record?.part_id ?? null,
  });
  if (duplicates.some(({ part }) => !submission.dismissed_part_ids.includes(part.id))) return { duplicates };

  await enforceRateLimit(paths.rateLimit(submitter.id, "partSubmissions"), SUBMISSION_LIMIT);
  return { part_id: await transact((transaction) => storeSubmission(transaction, submitter, submission)) };
}
