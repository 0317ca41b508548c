import { chunk } from "es-toolkit";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { decodeText } from "./encoding";
import { readTable, type TableSchema } from "./readTable";

const SCHEMA: TableSchema<"name" | "number"> = {
  headerNames: { name: ["name", "description"], number: ["part number"] },
  requiredColumns: ["name"],
};

function readRows(content: string | Buffer, chunkSize = 1024) {
  const byteChunks = chunk([...Buffer.from(content)], chunkSize).map((bytes) => Uint8Array.from(bytes));
  const table = readTable(decodeText(byteChunks), SCHEMA);
  return table && [...table.rows];
}

test.each([
  ["commas", "name,part_number\nÖhlins,0104\n"],
  ["semicolons and CRLF", "name;part_number\r\nÖhlins;0104\r\n"],
  ["pipes and CR", "name|part_number\rÖhlins|0104\r"],
  ["a UTF-8 byte order mark", "\ufeffname,part_number\nÖhlins,0104"],
  ["UTF-16 with tabs", Buffer.from("\ufeffname\tpart_number\nÖhlins\t0104", "utf16le")],
  ["other header names in another order", "Part #,Price, DESCRIPTION \n0104,5,Öhlins"],
  ["both a preferred and a fallback header", "description,name,part_number\nLong text,Öhlins,0104"],
  ["title rows", "sep=;\nPrice list, spring\n\nname;part_number\nÖhlins;0104"],
  ["blank rows and a repeated header", "name,part_number\n,\n\nname,part_number\nÖhlins,0104,,"],
  ["spaces around quoted cells", 'name, part_number\n "Öhlins" , "0104" '],
  ["decomposed accents", "name,part_number\nO\u0308hlins,0104"],
  ["a text formula", 'name,part_number\nÖhlins,="0104"'],
  ["a quoted text formula", 'name,part_number\nÖhlins,"=""0104"""'],
  ["padding and invisible characters", "name,part_number\n Öhlins\u00a0,\u200e0104"],
])("reads a table with %s", (_name, content) => {
  expect(readRows(content)).toMatchObject([{ values: { name: "Öhlins", number: "0104" } }]);
});

test("returns null without a header row", () => {
  expect(readRows("Öhlins,0104")).toBeNull();
});

test("counts the lines of a multiline cell", () => {
  expect(readRows('Title\nname\n"two\nlines"\nlast')?.map(({ line }) => line)).toEqual([3, 5]);
});

test.each([
  ["an unclosed quote", '"Big brake,1', /quotation mark/],
  ["an unquoted delimiter", "Pads, front,1", /3 cells/],
  ["Windows-1252 text", "Öhlins,1", /UTF-8/],
])("reports a row with %s and reads the next", (_name, row, expectedError) => {
  expect(readRows(Buffer.from(`name,part_number\n${row}\n"Rotor",2`, "latin1"))).toEqual([
    { line: 2, error: expect.stringMatching(expectedError) },
    { line: 3, values: { name: "Rotor", number: "2" } },
  ]);
});

test("reads back any cells, whatever the delimiter and the chunk size", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé ,;"\t\n') }).map((text) => `x${text}x`);
  const rows = fc.array(fc.tuple(cell, cell));
  fc.assert(
    fc.property(
      rows,
      fc.constantFrom(",", ";", "\t"),
      fc.integer({ min: 1, max: 40 }),
      (data, delimiter, chunkSize) => {
        const text = Papa.unparse([["name", "part number"], ...data], { delimiter });
        expect(readRows(text, chunkSize)).toMatchObject(
          data.map(([name, number]) => ({ values: { name, number } })),
        );
      },
    ),
  );
});
