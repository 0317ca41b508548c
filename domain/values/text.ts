import { uniq } from "es-toolkit";
import { z } from "zod";
import { formatCount } from "./numbers";

/** Lower case without accents, so that "Škoda" and "skoda" compare equal. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** The folded runs of letters and digits in a text. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Folded letters and digits alone, so that "RX-7" and "rx 7" compare equal. */
export function squash(text: string): string {
  return wordsOf(text).join("");
}

/** Splits "RX-7 TypeR" into rx, 7, type and r. */
export function tokenizeName(name: string): string[] {
  return wordsOf(name.replace(/([a-z])([A-Z])/g, "$1 $2")).flatMap((word) => word.match(/\d+|\D+/g) ?? []);
}

/**
 * Returns every substring of the joined `tokens` that starts at a token: r, rx, rx7 and 7 for ["rx", "7"].
 * `maxLength` counts code points, so that no surrogate pair is split.
 */
export function listTokenPrefixes(tokens: string[], maxLength = Infinity): string[] {
  const prefixes = tokens.flatMap((_token, tokenIndex) => {
    const characters = [...tokens.slice(tokenIndex).join("")].slice(0, maxLength);
    return characters.map((_character, index) => characters.slice(0, index + 1).join(""));
  });
  return uniq(prefixes);
}

function boundedText(max: number): z.ZodString {
  // Measured in UTF-16 units, as the Firestore rules measure it.
  return z
    .string()
    .trim()
    .refine((text) => text.length <= max, `Keep it to ${formatCount(max)} characters`);
}

export function requiredText(max: number, whenMissing: string): z.ZodString {
  return boundedText(max).min(1, whenMissing);
}

/** A blank field is stored as null. */
export function optionalText(max: number): z.ZodType<string | null, string | null> {
  return boundedText(max)
    .nullable()
    .transform((text) => text || null);
}
