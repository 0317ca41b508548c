import type { Profile, ProfileSummary } from "@domain/accounts/profile";
import type { EventEdit, EventInput } from "@domain/events/calls";
import { getEventPhase, isClosed, type CarEvent, type EventFields } from "@domain/events/event";
import { findViolation, hasPlaceChanged, hasTimeChanged, PHASE_MESSAGES } from "@domain/events/eventRules";
import { PLATE_RETENTION_DAYS } from "@domain/events/plate";
import { paths } from "@domain/store/paths";
import { DAY_MS } from "@domain/values/durations";
import { HttpsError } from "firebase-functions/https";
import { geohashForLocation } from "geofire-common";
import { docAt, readDoc, transact } from "../shared/firestore";
import { assertHost, requireEvent, toEventDocument } from "./eventStore";

const PLATE_RETENTION_MS = PLATE_RETENTION_DAYS * DAY_MS;

function getDerivedFields(fields: EventFields): Pick<CarEvent, "geohash" | "plates_expire_at"> {
  return {
    geohash: geohashForLocation([fields.lat, fields.lng]),
    plates_expire_at: fields.require_plate ? fields.ends_at + PLATE_RETENTION_MS : null,
  };
}

function assertValid(fields: EventFields, existing: CarEvent | null): void {
  const violation = findViolation(fields, existing, Date.now());
  if (violation) throw new HttpsError("invalid-argument", violation.message);
}

/** Builds a new event without validating `input`. */
export function buildEvent(host: ProfileSummary, input: EventInput): CarEvent {
  return {
    ...input,
    ...getDerivedFields(input),
    host_id: host.id,
    host_handle: host.handle,
    host_avatar_url: host.avatar_url,
    status: "scheduled",
    attendee_count: 0,
    revision: 0,
    created_at: Date.now(),
  };
}

/** Returns `existing` with `edit` applied, or throws if `uid` may not make that change. */
function applyEdit(existing: CarEvent, uid: string, edit: EventEdit): CarEvent {
  assertHost(existing, uid);
  const phase = getEventPhase(existing, Date.now());
  if (isClosed(phase)) throw new HttpsError("failed-precondition", PHASE_MESSAGES[phase]);
  const edited = { ...existing, ...edit };
  assertValid(edited, existing);

  const isRevised = hasTimeChanged(existing, edited) || hasPlaceChanged(existing, edited);
  const revision = isRevised ? existing.revision + 1 : existing.revision;
  return { ...edited, ...getDerivedFields(edited), revision };
}

/** Idempotent: a retry with the same `input.id` updates the event that the first call created. */
export function createEvent(host: ProfileSummary, input: EventInput): Promise<CarEvent> {
  return transact(async (transaction) => {
    const existing = await readDoc<CarEvent>(paths.event(input.id), transaction);
    if (!existing) assertValid(input, null);
    const event = existing ? applyEdit(existing, host.id, input) : buildEvent(host, input);
    transaction.set(docAt(paths.event(event.id)), toEventDocument(event));
    return event;
  });
}

export function updateEvent(host: Pick<Profile, "id">, edit: EventEdit): Promise<CarEvent> {
  return transact(async (transaction) => {
    const event = applyEdit(await requireEvent(edit.id, transaction), host.id, edit);
    transaction.set(docAt(paths.event(event.id)), toEventDocument(event));
    return event;
  });
}
