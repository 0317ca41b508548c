import { mkdirSync } from "node:fs";
import { join } from "node:path";
import express from "express";
import { LOOPBACK } from "../../stand-ins/ports";
import { ROOT, type Stack } from "./layout";
import { Problem } from "./lifetime";
import { listen } from "./listen";
import { runCommand, startService } from "./processes";

/** How to run Expo for an entry. Metro keeps its cache in TMPDIR, which other checkouts would share. */
export function getExpoOptions(entry: string): { cwd: string; env: Record<string, string> } {
  const TMPDIR = join(ROOT, ".cache/metro");
  mkdirSync(TMPDIR, { recursive: true });
  return { cwd: join(ROOT, entry), env: { TMPDIR } };
}

export function startMetro(stack: Stack, entry: "dev/web" | "dev/phone", ...flags: string[]): Promise<void> {
  return startService({
    command: ["expo", "start", "--port", String(stack.ports.app), ...flags],
    ...getExpoOptions(entry),
    logFile: join(stack.directory, "metro.log"),
    readyPattern: /Waiting on http/,
    forwardedPattern: /error|failed|Unable to resolve/i,
  });
}

/** Serves the browser build from source, with fast refresh. Resolves once the first bundle is built. */
export async function serveWebFromSource(stack: Stack): Promise<void> {
  await startMetro(stack, "dev/web", "--localhost");
  const page = await (await fetch(stack.appUrl)).text();
  const [, bundle] = /<script src="([^"]+)"/.exec(page) ?? [];
  const response = bundle ? await fetch(new URL(bundle, stack.appUrl)) : null;
  if (!response?.ok) throw new Problem("The app does not build.");
  await response.arrayBuffer();
}

export function getWebExportDirectory(stack: Stack): string {
  return join(ROOT, "dev/web/dist", stack.name);
}

/** Builds the production export of the browser app. */
export function exportWebApp(stack: Stack): Promise<void> {
  return runCommand(["expo", "export", "--platform", "web", "--output-dir", getWebExportDirectory(stack)], {
    ...getExpoOptions("dev/web"),
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Serves the output of `exportWebApp` as static files. */
export async function serveWebExport(stack: Stack): Promise<void> {
  const root = getWebExportDirectory(stack);
  const site = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile("index.html", { root }));
  await listen(site, stack.ports.app, LOOPBACK);
}
