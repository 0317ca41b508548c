import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readContent } from "../../../../test/support/transferFixtures";
import { formatMoney } from "../../../values/money";
import { buildImportEntry, importEntrySchema } from "../../import/entry";
import { parseSourceText } from "../parseSource";
import { readModList } from "../readModList";

const readRows = (text: string) => readContent(text).rows;
const readNames = (text: string) => readRows(text).map(({ name }) => name);

describe("an item", () => {
  test.each([
    "- Coilovers - $1,200",
    "-Coilovers $1200.00",
    "* **Coilovers** ($1,200)",
    "[*][b]Coilovers[/b] [$1.2k]",
    "•\tCoilovers\t1.200,00 €",
    "3) Coilovers....1200$",
    "- [x] Coilovers: 1,200",
    "✅ Coilovers (~$1,200)",
    "<li>Coilovers — USD 1200</li>",
    "$1,200 - Coilovers",
    "Coilovers, $1,200",
  ])("reads the name and price of %j", (line) => {
    expect(readRows(line)).toMatchObject([
      { name: "Coilovers", cost_cents: 120_000, state: "installed", notes: null },
    ]);
  });

  test.each([
    "Walbro 255",
    "Enkei RPF1 17x9 +35",
    "Steelies 17 x 9",
    "Wildpeak 285/70/17",
    "Mud tires 31/10/15",
    "Toyo 35x12.50",
    "Final drive - 4.10",
    "Eibach 10-77-011-02-22",
    "-6AN fuel line",
    "2.5 inch test pipe",
    "4x4 badge",
    "4 x 100 hub spacers",
    "Calipers from a BMW X5",
    "1967 Shelby hood",
    "Total Seal rings",
    "Free flow muffler",
    "Brake pads, front",
    "Tint 20%",
  ])("keeps %j whole", (name) => {
    expect(readRows(`- ${name}`)).toMatchObject([{ name, cost_cents: null, quantity: 1, date: null }]);
  });

  test.each([
    ["4x Plugs $48", { quantity: 4, cost_cents: 4800 }],
    ["Plugs (x4) @ $12 each", { quantity: 4, cost_cents: 4800 }],
    ["Plugs 4 x $12", { quantity: 4, cost_cents: 4800 }],
    ["Plugs 4 @ $12 = $48", { quantity: 4, cost_cents: 4800 }],
    ["Plugs: 4 for $48", { quantity: 4, cost_cents: 4800 }],
    ["Plugs - was $60, paid $48", { cost_cents: 4800 }],
    ["Plugs - est. $60", { cost_cents: null, notes: "est. $60" }],
    ["Plugs - free", { cost_cents: 0 }],
    ["Plugs - $48, one step colder", { notes: "one step colder" }],
    ["Plugs (P/N 97-506)", { part_number: "97-506" }],
    ["Plugs, order #A10293", { notes: "order #A10293", part_number: null }],
    ["Plugs (bought from Dave, 555-0142) - $48", { notes: "bought from Dave, 555-0142", cost_cents: 4800 }],
    ["Plugs, bought from Dave for $48", { notes: "bought from Dave", cost_cents: 4800 }],
    ["Plugs bought from Mike, not installed", { notes: "bought from Mike", state: "planned" }],
    ["Plugs bought from Dave on 2024-05-04 x4 48 USD", { date: "2024-05-04", quantity: 4, cost_cents: 4800 }],
    ["Plugs, paid 48 cash", { notes: "paid 48 cash" }],
    ["[url=https://shop.example/p]Plugs[/url]", { notes: "https://shop.example/p" }],
    ["Plugs (installed Aug 3rd, 2022)", { date: "2022-08-03", state: "installed" }],
    ["3/14/21 - Plugs", { date: "2021-03-14" }],
    ["Plugs (sold 1/15/2023)", { state: "removed", removed_on: "2023-01-15" }],
    ["Plugs - on order", { state: "ordered" }],
    ["Plugs (someday)", { state: "planned" }],
    ["Plugs - need to install", { state: "ordered" }],
    ["6/21/21 - removed Plugs", { state: "removed", removed_on: "2021-06-21" }],
    ["6/21/21 - sold Plugs for $30", { state: "removed", cost_cents: null, notes: "sold for $30" }],
    ["Plugs from Dave (555-867-5309) $48", { notes: "from Dave (555-867-5309)", cost_cents: 4800 }],
    ["Plugs - got them off eBay for $48", { notes: "got them off eBay", cost_cents: 4800 }],
    ["[ ] Plugs", { state: "planned" }],
    ["~~Plugs~~", { state: "removed" }],
  ])("takes the details out of %j", (line, expected) => {
    expect(readRows(`- ${line}`)).toMatchObject([{ name: "Plugs", ...expected }]);
  });

  test.each(["Mats $90-120", "Sway bars $250/$230"])("reports the unclear price of %j", (line) => {
    expect(readContent(`- Horn\n- ${line}`).problems).toMatchObject([{ row: 2, column: "Cost" }]);
  });
});

