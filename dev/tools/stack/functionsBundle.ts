import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { context } from "esbuild";
import { FUNCTIONS_BUNDLE } from "../../../release/scripts/functionsBundle";
import { ROOT, type Stack } from "./layout";
import { onShutdown, Problem } from "./lifetime";

/** Bundles the development entry, and again after every change, which the emulator then loads. */
export async function watchFunctions(stack: Stack): Promise<void> {
  const bundler = await context({
    ...FUNCTIONS_BUNDLE,
    entryPoints: [join(ROOT, "dev/functions/index.ts")],
    outdir: stack.functionsFolder,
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
