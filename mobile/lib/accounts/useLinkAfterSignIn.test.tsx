import { beforeEach, expect, jest, test } from "@jest/globals";
import { renderHook } from "@testing-library/react-native";
import { addEventListener, getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useLinkAfterSignIn } from "./useLinkAfterSignIn";

jest.mock("expo-router", () => ({ router: { push: jest.fn() } }));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const getOpenedRoutes = () => jest.mocked(router.push).mock.calls.map(([route]) => route);

/** Returns a setter of the hook's `isMember` argument. */
function launchApp(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  return renderHook(useLinkAfterSignIn, { initialProps: undefined }).rerender;
}

beforeEach(() => void jest.clearAllMocks());

test("a launch link opens after the first sign-in only", () => {
  const setIsMember = launchApp("wrenchfolio://vehicles/v1");
  for (const isMember of [false, true, false, true]) setIsMember(isMember);
  expect(getOpenedRoutes()).toEqual(["/vehicles/v1"]);
});

test("a link received while signed out opens after sign-in", () => {
  const setIsMember = launchApp(null);
  setIsMember(false);
  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: "wrenchfolio://users/kenji" });
  setIsMember(true);
  expect(getOpenedRoutes()).toEqual(["/users/kenji"]);
});

test("a signed-in launch leaves the link to the router", () => {
  launchApp("wrenchfolio://vehicles/v1")(true);
  expect(getOpenedRoutes()).toEqual([]);
});
