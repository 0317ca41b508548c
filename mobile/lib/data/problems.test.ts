import { FirebaseError } from "firebase/app";
import { expect, test } from "vitest";
import { describeProblem } from "./problems";

test.each([
  [
    new FirebaseError("permission-denied", "Missing or insufficient permissions."),
    "You don't have access to that. It may be private or gone.",
  ],
  [new FirebaseError("functions/already-exists", "That handle is taken [409]"), "That handle is taken"],
  [new TypeError("undefined is not a function"), "Something went wrong. Try again."],
])("describeProblem maps %s to a user-facing message", (error, expectedMessage) => {
  expect(describeProblem(error)).toBe(expectedMessage);
});
