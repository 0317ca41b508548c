import type { Place } from "@domain/events/place";
import { STATE_CODES, STATE_NAMES, type StateCode } from "@domain/events/states";
import { squash, wordsOf } from "@domain/values/text";
import { range, sortBy } from "es-toolkit";

const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
]);

/** Common names that differ from the gazetteer's, by "name, state". */
const ALIASES = new Map([
  ["New York City, NY", ["New York", "NYC"]],
  ["The Bronx, NY", ["Bronx"]],
  ["Los Angeles, CA", ["LA"]],
  ["Oklahoma City, OK", ["OKC"]],
  ["Philadelphia, PA", ["Philly"]],
  ["Salt Lake City, UT", ["SLC"]],
  ["San Francisco, CA", ["SF"]],
  ["Washington, DC", ["DC"]],
]);

/** "District of Columbia" */
const MAX_STATE_WORDS = 3;

/** Match quality, best first. */
const RANK = { exact: 0, prefix: 1, laterWord: 2, partialState: 3, none: Infinity };

export interface IndexedTown {
  place: Place;
  /** The keys of the full name and of its aliases. */
  nameKeys: string[];
  /** The keys of the name from its second word on, from its third word on, and so forth. */
  suffixKeys: string[];
}

/** One way to split a query into a name and a state. */
interface Interpretation {
  keys: string[];
  /** Null if the whole query is the name. */
  states: StateCode[] | null;
  /** The best rank that a match can get. */
  minRank: number;
}

function splitWords(text: string): string[] {
  return wordsOf(text.replace(/['‘’ʻ]/g, ""));
}

function expandWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Omits spaces, so that "La Grange" matches "LaGrange". */
function buildKey(words: string[]): string {
  return words.map(expandWord).join("");
}

/** The last word may be incomplete, so "st" is searched both as "saint" and as the start of "Stockton". */
function buildQueryKeys(words: string[]): string[] {
  return [...new Set([buildKey(words), buildKey(words.slice(0, -1)) + words.at(-1)])];
}

export function indexTowns(places: Place[]): IndexedTown[] {
  return places.map((place) => {
    const words = splitWords(place.name);
    const aliases = ALIASES.get(`${place.name}, ${place.state}`) ?? [];
    return {
      place,
      nameKeys: [words, ...aliases.map(splitWords)].map(buildKey),
      suffixKeys: range(1, words.length).map((index) => buildKey(words.slice(index))),
    };
  });
}

function interpretQuery(words: string[]): Interpretation[] {
  const interpretations: Interpretation[] = [
    { keys: buildQueryKeys(words), states: null, minRank: RANK.exact },
  ];
  for (const splitIndex of range(Math.max(1, words.length - MAX_STATE_WORDS), words.length)) {
    const keys = buildQueryKeys(words.slice(0, splitIndex));
    const stateKey = words.slice(splitIndex).join("");
    const exactStates = STATE_CODES.filter((code) =>
      [code, STATE_NAMES[code]].map(squash).includes(stateKey),
    );
    const partialStates = STATE_CODES.filter((code) => squash(STATE_NAMES[code]).startsWith(stateKey));
    interpretations.push(
      { keys, states: exactStates, minRank: RANK.exact },
      { keys, states: partialStates, minRank: RANK.partialState },
    );
  }
  return interpretations.filter(({ states }) => states?.length !== 0);
}

function rankName({ nameKeys, suffixKeys }: IndexedTown, queryKeys: string[]): number {
  const hasQueryPrefix = (key: string): boolean => queryKeys.some((queryKey) => key.startsWith(queryKey));
  if (nameKeys.some((key) => queryKeys.includes(key))) return RANK.exact;
  if (nameKeys.some(hasQueryPrefix)) return RANK.prefix;
  return suffixKeys.some(hasQueryPrefix) ? RANK.laterWord : RANK.none;
}

function rankTown(town: IndexedTown, { keys, states, minRank }: Interpretation): number {
  if (states && !states.includes(town.place.state)) return RANK.none;
  return Math.max(minRank, rankName(town, keys));
}

/** Returns the matches by rank. Towns of equal rank keep their order in `towns`, which is largest first. */
export function searchTowns(towns: IndexedTown[], query: string): Place[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const interpretations = interpretQuery(words);
  const matches: { place: Place; rank: number }[] = [];
  for (const town of towns) {
    const rank = Math.min(...interpretations.map((interpretation) => rankTown(town, interpretation)));
    if (rank !== RANK.none) matches.push({ place: town.place, rank });
  }
  return sortBy(matches, ["rank"]).map(({ place }) => place);
}
