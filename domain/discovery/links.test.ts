import { expect, test } from "vitest";
import { parseSharedRoute } from "./links";

test.each([
  ["wrenchfolio://vehicles/a-1", "/vehicles/a-1"],
  ["wrenchfolio:///users/boxer_maya", "/users/boxer_maya"],
  ["http://localhost:8081/events/e1/?from=chat", "/events/e1"],
  ["exp://127.0.0.1:8081/--/parts/p1", "/parts/p1"],
  ["wrenchfolio://vehicles/a-1/edit", null],
  ["wrenchfolio://vehicles/a-1/parts/add", null],
  ["wrenchfolio://sign-in", null],
  [null, null],
])("parseSharedRoute(%j) is %j", (url, expected) => {
  expect(parseSharedRoute(url)).toBe(expected);
});
