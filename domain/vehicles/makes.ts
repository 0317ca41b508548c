import { squash, wordsOf } from "../values/text";
import table from "./modelsByMake.json";

const MAKES = Object.entries(table).map(([name, { aliases, models }]) => ({ name, aliases, models }));
const BY_SPELLING = new Map(
  MAKES.flatMap((make) => [make.name, ...make.aliases].map((name) => [squash(name), make])),
);

/** Aliases that also name another make: Mercury, Navistar's International and Healey. */
const AMBIGUOUS_ALIASES = ["merc", "international", "healey"];

/** The maker's own spelling of a make or its nickname ("chevy"). An unknown make stays as typed. */
export function spellMake(typed: string): string {
  return BY_SPELLING.get(squash(typed))?.name ?? typed;
}

/** Compares without case, spaces and dashes only: the plus of a "Soul+" is part of its name. */
function sameModel(one: string, other: string): boolean {
  const [first, second] = [one, other].map((name) => name.toLowerCase().replace(/[\s-]/g, ""));
  return first === second;
}

function modelsOf(make: string): string[] {
  return BY_SPELLING.get(squash(make))?.models ?? [];
}

/** The maker's own spelling of a model ("rx7"). An unknown model stays as typed. */
export function spellModel(make: string, typed: string): string {
  const models = modelsOf(make);
  // A dash can distinguish two models: the Saab 95 and 9-5.
  if (models.includes(typed)) return typed;
  return models.find((model) => sameModel(model, typed)) ?? typed;
}

/** Like `spellMake`, but expands an ambiguous alias only if `model` belongs to the expanded make. */
export function spellMakeOfModel(typed: string, model: string): string {
  const isKnownModel = modelsOf(typed).some((knownModel) => sameModel(knownModel, model));
  return isKnownModel || !AMBIGUOUS_ALIASES.includes(squash(typed)) ? spellMake(typed) : typed;
}

function begins(name: string, typed: string): boolean {
  const start = squash(typed);
  return [squash(name), ...wordsOf(name)].some((word) => word.startsWith(start));
}

/** Makes that the typed text could become, most popular first. */
export function suggestMakes(typed: string): string[] {
  return MAKES.filter(({ name, aliases }) => [name, ...aliases].some((each) => begins(each, typed))).map(
    ({ name }) => name,
  );
}

export function suggestModels(make: string, typed: string): string[] {
  return modelsOf(make).filter((model) => begins(model, typed));
}
