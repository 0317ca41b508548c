import { existsSync } from "node:fs";
import { seedDemo } from "../demo/seedDemo";
import { LOOPBACK } from "../stand-ins/ports";
import { readDevOptions, type DevOptions } from "./devOptions";
import { serveWebFromSource, startMetro } from "./stack/app";
import { prepareStack, startBackend } from "./stack/backend";
import { saveSnapshot } from "./stack/emulators";
import { getStack, type Stack } from "./stack/layout";
import { lifetime, onShutdown, Problem, runTool, untilInterrupted } from "./stack/lifetime";

function serveApp(stack: Stack, { forPhone, lan }: DevOptions): Promise<void> {
  if (!forPhone) return serveWebFromSource(stack);
  return startMetro(stack, "dev/phone", "--dev-client", lan ? "--lan" : "--localhost");
}

/** Only a complete demo is ever saved, so a stack with a snapshot needs no seeding. */
const isSeeded = (stack: Stack): boolean => existsSync(stack.snapshotDirectory);

async function serveData(stack: Stack, options: DevOptions): Promise<void> {
  const backend = await startBackend(stack, { host: options.lan ? "0.0.0.0" : LOOPBACK });
  if (!isSeeded(stack)) await seedDemo(stack, options);
  lifetime.throwIfAborted();
  onShutdown(() => saveSnapshot(stack));
  // Started after seeding, because a reload re-enables the triggers that seeding disables.
  await backend.watchFunctions();
}

runTool(async () => {
  const options = readDevOptions();
  const keepData = !options.reset && isSeeded(getStack("dev"));
  if (keepData && (options.catalog ?? options.photos)) {
    throw new Problem("--catalog and --photos shape a new demo. Add --reset to replace the data you have.");
  }

  const stack = await prepareStack("dev", { keepData });
  console.log("Starting the emulators and the bundler…");
  await Promise.all([serveApp(stack, options), serveData(stack, options)]);

  console.log(`\nReady at ${stack.appUrl}`);
  if (options.lan) console.log("On the phone, use this computer's address in place of localhost.");
  console.log("Demo logins are in dev/README.md. Ctrl-C saves the data and stops.");
  await untilInterrupted();
});
