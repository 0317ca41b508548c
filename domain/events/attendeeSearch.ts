import { listTokenPrefixes, squash, tokenizeName } from "../values/text";
import type { Attendee } from "./attendance";

/** A handle matches from the start of any of its words. */
export function buildHandleKeys(handle: string): string[] {
  return listTokenPrefixes(tokenizeName(handle));
}

/** A plate matches from any character, because a host at a gate may catch only part of it. */
export function buildPlateKeys(plate: string): string[] {
  return listTokenPrefixes([...squash(plate)]);
}

/** Returns the key to look up for `text`, which ignores case, spaces and punctuation. */
export function toSearchKey(text: string): string {
  return squash(text);
}

export function hasSearchKey({ search_keys, plate }: Attendee, key: string): boolean {
  return search_keys.includes(key) || (plate?.search_keys.includes(key) ?? false);
}
