import { dropRightWhile, minBy, range, uniq } from "es-toolkit";
import { MAX_FILTER_VALUES } from "../store/documents";
import { squash } from "../values/text";
import { buildBrandId, buildBrandSearchKey, type Brand } from "./brand";

/** People omit these from the end of a brand's name: "Cobb" for "COBB Tuning". */
const GENERIC_SUFFIXES = new Set(
  `brakes engineering exhaust inc industries instruments motorsport motorsports performance products racing
   sports suspension suspensions systems tire tires tuning usa wheel wheels`.split(/\s+/),
);

const MAX_BRAND_WORDS = 4;

export function shortenBrandName(name: string): string {
  return dropRightWhile(name.split(" "), (word) => GENERIC_SUFFIXES.has(squash(word))).join(" ") || name;
}

/** Every run of consecutive words in `text`, with the text around it. */
function listPhrases(text: string): { phrase: string; remainingText: string }[] {
  const words = text.trim().split(/\s+/);
  return words.flatMap((_, start) =>
    range(start + 1, Math.min(start + MAX_BRAND_WORDS, words.length) + 1).map((end) => ({
      phrase: words.slice(start, end).join(" "),
      remainingText: [...words.slice(0, start), ...words.slice(end)].join(" "),
    })),
  );
}

/** The values of `StoredBrand.keys` that retrieve the candidates for `findBrandInText`. */
export function listBrandLookupKeys(text: string): string[] {
  return uniq(listPhrases(text).map(({ phrase }) => buildBrandSearchKey(phrase)))
    .filter((key) => key.length > 1 && !GENERIC_SUFFIXES.has(key))
    .slice(0, MAX_FILTER_VALUES);
}

/** Finds the longest phrase of `text` that is a candidate's full or shortened name. A full name wins a tie. */
export function findBrandInText(
  text: string,
  candidates: Brand[],
): { brand: Brand; remainingText: string } | null {
  const brandsById = new Map([
    ...candidates.map((brand) => [buildBrandId(shortenBrandName(brand.name)), brand] as const),
    ...candidates.map((brand) => [brand.id, brand] as const),
  ]);
  const matches = listPhrases(text).flatMap(({ phrase, remainingText }) => {
    const brand = brandsById.get(buildBrandId(phrase));
    return brand ? { brand, remainingText } : [];
  });
  return minBy(matches, ({ remainingText }) => remainingText.length) ?? null;
}
