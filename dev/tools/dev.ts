import { serveWebFromSource } from "./stack/app";
import { prepareStack, startBackend } from "./stack/backend";
import { runTool, untilInterrupted } from "./stack/lifetime";

runTool(async () => {
  const stack = await prepareStack("dev", { keepData: !process.argv.includes("--reset") });
  console.log("Starting the emulators and bundling the app…");
  await Promise.all([startBackend(stack), serveWebFromSource(stack)]);
  console.log(`Ready at ${stack.appUrl}`);
  await untilInterrupted();
});
