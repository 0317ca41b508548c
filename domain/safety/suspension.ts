import type { Instant } from "../store/documents";
import type { Violation } from "./violations";

/** Exists while the profile's `suspended` flag is set. Only the user and moderators can read it. */
export interface Suspension {
  /** The suspended user's uid. */
  id: string;
  handle: string;
  violation: Violation;
  suspended_at: Instant;
}