describe("prices without a currency", () => {
  test("are read if most lines set them off alike", () => {
    expect(readRows("Carb - 420\nCam - 310\nMSD 8360").map((row) => row.cost_cents)).toEqual([
      42_000,
      31_000,
      null,
    ]);
  });

  test.each(["- Injectors - 1000\n- Horn\n- Mats", "Coilovers 1200\nTint 200"])(
    "stay in the name with a warning in %j",
    (text) => {
      const { rows, warnings } = readContent(text);
      expect(rows[0]?.cost_cents).toBeNull();
      expect(warnings).toMatchObject([
        { column: "Cost", reason: expect.stringContaining("kept in the name") },
      ]);
    },
  );
});

describe("headings", () => {
  test.each([
    "Brakes:",
    "BRAKES",
    "Brakes",
    "## Brakes",
    "**Brakes**",
    "*Brakes*",
    "[B][U]Brakes[/U][/B]",
    "=== Brakes ===",
    "[Brakes]",
    "Brakes\n------",
    "Brakes - $500",
  ])("%j gives its category to the parts below", (heading) => {
    expect(readRows(`${heading}\n- Hawk HPS`)).toMatchObject([{ name: "Hawk HPS", category: "brakes" }]);
  });

  test("a status heading above other headings applies to all their parts", () => {
    const rows = readRows("Engine:\n- Cam\n\nWishlist\nEngine:\n- Turbo\nBrakes:\n- Calipers");
    expect(rows.map((row) => row.state)).toEqual(["installed", "planned", "planned"]);
  });

  test("a section below a wishlist is planned, under a status that the owner can change separately", () => {
    expect(readContent("Future mods:\n- Turbo\nBrakes:\n- Calipers").statuses).toMatchObject([
      { label: "Future mods", state: "planned" },
      { label: "Below “Future mods”", state: "planned" },
    ]);
  });

  test("a status heading ends at the next one", () => {
    const rows = readRows("Wishlist:\n- Turbo\nInstalled:\n- Calipers");
    expect(rows.map((row) => row.state)).toEqual(["planned", "installed"]);
  });

  test.each(["Parts I want:", "Parts I want", "Still need to buy", "What's next?"])(
    "%j is a status heading, not prose",
    (heading) => {
      const rows = readRows(`- Cam\n\n${heading}\n- Turbo`);
      expect(rows.map((row) => row.state)).toEqual(["installed", "planned"]);
    },
  );

  test.each(["What should I do next?", "Here's what I've bought so far:"])(
    "the sentence %j sets no status",
    (sentence) => {
      expect(readRows(`${sentence}\nEngine:\n- Cam`)).toMatchObject([{ state: "installed" }]);
    },
  );

  test("a section below removed parts is installed", () => {
    const rows = readRows("Removed:\n- Airbox\nWheels:\n- RPF1");
    expect(rows.map((row) => row.state)).toEqual(["removed", "installed"]);
  });

  test.each([
    ["Exhaust (ordered)", "ordered"],
    ["Wishlist: Exhaust", "planned"],
  ])("%j is a part, not a status heading", (line, state) => {
    expect(readRows(`Coilovers\n${line}`)[1]).toMatchObject({ name: "Exhaust", state });
  });

  test("date headings date the parts below them", () => {
    const rows = readRows("3/14/2021\n- Cam\n\n5/22/2021:\n- Turbo");
    expect(rows.map((row) => row.date)).toEqual(["2021-03-14", "2021-05-22"]);
  });

  test("a single date line dates no part", () => {
    expect(readRows("3/14/2021\n- Cam")).toMatchObject([{ date: null }]);
  });

  test("details of the vehicle are skipped", () => {
    expect(readNames("Mileage: 88,200\nColor: Silver\n- Intake $300")).toEqual(["Intake"]);
  });

  test("category words in a plain list are parts", () => {
    expect(readNames("intake\nexhaust\ncoilovers\nwheels")).toEqual([
      "intake",
      "exhaust",
      "coilovers",
      "wheels",
    ]);
  });

  test("a greeting, a title, totals and a sign-off are skipped", () => {
    const post =
      "Hey guys, here's the car\n2003 350Z Track\n- Plenum $300\nEngine total $300\nTotal so far: ~$4k\nSent from my phone";
    expect(readNames(post)).toEqual(["Plenum"]);
  });
});

