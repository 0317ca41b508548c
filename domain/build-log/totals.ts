import type { Instant } from "../store/documents";

/** A vehicle's figures as only its owner may know them. The server keeps them. */
export interface BuildTotals {
  /** The vehicle's id. */
  id: string;
  /** Installed records, pending and rejected parts included. */
  part_count: number;
  /** Ordered, installed and removed records. */
  spent_cents: number;
  /** Moves with every change to the log, so that a device knows when its offline copy is out of date. */
  changed_at: Instant;
}
