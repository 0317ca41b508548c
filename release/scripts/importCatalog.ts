import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { parseArgs } from "node:util";
import { CatalogWriter } from "@functions/catalog/CatalogWriter";
import { MultiBar, Presets } from "cli-progress";
import { FeedReader } from "./catalog/FeedReader";
import { countLines } from "./catalog/readFeed";
import type { BrandNames } from "./catalog/readPies";
import { connectToProject, InputError, runScript } from "./command";

const USAGE = `Usage: npm run catalog:import -- FILE… (--project ID | --dry-run) [options]

Imports CSV files (brand, name, category, part_number, url) and Auto Care PIES XML files.

  --project ID       The Firebase project to write to
  --dry-run          Print one JSON line per part instead of writing
  --brand CODE=Name  The name for a PIES brand code; repeatable
  --no-throttle      Skip Firestore's gradual ramp-up from 500 writes per second`;

const OPTIONS = {
  project: { type: "string" },
  "dry-run": { type: "boolean" },
  brand: { type: "string", multiple: true },
  "no-throttle": { type: "boolean" },
  help: { type: "boolean" },
} as const;

function parseBrandNames(assignments: string[] = []): BrandNames {
  return new Map(
    assignments.map((assignment) => {
      const [, code, name] = /^(\w+)=(.+)$/.exec(assignment) ?? [];
      if (!code || !name) throw new InputError(`Invalid --brand "${assignment}". Expected CODE=Name.`);
      return [code.toUpperCase(), name];
    }),
  );
}

function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([label, count]) => `${count} ${label}`)
    .join(", ");
}

function reportRowCounts({ counts }: FeedReader): void {
  console.error(`Rows: ${formatCounts(counts)}.`);
  if (counts.valid === 0) throw new InputError("The files contain no valid parts.");
}

async function printParts(files: string[], brandNames: BrandNames): Promise<void> {
  const reader = new FeedReader({ brandNames, onSkippedRow: console.error });
  function* formatLines(): Generator<string> {
    for (const file of files) {
      for (const part of reader.readParts(file)) yield `${JSON.stringify(part)}\n`;
    }
  }
  await pipeline(Readable.from(formatLines()), process.stdout, { end: false });
  reportRowCounts(reader);
}

async function importParts(files: string[], brandNames: BrandNames, writer: CatalogWriter): Promise<void> {
  // Counting first also reports a missing file before anything is written.
  const feeds = files.map((file) => ({ file, lineCount: countLines(file) }));
  const progress = new MultiBar(
    {
      format: "{bar} {percentage}% | ETA {eta_formatted} | {file}",
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    },
    Presets.shades_classic,
  );
  // On a terminal, the progress bar would overwrite a message that is not logged through it.
  const onSkippedRow = process.stderr.isTTY
    ? (message: string) => progress.log(`${message}\n`)
    : console.error;
  const reader = new FeedReader({ brandNames, onSkippedRow });
  try {
    for (const { file, lineCount } of feeds) {
      const bar = progress.create(lineCount, 0, { file });
      await writer.writeAll(reader.readParts(file), () => bar.update(reader.currentLine));
      bar.update(lineCount);
    }
  } finally {
    progress.update();
    progress.stop();
    await writer.close();
  }
  reportRowCounts(reader);
  console.error(`Parts: ${formatCounts(writer.counts)}.`);
}

runScript(async () => {
  const { values, positionals: files } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (files.length === 0) throw new InputError(USAGE);

  const brandNames = parseBrandNames(values.brand);
  if (values["dry-run"]) return printParts(files, brandNames);
  connectToProject(values.project);
  await importParts(files, brandNames, new CatalogWriter({ throttling: !values["no-throttle"] }));
});
