import { expect, test } from "vitest";
import { readContent } from "../../../test/support/transferFixtures";
import type { ReadOptions } from "./readModList";

function readStates(statuses: string[], options?: ReadOptions) {
  const content = `Part,Status\n${statuses.map((status) => `Horn,${status}`).join("\n")}`;
  return readContent(content, options).rows.map((row) => row.state);
}

test.each([
  ["installed", ["", "Installed", "DONE", "✔️", "yes"]],
  ["ordered", ["On order", "Received", "waiting to install", "🛒", "📦"]],
  ["planned", ["Wishlist", "Not installed", "to be ordered", "📋", "ask Dave"]],
  ["removed", ["Removed", "Sold"]],
])("infers %s", (state, statuses) => {
  expect(readStates(statuses)).toEqual(statuses.map(() => state));
});

test("reads a blank among ticks as planned", () => {
  expect(readStates(["x", ""])).toEqual(["installed", "planned"]);
});

test("applies the owner's choice to a status in any letter case", () => {
  const options: ReadOptions = { states: new Map([["received", "installed"]]) };
  expect(readStates(["Received", "RECEIVED", "Ordered"], options)).toEqual([
    "installed",
    "installed",
    "ordered",
  ]);
});
