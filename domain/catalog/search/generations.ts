import yearsByModel from "./generations.json";

interface Generation {
  model: string;
  code: string;
  /** A model year within the generation. */
  year: number;
}

/** A shorter code, such as "na" or "mk4", needs its model beside it. */
const MIN_STANDALONE_CODE_LENGTH = 4;

const GENERATIONS: Generation[] = Object.entries<Record<string, number>>(yearsByModel).flatMap(
  ([model, yearsByCode]) => Object.entries(yearsByCode).map(([code, year]) => ({ model, code, year })),
);

function isStandaloneCode(code: string): boolean {
  return code.length >= MIN_STANDALONE_CODE_LENGTH && !code.endsWith(" gen");
}

function joinWithPadding(words: string[]): string {
  return ` ${words.join(" ")} `;
}

export function findGeneration(words: string[]): Generation | undefined {
  const paddedText = joinWithPadding(words);
  const candidates = GENERATIONS.filter(({ code }) => paddedText.includes(` ${code} `));
  return (
    candidates.find(({ model }) => words.includes(model)) ??
    candidates.find(({ code }) => isStandaloneCode(code))
  );
}

/**
 * Replaces a generation with one of its model years, by which parts are listed: "va wrx" with "2018 wrx".
 * Returns null if `words` name no known generation.
 */
export function replaceGeneration(words: string[]): string | null {
  const generation = findGeneration(words);
  if (!generation) return null;
  const { code, model, year } = generation;
  const replacement = words.includes(model) ? ` ${year} ` : ` ${year} ${model} `;
  return joinWithPadding(words).replace(` ${code} `, replacement).trim();
}
