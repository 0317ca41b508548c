import { constants } from "node:os";
import { once } from "es-toolkit";

/** A failure that one line explains. It is printed without a stack trace. */
export class Problem extends Error {}

const cleanups: (() => unknown)[] = [];
const ending = new AbortController();

/** Aborted once the tool has begun to shut down. */
export const lifetime = ending.signal;

/** Cleanups run last in, first out, however the tool ends. */
export function onShutdown(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

function report(error: unknown): void {
  console.error(error instanceof Problem ? error.message : error);
}

const shutDown = once(async (exitCode: number): Promise<void> => {
  ending.abort();
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(report);
  }
  process.exit(exitCode);
});

/** Ends the tool. Whatever fails during a shutdown failed because of it, and is not reported. */
export function fail(error: unknown): void {
  if (lifetime.aborted) return;
  report(error);
  void shutDown(1);
}

/** Runs a command-line tool, and stops everything it started when it returns, throws or is interrupted. */
export function runTool(main: () => Promise<unknown>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => void shutDown(128 + constants.signals[signal]));
  }
  process.on("uncaughtException", fail);
  main().then(() => shutDown(0), fail);
}

export function untilInterrupted(): Promise<never> {
  return new Promise(() => undefined);
}
