import { HttpsError } from "firebase-functions/https";
import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from "obscenity";

/** Automotive terms and personal names that contain a listed word. An ambiguous one is allowed only with its context. */
const ALLOWED_TERMS = new RegExp(
  [
    "(?<![a-z])assy",
    "ann?alie?s[ae]",
    "cockpit|petcock|stopcock",
    "cummin[gs]",
    "dick_?cepek|dick(ens|erson|ey|ies|inson|son)|reddick",
    "fagan",
    "fk_?[278]",
    "fuku(da|oka|shima)",
    "harshit",
    "hooker_?(blackheart|header)",
    "lube_?job",
    "power_?(stroke|wagon)",
    "retarder|retard_?timing|(ignition|timing)_?retard",
    "scat",
    "(auto|blown|built|manual)_?tranny|tranny_?(cooler|fluid|mount|rebuild|shop|swap|tunnel)",
    "van_?dyke",
    "wankel",
  ].join("|"),
  "gi",
);

/** A handle that consists of only these words reads as the operator's. "mod_squad" and "core_support" do not. */
const STAFF_PHRASE =
  /^(the|app|customer|desk|help|mods?|official|safety|security|staff|support|system|team)+$/i;

/** Matched on the raw handle, because the matchers collapse repeated letters and read digits as letters. */
const HATE_CODES = /(?<![a-z])kkk|(?<!\d)14_?88(?!\d)/i;

/** `patterns` use obscenity's syntax: `|` is a word boundary and `[x]` is optional. */
function createMatcher(patterns: string[]): RegExpMatcher {
  return new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(patterns.map(parseRawPattern)),
    ...englishRecommendedTransformers,
  });
}

const profanityMatcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
/** Distinctive enough to match across underscores, where a short word would match "volvos_exhaust". */
const slurMatcher = createMatcher(["nigger", "faggot", "fuck", "hitler", "siegheil", "whitepower"]);
const hateWordMatcher = createMatcher(["|[n][e][o]nazi[s]|"]);
const operatorMatcher = createMatcher(["wrenchfo[l][i]o", "moderator", "|admin"]);

/** Drops digits at the edges of each word, which are model numbers ("455_olds") and not leetspeak ("sh1t"). */
function splitWords(text: string): string[] {
  return text.match(/[a-z]+(\d+[a-z]+)*/gi) ?? [];
}

/** Returns `text` as spaced words: as typed, split at camelCase, and with spelled-out letters ("a_b_c") joined. */
function listReadings(text: string): string[] {
  const spaced = splitWords(text).join(" ");
  return [spaced, spaced.replace(/(?<=[a-z])(?=[A-Z])/g, " "), spaced.replace(/(?<=\b\w) (?=\w\b)/g, "")];
}

function isAbusive(handle: string): boolean {
  const text = handle.replace(ALLOWED_TERMS, "_");
  return (
    HATE_CODES.test(text) ||
    slurMatcher.hasMatch(splitWords(text).join("")) ||
    listReadings(text).some(
      (reading) => profanityMatcher.hasMatch(reading) || hateWordMatcher.hasMatch(reading),
    )
  );
}

function isImpersonating(handle: string): boolean {
  return (
    STAFF_PHRASE.test(splitWords(handle).join("")) ||
    [handle.replaceAll("_", ""), ...listReadings(handle)].some((reading) => operatorMatcher.hasMatch(reading))
  );
}

/** Throws `invalid-argument` if `handle` is abusive or impersonates the operator. */
export function assertHandleAllowed(handle: string): void {
  if (isAbusive(handle)) {
    throw new HttpsError("invalid-argument", "That handle goes against our guidelines. Try another.");
  }
  if (isImpersonating(handle)) {
    throw new HttpsError(
      "invalid-argument",
      "That handle could be mistaken for Wrenchfolio staff. Try another.",
    );
  }
}
