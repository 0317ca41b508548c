/**
 * One side of a block, at `paths.block(uid, id)`. The server stores both sides while either user blocks the
 * other, so one lookup checks both directions.
 */
export interface Block {
  /** The other user's uid. */
  id: string;
  /** The other user's handle. */
  handle: string;
  /** False if only the other user has blocked. */
  is_blocker: boolean;
}
