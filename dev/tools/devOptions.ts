import { statSync } from "node:fs";
import { parseArgs } from "node:util";
import { Problem } from "./stack/lifetime";

const OPTIONS = {
  reset: { type: "boolean" },
  catalog: { type: "string" },
  photos: { type: "string" },
  lan: { type: "boolean" },
} as const;

export interface DevOptions {
  forPhone: boolean;
  reset?: boolean;
  catalog?: string;
  photos?: string;
  lan?: boolean;
}

function parse([target, ...args]: string[]): DevOptions {
  try {
    return { forPhone: target === "phone", ...parseArgs({ args, options: OPTIONS }).values };
  } catch (error) {
    throw new Problem(
      `${(error as Error).message}. The options are --reset, --catalog DIR, --photos DIR and --lan.`,
    );
  }
}

export function readDevOptions(): DevOptions {
  const options = parse(process.argv.slice(2));
  for (const folder of [options.catalog, options.photos]) {
    if (folder !== undefined && !statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Problem(`There is no folder at ${folder}.`);
    }
  }
  if (options.lan && !options.forPhone) throw new Problem("--lan is for `npm run dev:phone`.");
  return options;
}
