import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { mapValues, sumBy, uniq } from "es-toolkit";
import { getExpoOptions } from "../stack/app";
import { ROOT } from "../stack/layout";
import { Problem } from "../stack/lifetime";
import { runCommand } from "../stack/processes";

const ENTRY_DIRECTORY = "release/app";
const OUTPUT_DIRECTORY = join(ROOT, ENTRY_DIRECTORY, "dist");

/** Paths in the source maps are relative to the workspace root. */
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\//;

const MAX_ASSET_BYTES = 2_200_000;

type Platform = "ios" | "android";

interface ExportMetadata {
  fileMetadata: Record<Platform, { assets: { path: string }[] }>;
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(join(OUTPUT_DIRECTORY, directory))
    .filter((name) => name.endsWith(extension))
    .map((name) => join(OUTPUT_DIRECTORY, directory, name));
}

function sumFileSizes(files: string[]): number {
  return sumBy(files, (file) => statSync(file).size);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function readSourcePaths(sourceMapFile: string): string[] {
  return (JSON.parse(readFileSync(sourceMapFile, "utf8")) as { sources: string[] }).sources;
}

function listAssetFiles(platform: Platform): string[] {
  const { fileMetadata } = JSON.parse(
    readFileSync(join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
  ) as ExportMetadata;
  return uniq(fileMetadata[platform].assets.map(({ path }) => join(OUTPUT_DIRECTORY, path)));
}

function checkBundle(platform: Platform): void {
  const directory = `_expo/static/js/${platform}`;
  const sources = listFiles(directory, ".map").flatMap(readSourcePaths);
  if (!sources.includes(`/${ENTRY_DIRECTORY}/index.ts`)) {
    throw new Problem(
      `Cannot check the ${platform} bundle: its source map lacks /${ENTRY_DIRECTORY}/index.ts.`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Problem(`The ${platform} bundle contains development code: ${developmentSources.join(", ")}.`);
  }
  const size = formatMegabytes(sumFileSizes(listFiles(directory, ".hbc")));
  console.log(`${platform} Hermes bundle: ${size}, ${sources.length} modules, none from dev/`);
}

function checkAssets(platform: Platform): void {
  const assetBytes = sumFileSizes(listAssetFiles(platform));
  console.log(`${platform} fonts and images: ${formatMegabytes(assetBytes)}`);
  if (assetBytes > MAX_ASSET_BYTES) {
    throw new Problem(
      `The ${platform} fonts and images exceed the budget of ${formatMegabytes(MAX_ASSET_BYTES)}.`,
    );
  }
}

/** Exports the iOS and Android bundles, prints their sizes, and checks their sources and the asset budget. */
export async function checkAppBundles(): Promise<void> {
  const { cwd, env } = getExpoOptions(ENTRY_DIRECTORY);
  // The bundles are inspected and never run, so every setting gets a placeholder value.
  const settings = mapValues(parseEnv(readFileSync(join(cwd, ".env.example"), "utf8")), () => "com.example");
  await runCommand(["expo", "export", "--source-maps"], {
    cwd,
    env: { ...env, ...settings },
    stdio: ["ignore", "ignore", "inherit"],
  });
  for (const platform of ["ios", "android"] as const) {
    checkBundle(platform);
    checkAssets(platform);
  }
}
