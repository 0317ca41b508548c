import { takeRight, uniqBy } from "es-toolkit";
import type { Instant } from "../store/documents";

/** How many changes a device can miss and still catch up without reading the whole log. */
export const RECENT_CHANGES = 20;

/** Names a milestone, or a record with its cost. */
export interface EntryKey {
  kind: "record" | "milestone";
  id: string;
}

/** A vehicle's figures as only its owner may know them. The server keeps them. */
export interface BuildTotals {
  /** The vehicle's id. */
  id: string;
  /** Installed records, pending and rejected parts included. */
  part_count: number;
  /** Ordered, installed and removed records. */
  spent_cents: number;
  /** Both move with every change to the log, so that a device knows when its offline copy is out of date. */
  revision: number;
  changed_at: Instant;
  /** The entry behind each of the latest revisions, oldest first. Bulk work empties it. */
  recent: EntryKey[];
  /** Changes before this time are counted by bulk work, and need no recount of their own. */
  covered_until: Instant;
}

/** The entries that changed after a revision, or null when that is no longer known. An empty log has no totals. */
export function changesSince(
  totals: Pick<BuildTotals, "revision" | "recent"> | null,
  held: number,
): EntryKey[] | null {
  const { revision, recent } = totals ?? { revision: 0, recent: [] };
  const missed = revision - held;
  if (missed < 0 || missed > recent.length) return null;
  return uniqBy(takeRight(recent, missed), ({ kind, id }) => `${kind}/${id}`);
}