test.each([
  ["'06 STI | Cobb AP | Walbro 255", ["Cobb AP", "Walbro 255"]],
  ["Airbox // Headers // KW V3", ["Airbox", "Headers", "KW V3"]],
  [
    "Wheels: Ray10, 17x8.5, bronze, Lug nuts (black, steel)",
    ["Ray10, 17x8.5, bronze", "Lug nuts (black, steel)"],
  ],
  ["- Sliders ($850), Skids ($1,120)", ["Sliders", "Skids"]],
  ["[list][*]Horn[*]Mats[/list]", ["Horn", "Mats"]],
  ['name\n"Pads, front"\nRotors', ["Pads, front", "Rotors"]],
])("splits %j into its parts", (text, names) => {
  expect(readNames(text)).toEqual(names);
});

test("reads back any combination of bullet, name and price style", () => {
  const item = fc.record({
    bullet: fc.constantFrom("", "- ", "* ", "• ", "[*]", "1. ", "✓ "),
    name: fc.constantFrom(
      "Walbro 255",
      "RPF1 18x9.5 +38",
      "PS4S 255/40R17",
      '3" downpipe',
      "K&N 33-2304",
      "Clutch Stage 2",
    ),
    template: fc.constantFrom(" %", " - %", ": %", " (%)", " [%]", "...%"),
    cost_cents: fc.integer({ min: 0, max: 9_999_999 }),
  });
  fc.assert(
    fc.property(fc.array(item, { minLength: 1 }), (items) => {
      const lines = items.map(
        ({ bullet, name, template, cost_cents }) =>
          bullet + name + template.replace("%", () => formatMoney(cost_cents)),
      );
      expect(readRows(lines.join("\n"))).toMatchObject(
        items.map(({ name, cost_cents }) => ({ name, cost_cents })),
      );
    }),
    { numRuns: 500 },
  );
});

describe("for arbitrary text", () => {
  const token = fc.constantFrom(
    ..."\n\n,,;\t|\"()[]$-:*x' ".split(""),
    "Part",
    "Cost",
    "Date",
    "Engine",
    "Total",
    "Horn",
    "12",
    "1/2/2020",
    "sold",
  );
  const sources = fc
    .string({ unit: token, maxLength: 60, size: "max" })
    .map(parseSourceText)
    .filter((source) => "value" in source)
    .map((source) => source.value);

  test("every row is read, reported or listed as skipped", () => {
    fc.assert(
      fc.property(sources, (source) => {
        const { rows, skippedRows, problems, question } = readModList(source, { dateOrder: "mdy" });
        fc.pre(question === null);
        const handledIndexes = [...rows, ...skippedRows].map(({ index }) => index);
        const lostRows = source.rows.filter(
          ({ number }, index) =>
            !handledIndexes.includes(index) && !problems.some(({ row }) => row === number),
        );
        expect(lostRows).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test("the server accepts every row that is read", () => {
    fc.assert(
      fc.property(sources, (source) => {
        const { rows } = readModList(source, { dateOrder: "mdy" });
        expect(
          rows.filter((row) => !importEntrySchema.safeParse(buildImportEntry(row, null)).success),
        ).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
