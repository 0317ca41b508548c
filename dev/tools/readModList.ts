import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { DATE_ORDERS } from "@domain/transfer/reader/dates";
import { parseSourceFile } from "@domain/transfer/reader/parseSource";
import { readModList } from "@domain/transfer/reader/readModList";
import { pick } from "es-toolkit";
import { InputError, runScript } from "../../release/scripts/command";

const USAGE = "Usage: npm run -s modlist:read -- FILE [--dates dmy|mdy]";
const OUTPUT_KEYS = ["name", "brand", "part_number", "category", "date", "cost_cents", "notes"] as const;

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { dates: { type: "string" } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values.dates);
  if (!path || positionals.length > 1 || (values.dates !== undefined && !dateOrder))
    throw new InputError(USAGE);

  // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? "", path)).catch((error: Error) => {
    throw new InputError(`Cannot read ${path}: ${error.message}`);
  });
  const source = parseSourceFile(bytes);
  if ("problem" in source) throw new InputError(`${path}: ${source.problem}`);

  const { rows, problems, warnings, question, ambiguousDate } = readModList(source.value, { dateOrder });
  if (question === "name_column") {
    throw new InputError(
      `${path}: no column holds the part names. The columns are: ${source.value.headers.join(", ")}. Rename one to "Part name".`,
    );
  }
  if (question === "date_order" && ambiguousDate) {
    const { row, text, readings } = ambiguousDate;
    throw new InputError(
      `${path}, row ${row}: the date "${text}" is ambiguous. Pass --dates mdy for ${readings.mdy} or --dates dmy for ${readings.dmy}.`,
    );
  }
  const output = { rows: rows.map((row) => pick(row, OUTPUT_KEYS)), problems: [...problems, ...warnings] };
  console.log(JSON.stringify(output, null, 2));
  if (rows.length === 0) throw new InputError(`${path}: no row could be read. See "problems".`);
});
