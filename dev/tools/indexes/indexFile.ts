import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { format, resolveConfig } from "prettier";
import { ROOT } from "../stack/layout";
import { Problem } from "../stack/lifetime";
import { EQUALITY_FIELDS } from "./equalityFields";
import { addIndex, formatIndex, type Index, type IndexConfig } from "./indexConfig";

const INDEX_FILE = join(ROOT, "firestore.indexes.json");

async function readConfig(): Promise<IndexConfig> {
  return JSON.parse(await readFile(INDEX_FILE, "utf8")) as IndexConfig;
}

function findMissingIndexes(config: IndexConfig, usedIndexes: Index[]): Index[] {
  return usedIndexes.filter((index) => addIndex(config, index, EQUALITY_FIELDS) !== config);
}

/** The emulator enforces no indexes, so without this check a missing one would fail only in production. */
export async function checkIndexFile(usedIndexes: Index[]): Promise<void> {
  const missingIndexes = findMissingIndexes(await readConfig(), usedIndexes);
  if (missingIndexes.length === 0) {
    console.log(`firestore.indexes.json covers all ${usedIndexes.length} recorded query shapes.`);
    return;
  }
  const lines = [
    "firestore.indexes.json is missing these indexes:",
    ...missingIndexes.map((index) => `  ${formatIndex(index)}`).sort(),
    "If a query has only equality filters, list its fields in dev/tools/indexes/equalityFields.ts.",
    "`npm run indexes:add` adds the rest.",
  ];
  throw new Problem(lines.join("\n"));
}

export async function addMissingIndexes(usedIndexes: Index[]): Promise<void> {
  let config = await readConfig();
  for (const index of findMissingIndexes(config, usedIndexes)) {
    config = addIndex(config, index, EQUALITY_FIELDS);
    console.log(`Added ${formatIndex(index)}`);
  }
  const options = { ...(await resolveConfig(INDEX_FILE)), filepath: INDEX_FILE };
  await writeFile(INDEX_FILE, await format(JSON.stringify(config), options));
}
