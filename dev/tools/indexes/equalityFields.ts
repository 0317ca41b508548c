import type { EqualityFields } from "./indexConfig";

/**
 * The emulator reports an equality filter and an ascending sort identically. A query that uses only the fields
 * listed here is treated as equality-only and needs no composite index. Never list a field that a query sorts
 * by last, aggregates or filters by range.
 */
export const EQUALITY_FIELDS: EqualityFields = {
  attendances: ["event_id", "search_keys", "user_id"],
  comments: ["author_id", "vehicle_id"],
  events: ["host_id", "status"],
  follows: ["follower_id", "vehicle_id"],
  installedParts: ["part_id", "state", "status"],
  notifications: ["actor_id", "cause", "kind", "read", "target_id", "user_id"],
  parts: ["brand_id", "category", "id", "keys", "name_key", "number_key", "status", "submitted_by"],
  vehicles: ["id", "is_public", "owner_id", "part_ids", "search_keys"],
};
