import { uniq } from "es-toolkit";
import { wordsOf } from "../values/text";
import { buildPrefixKey, listPrefixKeys } from "./search/keys";

export interface Brand {
  id: string;
  name: string;
}

export interface StoredBrand extends Brand {
  /** Every prefix of the name, starting at each of its words. */
  keys: string[];
}

function splitBrandName(name: string): string[] {
  return wordsOf(name.replace(/[™®]/g, "")).filter((word, index) => index === 0 || word !== "and");
}

/** Equal for "K&N", "k and n" and "KN". Brands are listed in id order. */
export function buildBrandId(name: string): string {
  return splitBrandName(name).join("");
}

export function buildStoredBrand(name: string): StoredBrand {
  const words = splitBrandName(name);
  const keys = words.flatMap((_, index) => listPrefixKeys(words.slice(index).join(""), 1));
  return { id: buildBrandId(name), name, keys: uniq(keys) };
}

/** The entry of `StoredBrand.keys` that `text` must match. Empty if `text` has no letter or digit. */
export function buildBrandSearchKey(text: string): string {
  return buildPrefixKey(buildBrandId(text));
}
