import { expect, test } from "vitest";
import { attachPlates, searchAttendees, type Attendance } from "./attendance";

const ATTENDEES = attachPlates(
  [
    { user_id: "maya", user_handle: "boxer_maya" },
    { user_id: "walt", user_handle: "Mopar_Walt" },
  ] as Attendance[],
  [{ user_id: "maya", plate: "ABC-123", plate_region: "WA" }],
);

test.each([
  ["@mopar", ["Mopar_Walt"]],
  ["abc 123", ["boxer_maya"]],
  ["c12", ["boxer_maya"]],
  ["xyz", []],
])("searchAttendees matches %j to %j", (query, expectedHandles) => {
  expect(searchAttendees(ATTENDEES, query).map(({ user_handle }) => user_handle)).toEqual(expectedHandles);
});
