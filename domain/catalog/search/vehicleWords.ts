import { squash, wordsOf } from "../../values/text";
import modelsByMake from "../../vehicles/modelsByMake.json";
import { replaceSynonyms } from "./synonyms";
import { parseModelYear } from "./years";

const MAKES = Object.entries(modelsByMake);
const MAKE_WORDS = new Set(MAKES.flatMap(([make, { aliases }]) => [make, ...aliases].map(squash)));
const MODEL_WORDS = new Set(
  MAKES.flatMap(([, { models }]) =>
    models.flatMap((model) => [squash(model), ...replaceSynonyms(wordsOf(model))]),
  ),
);

/** Models that listings often name without the make, and that mean nothing else (unlike "Ram" or "Element"). */
const UNAMBIGUOUS_MODELS = new Set(
  `wrx sti brz impreza forester outback crosstrek legacy frs gr86 supra tacoma tundra 4runner miata rx7 rx8
   civic accord s2000 integra rsx mustang bronco f150 camaro corvette silverado challenger wrangler
   gladiator gti jetta 350z 370z 240sx`.split(/\s+/),
);

const BASE_MODEL = /\b(?:lancer (?=evo)|golf (?=gti)|jetta (?=gli)|impreza (?=wrx|sti)|wrx (?=sti))/gi;

export function isVehicleWord(word = ""): boolean {
  return word.length > 2 && (MAKE_WORDS.has(word) || MODEL_WORDS.has(word));
}

/** Reads two digits as a model year before a vehicle name ("98 supra"), or with a leading zero near one ("sti 04"). */
export function expandShortYears(words: string[]): string[] {
  return words.map((word, index) => {
    const isShortYear =
      /^\d\d$/.test(word) &&
      (isVehicleWord(words[index + 1]) ||
        (word.startsWith("0") && words.some((other) => UNAMBIGUOUS_MODELS.has(other))));
    return isShortYear ? String(parseModelYear(word)) : word;
  });
}

/** Drops "subaru" from "subaru wrx", so that the search also matches parts that are listed for "WRX" only. */
export function dropRedundantMakes(words: string[]): string[] {
  return words.filter(
    (word, index) => !(MAKE_WORDS.has(word) && UNAMBIGUOUS_MODELS.has(words[index + 1] ?? "")),
  );
}

/** Drops "Lancer" from "Lancer Evolution", because listings name such a model without the one it is based on. */
export function dropBaseModel(model: string): string {
  return model.replace(BASE_MODEL, "");
}
