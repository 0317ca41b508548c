import { CATEGORIES, type Category } from "./categories";
import { CATEGORY_KEYWORDS } from "./categoryKeywords";
import { splitFitment } from "./fitment";
import { listRimWords } from "./search/sizes";
import { replaceSynonyms } from "./search/synonyms";
import { singularizeWord, tokenizeText } from "./search/tokenize";

const MAX_KEYWORD_WORDS = 3;
/** What follows describes an accessory or an application, not the part. */
const QUALIFIER = /\s(?:w\/|with\s|without\s|for\s|\()/i;
const WHEEL_SIZE = /^(?:1[3-9]|2[0-6])x(?:[4-9]|1[0-6])(?:\.\d+)?$/;
const FLOTATION_TIRE_SIZE = /^(?:2[7-9]|3\d|4[0-4])x(?:[89]|1\d)(?:\.\d+)?$/;

function listStems(text: string): string[] {
  return replaceSynonyms(tokenizeText(text).words).map(singularizeWord);
}

const CATEGORY_BY_KEYWORD = new Map(
  CATEGORIES.flatMap((category) =>
    CATEGORY_KEYWORDS[category]
      .split(",")
      .map((keyword) => [listStems(keyword).join(" "), category] as const),
  ),
);

/** The head of an English noun phrase comes last ("exhaust temperature gauge"), so the last and longest keyword wins. */
function matchLastKeyword(words: string[]): Category | null {
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - MAX_KEYWORD_WORDS); start < end; start += 1) {
      const category = CATEGORY_BY_KEYWORD.get(words.slice(start, end).join(" "));
      if (category) return category;
    }
  }
  return null;
}

function matchSize(words: string[]): Category | null {
  if (words.some((word) => listRimWords(word).length > 0 || FLOTATION_TIRE_SIZE.test(word))) return "tires";
  return words.some((word) => WHEEL_SIZE.test(word)) ? "wheels" : null;
}

/** Infers the category from a part's name, a list heading or a supplier's category. Null if nothing indicates one. */
export function inferCategory(text: string): Category | null {
  const [product = ""] = splitFitment(text).product.split(QUALIFIER);
  const words = listStems(text);
  const productWords = product === text ? words : listStems(product);
  return matchLastKeyword(productWords) ?? matchSize(words) ?? matchLastKeyword(words);
}
