import { afterEach, expect, test, vi } from "vitest";
import { getInstallDefaults, installFormSchema } from "./install";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test("a form opened at 9 pm in Los Angeles starts on the local day", () => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  vi.setSystemTime("2025-03-04T21:00:00-08:00");
  expect(getInstallDefaults().installed_on).toBe("2025-03-04");
});

test.each([
  ["", null],
  ["0", 0],
  ["$1,200.50", 120_050],
])("a cost of %j is stored as %j cents", (cost_cents, expected) => {
  expect(installFormSchema.parse({ ...getInstallDefaults(), cost_cents }).cost_cents).toBe(expected);
});

test.each(["-50", "abc", "450-650"])("a cost of %j is an error on the cost field", (cost_cents) => {
  const { error } = installFormSchema.safeParse({ ...getInstallDefaults(), cost_cents });
  expect(error?.issues).toMatchObject([{ path: ["cost_cents"] }]);
});

test("a blank install date is stored as unknown", () => {
  expect(installFormSchema.parse(getInstallDefaults("installed", "")).installed_on).toBeNull();
});

test("a future install date is an error on the date field", () => {
  const { error } = installFormSchema.safeParse(getInstallDefaults("installed", "2999-01-01"));
  expect(error?.issues).toMatchObject([{ path: ["installed_on"], message: "That date is in the future" }]);
});

test("the hidden date of a planned part is ignored", () => {
  expect(installFormSchema.parse(getInstallDefaults("planned", "2999-01-01")).installed_on).toBeNull();
});
