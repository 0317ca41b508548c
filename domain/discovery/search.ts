import { uniq } from "es-toolkit";
import { HANDLE_LENGTH } from "../accounts/profile";
import { squash, wordsOf } from "../values/text";
import { spellMake } from "../vehicles/makes";
import makes from "../vehicles/makes.json";
import type { Vehicle } from "../vehicles/vehicle";

export type Searchable = Pick<Vehicle, "year" | "make" | "model" | "trim" | "nickname" | "owner_handle">;

/** Long enough to tell any two handles apart. */
const MAX_KEY_LENGTH = HANDLE_LENGTH.max;
/** Each term is one filter, and Firestore limits those. */
const MAX_TERMS = 12;

const ALIASES = new Map(Object.entries(makes).map(([name, { aliases }]) => [name, aliases]));

function letters(word: string): string[] {
  return [...word].slice(0, MAX_KEY_LENGTH);
}

/** "RX-7 TypeR" as rx, 7, type and r. */
function piecesOf(name: string): string[] {
  return wordsOf(name.replace(/([a-z])([A-Z])/g, "$1 $2")).flatMap((word) => word.match(/\d+|\D+/g) ?? []);
}

/** All that someone could have typed so far, starting from any piece of a name and leaving out its punctuation. */
function beginningsOf(name: string): string[] {
  return piecesOf(name).flatMap((_, start, pieces) =>
    letters(pieces.slice(start).join("")).map((_, end, rest) => rest.slice(0, end + 1).join("")),
  );
}

/** 1998 as 1998, 199, 98, 1990s and 90s. */
function yearKeys(year: number): string[] {
  const decade = `${year - (year % 10)}s`;
  return [String(year), decade.slice(0, 3), String(year).slice(2), decade, decade.slice(2)];
}

function handleKeys(handle: string): string[] {
  return beginningsOf(handle).flatMap((key) => [key, `@${key}`]);
}

/** A vehicle matches a search when it has a key for each of the search's terms. */
export function buildSearchKeys({ year, make, model, trim, nickname, owner_handle }: Searchable): string[] {
  const names = [make, spellMake(make), ...(ALIASES.get(spellMake(make)) ?? []), model, trim, nickname];
  return uniq([
    ...yearKeys(year),
    ...names.flatMap((name) => beginningsOf(name ?? "")),
    ...handleKeys(owner_handle),
  ]);
}

/** A word that starts with @ matches handles alone. */
export function parseSearchTerms(typed: string): string[] {
  const terms = typed.split(/\s+/).flatMap((word) => {
    const [mark, parts] = word.startsWith("@")
      ? ["@", [squash(word)]]
      : ["", wordsOf(word.replace(/['’]/g, ""))];
    return parts.filter(Boolean).map((part) => mark + letters(part).join(""));
  });
  return uniq(terms).slice(0, MAX_TERMS);
}

export function handleMatches(handle: string, terms: string[]): boolean {
  const keys = handleKeys(handle);
  return terms.every((term) => keys.includes(term));
}

/** The typed text as the start of a stored `handle_key`, or null when no handle could start that way. */
export function handlePrefix(typed: string): string | null {
  return /^@?(\w+)$/.exec(typed.trim())?.[1]?.toLowerCase() ?? null;
}
