import type { Instant } from "../store/documents";

export interface Follow {
  follower_id: string;
  vehicle_id: string;
  created_at: Instant;
  /** The server's copy of the vehicle's `activity_at`: the sort key of the followed feed. */
  activity_at: Instant;
}
