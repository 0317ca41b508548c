import { partition } from "es-toolkit";
import { serveWebExport, serveWebFromSource } from "./stack/app";
import { prepareStack, startBackend } from "./stack/backend";
import { chromiumOptions } from "./stack/chromium";
import type { Stack } from "./stack/layout";
import { runTool, untilInterrupted } from "./stack/lifetime";
import { run } from "./stack/processes";

async function serve(stack: Stack, withApp: boolean): Promise<void> {
  await Promise.all([startBackend(stack), withApp && serveWebFromSource(stack)]);
  console.log(`Ready for \`npx vitest run FILE\`${withApp ? " and `npx playwright test FILE`" : ""}`);
  await untilInterrupted();
}

/** Runs the given files and folders, or every test when given none. */
async function test(stack: Stack, files: string[]): Promise<void> {
  const [browserFiles, serverFiles] = partition(files, (file) => file.includes("e2e"));
  const inBrowser = files.length === 0 || browserFiles.length > 0;
  const onServer = files.length === 0 || serverFiles.length > 0;

  if (inBrowser) console.log(`Browser tests will use ${chromiumOptions().executablePath}`);
  await Promise.all([startBackend(stack), inBrowser && serveWebExport(stack)]);
  if (onServer) await run(["vitest", "run", "--project=rules", "--project=functions", ...serverFiles]);
  if (inBrowser) await run(["playwright", "test", ...browserFiles]);
}

runTool(async () => {
  const args = process.argv.slice(2);
  const stack = await prepareStack("test");
  await (args[0] === "serve" ? serve(stack, !args.includes("--no-app")) : test(stack, args));
});
