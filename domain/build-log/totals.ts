import { takeRight, uniqBy } from "es-toolkit";
import type { Instant } from "../store/documents";

/** A client that is more revisions behind than this reloads the whole log. */
export const MAX_RECENT_CHANGES = 20;

/** Identifies a milestone, or a record together with its cost. */
export interface EntryKey {
  kind: "record" | "milestone";
  id: string;
}

export interface EntryChange extends EntryKey {
  committed_at: Instant;
}

/** The owner-only figures of one vehicle, written by the server. Absent until the first entry is logged. */
export interface BuildTotals {
  /** The vehicle id. */
  id: string;
  /** Installed records, including pending and rejected parts. */
  part_count: number;
  /** The sum over ordered, installed and removed records. */
  spent_cents: number;
  /** Incremented by every change to the log. */
  revision: number;
  changed_at: Instant;
  /** The change behind each of the latest revisions, oldest first. A full recount empties it. */
  recent_changes: EntryChange[];
}

/** Returns the entries changed after `cachedRevision`, or null when `recent_changes` does not reach back to it. */
export function getChangedEntries(
  totals: Pick<BuildTotals, "revision" | "recent_changes"> | null,
  cachedRevision: number,
): EntryKey[] | null {
  const { revision, recent_changes } = totals ?? { revision: 0, recent_changes: [] };
  const missedCount = revision - cachedRevision;
  if (missedCount < 0 || missedCount > recent_changes.length) return null;
  return uniqBy(takeRight(recent_changes, missedCount), ({ kind, id }) => `${kind}/${id}`);
}
