import { join } from "node:path";
import type { BuildOptions } from "esbuild";

/** Cloud Functions takes one directory, so functions/ and domain/ go into one file. npm packages stay outside it. */
export const FUNCTIONS_BUNDLE = {
  bundle: true,
  packages: "external",
  platform: "node",
  // A *.data.json file is copied beside the bundle, and `import()` of it compiles to a lazy `require`.
  loader: { ".data.json": "copy" },
  supported: { "dynamic-import": false },
  target: "node20",
  sourcemap: true,
  tsconfig: join(__dirname, "../../tsconfig.base.json"),
} as const satisfies BuildOptions;
