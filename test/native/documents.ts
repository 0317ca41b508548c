import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { buildCost, buildMilestone, buildRecord } from "../support/buildLogFixtures";

/** The id of every sample document, and the uid and handle of the moderator who owns them. */
export const SAMPLE_ID = "sample";
export const SAMPLE_DAY = "2024-05-04";
export const VISITOR_ID = "visitor";
export const SUSPENDED_ID = "suspended";

const id = SAMPLE_ID;
const created_at = Date.now();
const starts_at = created_at + 86_400_000;
const ends_at = starts_at + 3_600_000;

function buildProfile(uid: string): Profile {
  return {
    id: uid,
    handle: uid,
    handle_key: uid,
    avatar_url: null,
    bio: null,
    garage_public: true,
    is_moderator: uid === SAMPLE_ID,
    suspended: false,
    created_at,
  };
}

const photoUrl = `https://photos.example.com/${id}/vehicle/${id}/${id}`;
const part = {
  brand: "Bilstein",
  name: "B16 Coilovers",
  category: "suspension",
  part_number: null,
  status: "verified",
} as const;
const record = buildRecord({ ...part, id, vehicle_id: id, part_id: id, installed_on: SAMPLE_DAY });

const event = {
  id,
  host_id: id,
  host_handle: id,
  host_avatar_url: null,
  title: "Cold Start Coffee",
  type: "meet",
  starts_at,
  ends_at,
  timezone: "America/Los_Angeles",
  place_name: "Mill Valley",
  place_state: "CA",
  spot_name: "Depot Plaza",
  lat: 37.9058,
  lng: -122.5476,
  description: null,
  capacity: 20,
  require_plate: true,
  is_public: true,
  status: "scheduled",
  attendee_count: 1,
  revision: 0,
  created_at,
};

/** The database of the native tests, by path. A route whose document is absent renders its not-found state. */
export const DOCUMENTS: Record<string, object> = {
  [paths.profile(id)]: buildProfile(id),
  [paths.profile(VISITOR_ID)]: buildProfile(VISITOR_ID),
  [paths.profile(SUSPENDED_ID)]: { ...buildProfile(SUSPENDED_ID), suspended: true },
  [paths.suspension(SUSPENDED_ID)]: {
    id: SUSPENDED_ID,
    handle: SUSPENDED_ID,
    violation: "spam",
    suspended_at: 0,
  },
  [paths.vehicle(id)]: {
    id,
    owner_id: id,
    owner_handle: id,
    is_public: true,
    year: 1998,
    make: "Toyota",
    model: "Supra",
    trim: null,
    nickname: "Foghorn",
    description: null,
    photo_urls: [photoUrl],
    odometer_unit: "mi",
    previously_owned: false,
    created_at,
    updated_at: created_at,
  },
  [paths.totals(id, id)]: {
    id,
    part_count: 1,
    spent_cents: 45_000,
    revision: 1,
    changed_at: created_at,
    recent_changes: [],
  },
  [paths.record(id, id)]: record,
  [paths.cost(id, id)]: buildCost(record, { cost_cents: 45_000 }),
  [paths.milestone(id, id)]: buildMilestone({ id, vehicle_id: id, happened_on: SAMPLE_DAY }),
  [paths.part(id)]: {
    ...part,
    id,
    brand_id: "bilstein",
    url: null,
    submitted_by: null,
    reject_reason: null,
    keys: {},
  },
  [paths.event(id)]: event,
  [paths.notification(id)]: {
    id,
    user_id: id,
    kind: "follow",
    cause: id,
    target_type: "vehicle",
    target_id: id,
    subject: "Foghorn",
    detail: null,
    actor_id: VISITOR_ID,
    actor_handle: VISITOR_ID,
    actor_avatar_url: null,
    read: false,
    created_at,
  },
};
