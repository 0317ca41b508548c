import { range, uniq } from "es-toolkit";
import { squash, wordsOf } from "../values/text";
import type { Attendee } from "./attendance";

/** Returns every substring of the joined `segments` that starts where a segment starts. */
function buildKeys(segments: string[]): string[] {
  const suffixes = segments.map((_, index) => segments.slice(index).join(""));
  return uniq(suffixes.flatMap((suffix) => range(suffix.length).map((index) => suffix.slice(0, index + 1))));
}

/** A handle matches from the start of any of its words. */
export function buildHandleKeys(handle: string): string[] {
  return buildKeys(wordsOf(handle));
}

/** A plate matches from any character, because a host at a gate may catch only part of it. */
export function buildPlateKeys(plate: string): string[] {
  return buildKeys([...squash(plate)]);
}

/** Returns the key to look up for `text`, which ignores case, spaces and punctuation. */
export function toSearchKey(text: string): string {
  return squash(text);
}

export function hasSearchKey({ search_keys, plate }: Attendee, key: string): boolean {
  return search_keys.includes(key) || (plate?.search_keys.includes(key) ?? false);
}
