import { join } from "node:path";
import type { BuildOptions } from "esbuild";

/** Cloud Functions takes one folder, so functions/ and domain/ go into one file. npm packages stay outside it. */
export const FUNCTIONS_BUNDLE = {
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20",
  sourcemap: true,
  tsconfig: join(__dirname, "../../tsconfig.base.json"),
} as const satisfies BuildOptions;
