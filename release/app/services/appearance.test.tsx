import { useThemeChoice } from "@context/theme";
import { Appearance } from "react-native";
import { syncNativeAppearance } from "./appearance";

const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

beforeAll(syncNativeAppearance);

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("the %s theme sets the native color scheme to %s", (choice, expected) => {
  useThemeChoice.setState({ choice });
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
