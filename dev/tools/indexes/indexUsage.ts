import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LOOPBACK, PROJECT_ID } from "../../stand-ins/ports";
import type { Stack } from "../stack/layout";
import { Problem } from "../stack/lifetime";
import type { Index, IndexField } from "./indexConfig";

interface ReportedIndex extends Omit<Index, "collectionGroup"> {
  /** projects/ID/databases/ID/collectionGroups/ID/indexes/_ */
  name: string;
}

function getUsageFile(stack: Stack): string {
  return join(stack.directory, "index-usage.json");
}

/** A field that is both filtered and sorted is reported twice. An index lists it once, at its sort position. */
function removeDuplicateFields(fields: IndexField[]): IndexField[] {
  const fieldPaths = fields.map(({ fieldPath }) => fieldPath);
  return fields.filter(({ fieldPath }, index) => index === fieldPaths.lastIndexOf(fieldPath));
}

/** The index file omits a trailing `__name__` that has the direction of the field before it. */
function removeImplicitName(fields: IndexField[]): IndexField[] {
  const [previous, last] = [fields.at(-2), fields.at(-1)];
  const isImplicit =
    previous && last?.fieldPath === "__name__" && last.order === (previous.order ?? "ASCENDING");
  return isImplicit ? fields.slice(0, -1) : fields;
}

export function parseReportedIndex({ name, queryScope, fields }: ReportedIndex): Index {
  const [, collectionGroup] = /\/collectionGroups\/([^/]+)\//.exec(name) ?? [];
  if (!collectionGroup) throw new Error(`Index name has no collection id: ${name}`);
  return {
    collectionGroup,
    queryScope,
    fields: removeImplicitName(removeDuplicateFields(fields)) as Index["fields"],
  };
}

/** Saves the indexes that the queries on `stack` would use in production. The endpoint is undocumented. */
export async function saveIndexUsage(stack: Stack): Promise<void> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${LOOPBACK}:${stack.ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Problem(`The emulator's indexUsage endpoint returned ${response.status}.`);
  const { reports = [] } = (await response.json()) as { reports?: { index: ReportedIndex }[] };
  await writeFile(getUsageFile(stack), JSON.stringify(reports.map(({ index }) => parseReportedIndex(index))));
}

export async function readIndexUsage(stack: Stack): Promise<Index[]> {
  const file = getUsageFile(stack);
  if (!existsSync(file)) throw new Problem("No index usage is recorded. Run `npm run test:stack` first.");
  return JSON.parse(await readFile(file, "utf8")) as Index[];
}
