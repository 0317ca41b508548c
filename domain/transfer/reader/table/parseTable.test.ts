import { omit, range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { readContent } from "../../../../test/support/transferFixtures";

const CLEAN = 'Part,Brand,Date,Cost\nCoilovers,Öhlins,2024-03-15,2590.50\n"Pads, front",Hawk,2023-11-02,89\n';

const readRows = (content: string | Buffer) => readContent(content).rows.map((row) => omit(row, ["index"]));
const readNames = (content: string) => readRows(content).map(({ name }) => name);

test("reads a clean CSV", () => {
  expect(readRows(CLEAN)).toMatchObject([
    { name: "Coilovers", brand: "Öhlins", category: "suspension", date: "2024-03-15", cost_cents: 259_050 },
    { name: "Pads, front", brand: "Hawk", category: "brakes", date: "2023-11-02", cost_cents: 8900 },
  ]);
});

test.each([
  [
    "Excel's CSV UTF-8",
    '\ufeffPart,Brand,Date,Cost\r\nCoilovers,Öhlins,3/15/2024," $2,590.50 "\r\n"Pads, front",Hawk,11/2/2023, $89.00 \r\n,,,\r\n',
  ],
  [
    "Excel's Unicode Text",
    Buffer.from(
      "\ufeffPart\tBrand\tDate\tCost\r\nCoilovers\tÖhlins\t15-Mar-24\t2590.5\r\nPads, front\tHawk\t2-Nov-23\t89",
      "utf16le",
    ),
  ],
  [
    "a German locale",
    "sep=;\nTeil;Hersteller;Datum;Preis\nCoilovers;Öhlins;15.03.2024;2.590,50 €\nPads, front;Hawk;02.11.2023;89,- €",
  ],
  [
    "a French locale",
    "Part;Brand;Date;Cost\nCoilovers;Öhlins;15/03/2024;2\u202f590,5\nPads, front;Hawk;02/11/2023;89",
  ],
  [
    "unformatted cells",
    "Part\tBrand\tDate\tCost\nCoilovers\tÖhlins\t45366\t2.5905E+03\nPads, front\tHawk\t45232\t88.99999999",
  ],
  ["title rows", `My Miata,,,\nDate,2025-01-01\n\n${CLEAN}`],
  ["decomposed accents", CLEAN.normalize("NFD")],
  [
    "other headers in another order",
    "PRICE PAID (USD)\tInstalled\tMfr.\tMod\n2590.50\t2024/03/15\tÖhlins\tCoilovers\n\n89\tNov 2, 2023\tHawk\tPads, front",
  ],
  [
    "a Markdown table",
    "| **Part** | Brand | Date | Cost |\n|:--|--|--|--:|\n| Coilovers | Öhlins | 2024-03-15 | $2,590.50 |\n| Pads, front | Hawk | 2023-11-02 | $89 |",
  ],
  [
    "stacked tables with different column orders",
    "Part;Brand;Date;Cost\nCoilovers;Öhlins;2024-03-15;2590.50\n\nPrice;Date;Brand;Item\n89;2023-11-02;Hawk;Pads, front",
  ],
  ["no header", CLEAN.slice(CLEAN.indexOf("\n"))],
  ["a total row", `${CLEAN}Total,,,2679.50`],
  ["an unlabelled total row", `${CLEAN},,,2679.50`],
])("gives the same rows for %s", (_name, content) => {
  expect(readRows(content)).toEqual(readRows(CLEAN));
});

describe("columns", () => {
  test.each(["Est. Cost", "Cost (est.)", "Budget", "List price"])("never takes %s as the cost", (header) => {
    const rows = readRows(`Item,${header},Actual\nMuffler,$60,$54.10\nTail pipe,$40,`);
    expect(rows.map((row) => row.cost_cents)).toEqual([5410, null]);
  });

  test.each([
    ["Part,Description\nAP-004,Tuner", { name: "Tuner", part_number: "AP-004" }],
    ["Part,Description\nTuner,Bought used", { name: "Tuner", notes: "Bought used" }],
    ["Item,Description\n1,Tuner", { name: "Tuner" }],
    ["Part,Installed\nTuner,no", { state: "planned", date: null }],
    ["Part,Qty,Price,Total\nPlugs,4,12,48", { quantity: 4, cost_cents: 4800 }],
    ["Part,Qty,Unit price\nPlugs,4,12.25", { quantity: 4, cost_cents: 4900 }],
    ["Part,Qty\nOil,5 qt", { quantity: 1, remarks: ["Quantity: 5 qt"] }],
    ["Part,Part#,Cost,Date\nOil,-,n/a,?", { part_number: null, cost_cents: null, date: null }],
    ["Part,Cost\nOil,0", { cost_cents: 0 }],
    ["Part,Category\nPilot Sport 255/40R17,Wheels & Tires", { category: "tires" }],
  ])("reads %j", (content, expected) => {
    expect(readRows(content)).toMatchObject([expected]);
  });

  test.each(["Price (each)", "Cost/ea", "Price/Unit", "Cost (per unit)", "Paid (each)"])(
    "multiplies %s by the quantity",
    (header) => {
      expect(readRows(`Part,Qty,${header}\nTires,4,212.00`)).toMatchObject([{ cost_cents: 84_800 }]);
    },
  );

  test.each(["Purchased", "Ordered?", "Removed", "Paid"])(
    "leaves out a yes/no column named %s, with a warning",
    (header) => {
      expect(readContent(`Part,${header}\nSeats,Yes\nMats,No`)).toMatchObject({
        problems: [],
        warnings: [{ column: header, reason: expect.stringContaining("read it as Status") }],
      });
    },
  );

  test("warns that a price beside a quantity may be per unit", () => {
    expect(readContent("Part,Qty,Price\nTires,4,212").warnings).toMatchObject([
      { column: "Price", reason: expect.stringContaining("Cost each") },
    ]);
  });

  test("reads a part with only an order date as ordered", () => {
    const rows = readRows("Part,Date Ordered,Date Installed\nHeader,1/15/2023,2/20/2023\nTuner,3/18/2023,");
    expect(rows).toMatchObject([
      { state: "installed", date: "2023-02-20" },
      { state: "ordered", date: "2023-03-18" },
    ]);
  });

  test("keeps the notes of a headerless table out of the name", () => {
    expect(readRows("Coilovers\tOrder 114-2231 from Dave, 555-0142\t$1,195.00")).toMatchObject([
      { name: "Coilovers", brand: null, notes: "Order 114-2231 from Dave, 555-0142" },
    ]);
  });

  test("keeps notes that name a kind of part out of the name", () => {
    expect(readNames("Enkei RPF1 17x9\twheels from Dave 555-0142\t$1200")).toEqual(["Enkei RPF1 17x9"]);
  });

  test("reads a brand with digits in a headerless table", () => {
    expect(readRows("27WON Performance\tCold Air Intake System\t$400")).toMatchObject([
      { brand: "27WON Performance", name: "Cold Air Intake System" },
    ]);
  });

  test("leaves the choice between two unnamed price columns to the owner", () => {
    const { rows, warnings } = readContent("Muffler,$60,$54.10\nTail pipe,$40,$38.00");
    expect(rows.map((row) => row.cost_cents)).toEqual([null, null]);
    expect(warnings.map(({ column }) => column)).toEqual([null, "Column 2", "Column 3"]);
  });

  test("asks for the name column if no header names it", () => {
    expect(readContent("Thing,Damage\nSeats,$300\nMats,$40").question).toBe("name_column");
  });

  test("adds a remapped column to the notes under its header", () => {
    const { rows } = readContent("Part,Notes,Shop\nSeats,Torn,Junkyard", {
      fields: ["name", "notes", "notes"],
    });
    expect(rows[0]?.notes).toBe("Torn\nShop: Junkyard");
  });

  test("warns that another currency is not converted", () => {
    expect(readContent("Part,Cost\nSeats,£300").warnings).toEqual([
      { row: null, column: "Cost", reason: expect.stringContaining("£") },
    ]);
  });
});

describe("headings and subtotals", () => {
  test.each([
    "Front brakes:,,",
    "SUSPENSION,,",
    "Option B: Buy used,,",
    "Interior:,$0.00,FALSE",
    "Subtotal - Repair:,$450-650,",
    "Engine total,$900,",
    "Budget,5000,",
    "Remaining,4630,",
    "Sales tax,25,",
    ",$0.00,FALSE",
  ])("skips %s", (row) => {
    expect(readContent(`Part,Cost,Done\n${row}\nWidget,5,TRUE`)).toMatchObject({
      rows: [{ name: "Widget" }],
      problems: [],
    });
  });

  test.each(["Total Seal piston rings,129", "Floor mats,", "Exhaust,", "Engine,3400"])("keeps %s", (row) => {
    expect(readNames(`Part,Cost\n${row}\nCoilovers,5`)).toHaveLength(2);
  });

  test("skips a heading that carries the sum of its rows", () => {
    expect(readNames("Part,Cost\nEngine,1000\nCams,700\nBelt,300")).toEqual(["Cams", "Belt"]);
  });

  test.each([
    ["Future mods", "planned"],
    ["My WRX wishlist", "planned"],
    ["WRX build plan", "installed"],
    ["Mods & wishlist", "installed"],
    ["Wishlist,2000", "installed"],
  ])("under the title %j a part without a status is %s", (title, state) => {
    expect(readRows(`${title}\nPart,Cost\nSeats,2400`)).toMatchObject([{ state }]);
  });

  test("reads a skipped row that the owner restores", () => {
    expect(readContent("Part,Cost\nEngine,\nCams,700", { restoredIndexes: [0] }).rows).toHaveLength(2);
  });

  test("ignores the category of a heading that most of a long section contradicts", () => {
    const rows = readRows(`Part,Cost\nWheels:,\n${"Head gasket,5\n".repeat(30)}`);
    expect(rows[0]?.category).toBe("engine");
  });
});

describe("problems", () => {
  test.each([
    ["Seats,450-650,,", "Price", /"450-650": Enter one amount/],
    ["Seats,-50,,", "Price", /negative/],
    ["Seats,1.200,,", "Price", /1,200 or 1.20/],
    ["Seats,#REF!,,", "Price", /#REF!/],
    ["Seats,,2023-02-30,", "When", /full date/],
    ["Seats,,2099-01-01,", "When", /future/],
    ["Seats,,,1.00005E+09", "SKU", /rounded/],
    [",50,2023-01-01,", "Item", /no name/],
    [`${"x".repeat(241)},,,`, "Item", /240 characters/],
    ["Seats,$1,200,,", null, /5 cells/],
    ['"Seats,,,', null, /quotation mark/],
    ["Öhlins,,,", null, /UTF-8/],
  ])("names the row, column and reason in case %#", (row, column, reason) => {
    const modList = readContent(Buffer.from(`Item,Price,When,SKU\nMats,40,,\n${row}\nHorn,20,,`, "latin1"));
    expect(modList).toMatchObject({
      rows: [{ name: "Mats" }, { name: "Horn" }],
      problems: [{ row: 3, column, reason: expect.stringMatching(reason) }],
    });
  });

  test("counts a multiline cell as one row", () => {
    expect(readContent('Part,Notes,Cost\nMats,"a\nb",1\nHorn,,x').problems[0]?.row).toBe(3);
  });
});

describe("limits", () => {
  const buildCsv = (rowCount: number) =>
    `Part,Cost\nEngine:,\n${range(rowCount)
      .map((index) => `Bolt ${index},1`)
      .join("\n")}`;

  test("reads 2,000 parts", () => {
    expect(readRows(buildCsv(2000))).toHaveLength(2000);
  });

  test.each([
    ["2,001 parts", buildCsv(2001), /2,000 parts/],
    ["one byte over 2 MB", "x".repeat(2 * 1024 * 1024 + 1), /2 MB/],
    ["an empty file", "", /empty/],
    ["a header alone", "Part,Cost\n", /No parts/],
    ["a workbook", Buffer.from("504b03041400", "hex"), /CSV UTF-8/],
    ["a PDF", "%PDF-1.7", /isn't a CSV/],
    ["an image", Buffer.from("89504e470d0a1a0a0000000d494844520000", "hex"), /isn't a text file/],
    ["UTF-16 without a byte order mark", Buffer.from(CLEAN, "utf16le"), /UTF-16/],
  ])("refuses %s", (_name, content, message) => {
    expect(() => readContent(content)).toThrow(message);
  });
});
