import { withFigures } from "@domain/vehicles/vehicle";
import { expect, test } from "vitest";
import { buildCost, buildLog, buildMilestone, buildRecord } from "../../../../test/support/buildLogFixtures";
import { renderBuildSheet, type BuildSheet } from "./renderBuildSheet";

/** Renders a vehicle whose every free-text field is `text`. */
function renderSheet(overrides: Partial<BuildSheet> = {}, text = "Text"): string {
  const record = buildRecord({ name: text, brand: text, part_number: text });
  return renderBuildSheet({
    vehicle: withFigures({
      id: "vehicle",
      owner_id: "owner",
      is_public: true,
      year: 1998,
      make: text,
      model: text,
      trim: text,
      nickname: text,
      description: text,
      photo_urls: [],
      odometer_unit: "mi",
      previously_owned: false,
      created_at: 0,
      updated_at: 0,
    }),
    log: buildLog({
      records: [record, buildRecord({ name: "Secret turbo", state: "planned" })],
      costs: { [record.id]: buildCost(record, { cost_cents: 123_456, private_note: "Secret order" }) },
      milestones: [buildMilestone({ title: text, note: text })],
    }),
    assets: { fonts: [], coverUrl: null },
    printedOn: "2025-06-15",
    includeCosts: false,
    includeTimeline: true,
    ...overrides,
  });
}

test("has no amount unless costs are included", () => {
  expect(renderSheet()).not.toContain("$");
});

test("has the costs when they are included", () => {
  expect(renderSheet({ includeCosts: true })).toContain("$1,234.56");
});

test("never has a private note or a planned part", () => {
  expect(renderSheet({ includeCosts: true })).not.toContain("Secret");
});

test.each([true, false])("has the timeline if includeTimeline is %s", (includeTimeline) => {
  expect(renderSheet({ includeTimeline }).includes("May 4, 2024")).toBe(includeTimeline);
});

test("escapes the owner's text in every field", () => {
  const html = renderSheet({}, "</title><script>");
  expect(html).not.toContain("<script>");
  expect(html).toContain("&lt;/title&gt;&lt;script&gt;");
});
