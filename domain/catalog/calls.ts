import { z } from "zod";
import { installDetailsSchema } from "../build-log/install";
import type { Call, RateLimit } from "../store/calls";
import { idSchema } from "../store/documents";
import { duplicateQuerySchema, type Duplicate } from "./duplicates";
import { partDetailsSchema } from "./part";

/** Counts new submissions and corrections, but not a call that only returns duplicates. */
export const SUBMISSION_LIMIT: RateLimit = { calls: 20, per: "day" };

const duplicateCheckSchema = duplicateQuerySchema.extend({
  /** The submission being corrected, which is not a duplicate of itself. */
  excluded_part_id: idSchema.nullable(),
});
export type DuplicateCheck = z.output<typeof duplicateCheckSchema>;

export const findDuplicatePartsCall: Call<DuplicateCheck, { duplicates: Duplicate[] }> = {
  name: "findDuplicateParts",
  input: duplicateCheckSchema,
  limit: { calls: 60, per: "minute" },
};

const submissionSchema = z.object({
  vehicle_id: idSchema,
  record_id: idSchema,
  details: partDetailsSchema,
  /** Null to submit an existing one-off, pending or rejected record, which keeps its date, cost and notes. */
  install: installDetailsSchema.nullable(),
  /** The duplicates that the user has seen and declined. */
  dismissed_part_ids: z.array(idSchema).max(100),
});
export type Submission = z.output<typeof submissionSchema>;

/** Nothing is stored when the result lists `duplicates`. */
export type SubmissionResult = { part_id: string } | { duplicates: Duplicate[] };

export const submitPartCall: Call<Submission, SubmissionResult> = {
  name: "submitPart",
  input: submissionSchema,
  limit: { calls: 30, per: "minute" },
};
