import { checkAppBundles } from "./release/checkAppBundles";
import { checkFunctionsBundle } from "./release/checkFunctionsBundle";
import { Problem, runTool } from "./stack/lifetime";

runTool(async () => {
  const [target] = process.argv.slice(2);
  if (target && target !== "app" && target !== "functions") {
    throw new Problem(`Unknown target "${target}". Pass "app", "functions" or nothing for both.`);
  }
  if (target !== "functions") await checkAppBundles();
  if (target !== "app") await checkFunctionsBundle();
});
