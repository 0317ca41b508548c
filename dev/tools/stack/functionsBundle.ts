import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { context } from "esbuild";
import { FUNCTIONS_BUNDLE } from "../../../release/scripts/functionsBundle";
import { ROOT, type Stack } from "./layout";
import { onShutdown, Problem } from "./lifetime";

/** Bundles `entryPoint` and rebuilds it on every change. The emulator reloads the output. */
export async function watchFunctions(stack: Stack, entryPoint: string): Promise<void> {
  const bundler = await context({
    ...FUNCTIONS_BUNDLE,
    entryPoints: [join(ROOT, entryPoint)],
    outfile: join(stack.functionsFolder, "index.js"),
    define: { STACK: JSON.stringify(stack) },
    // Discovery does not inherit this setting, and without it Google's libraries probe for a metadata server.
    banner: { js: 'process.env.METADATA_SERVER_DETECTION = "none";' },
  });
  // Ctrl-C may have ended esbuild's own process already, and then this never settles.
  onShutdown(() => void bundler.dispose());
  await bundler.rebuild().catch(() => {
    throw new Problem("The functions do not build.");
  });
  await copyFile(join(ROOT, "functions/package.json"), join(stack.functionsFolder, "package.json"));
  await bundler.watch();
}
