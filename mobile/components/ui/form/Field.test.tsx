import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Field } from "./Field";

test("an error is announced explicitly only on iOS, which has no live regions", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  render(
    <Field label="Year" error="Enter a year">
      {null}
    </Field>,
  );
  const expectedMessages = Platform.OS === "ios" ? ["Enter a year"] : [];
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
});
