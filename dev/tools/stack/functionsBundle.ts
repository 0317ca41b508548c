import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { context } from "esbuild";
import { FUNCTIONS_BUNDLE } from "../../../release/scripts/functionsBundle";
import { ROOT, type Stack } from "./layout";
import { onShutdown, Problem } from "./lifetime";

export interface FunctionsBuild {
  /** Starts rebuilding on every source change. The emulator reloads the output. */
  watchFunctions(): Promise<void>;
}

export async function buildFunctions(stack: Stack, entryPoint: string): Promise<FunctionsBuild> {
  const bundler = await context({
    ...FUNCTIONS_BUNDLE,
    entryPoints: [join(ROOT, entryPoint)],
    outfile: join(stack.functionsDirectory, "index.js"),
    define: { STACK: JSON.stringify(stack) },
    // Discovery does not inherit this setting, and without it Google's libraries probe for a metadata server.
    banner: { js: 'process.env.METADATA_SERVER_DETECTION = "none";' },
  });
  // Not awaited: `dispose` never settles if Ctrl-C has already terminated the esbuild process.
  onShutdown(() => void bundler.dispose());
  await bundler.rebuild().catch(() => {
    throw new Problem("The functions failed to build.");
  });
  await copyFile(join(ROOT, "functions/package.json"), join(stack.functionsDirectory, "package.json"));
  return { watchFunctions: () => bundler.watch() };
}
