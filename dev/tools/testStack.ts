import { partition } from "es-toolkit";
import { checkIndexFile } from "./indexes/indexFile";
import { readIndexUsage, saveIndexUsage } from "./indexes/indexUsage";
import { exportWebApp, serveWebExport, serveWebFromSource } from "./stack/app";
import { prepareStack, startBackend } from "./stack/backend";
import { getChromiumOptions } from "./stack/chromium";
import type { Stack } from "./stack/layout";
import { onShutdown, runTool, untilInterrupted } from "./stack/lifetime";
import { runCommand } from "./stack/processes";

async function serveStack(stack: Stack, includeApp: boolean): Promise<void> {
  const [backend] = await Promise.all([startBackend(stack), includeApp && serveWebFromSource(stack)]);
  await backend.watchFunctions();
  onShutdown(() => saveIndexUsage(stack));
  console.log(`Ready for \`npx vitest run FILE\`${includeApp ? " and `npx playwright test FILE`" : ""}`);
  await untilInterrupted();
}

/** Runs the test files and directories in `paths`, or every test if it is empty. */
async function runTests(stack: Stack, paths: string[]): Promise<void> {
  const [browserPaths, serverPaths] = partition(paths, (path) => path.includes("e2e"));
  const hasBrowserTests = paths.length === 0 || browserPaths.length > 0;
  const hasServerTests = paths.length === 0 || serverPaths.length > 0;

  if (hasBrowserTests) console.log(`Browser tests will use ${getChromiumOptions().executablePath}`);
  await startBackend(stack);
  try {
    // The server tests mostly wait for triggers and locks, which leaves CPU time for the export.
    await Promise.all([
      hasServerTests &&
        runCommand(["vitest", "run", "--project=rules", "--project=functions", ...serverPaths]),
      hasBrowserTests && exportWebApp(stack),
    ]);
    if (hasBrowserTests) {
      await serveWebExport(stack);
      await runCommand(["playwright", "test", ...browserPaths]);
    }
  } finally {
    await saveIndexUsage(stack);
  }
  await checkIndexFile(await readIndexUsage(stack));
}

runTool(async () => {
  const args = process.argv.slice(2);
  const stack = await prepareStack("test");
  await (args[0] === "serve" ? serveStack(stack, !args.includes("--no-app")) : runTests(stack, args));
});
