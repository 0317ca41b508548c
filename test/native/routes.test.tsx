import { readdirSync } from "node:fs";
import { sep } from "node:path";
import { useAccountState } from "@context/account";
import { provideServices, type FirebaseClients } from "@context/services";
import { useSession } from "@context/session";
import { queryClient } from "@lib/data/queryClient";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { DEMO_OPERATOR } from "../../dev/stand-ins/demoOperator";
import { createNativeServices } from "../../release/app/nativeServices";
import { SAMPLE_DAY, SAMPLE_ID, SUSPENDED_ID, VISITOR_ID } from "./documents";

jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  ...jest.requireActual("./fakeFirestore").fakeFirestore,
}));
jest.mock("firebase/functions", () => ({
  httpsCallable: () => () => Promise.reject(new Error("Callables are unavailable in native tests")),
}));

const APP_DIRECTORY = "mobile/app";
const ACCOUNT = { email: "maya@example.com", isEmailVerified: false, hasPassword: true };

/** Each round lets one level of dependent queries resolve and render. */
const RENDER_ROUNDS = 10;

/** Returns "/vehicles/sample" for "vehicles/[id]/index.tsx". */
function getRoutePath(file: string) {
  const segments = file
    .replace(/\.tsx$/, "")
    .split(sep)
    .filter((segment) => segment !== "index" && !segment.startsWith("("))
    .map((segment) => segment.replace("[day]", SAMPLE_DAY).replace(/^\[.+\]$/, SAMPLE_ID));
  return `/${segments.join("/")}`;
}

function listRoutePaths(group: string) {
  return readdirSync(`${APP_DIRECTORY}/${group}`, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map(getRoutePath);
}

async function renderRoute(path: string, uid: string | null) {
  queryClient.clear();
  useSession.setState({ uid });
  useAccountState.setState({ account: uid ? ACCOUNT : null, prompt: null });
  renderRouter(APP_DIRECTORY, { initialUrl: path });
  for (let round = 0; round < RENDER_ROUNDS; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

const memberPaths = listRoutePaths("(member)");
const authPaths = listRoutePaths("(auth)");

// React logs every error that reaches an error boundary, so a crashed screen fails its test here.
const consoleError = jest.spyOn(console, "error");

beforeAll(() =>
  provideServices(
    createNativeServices({ auth: {} } as FirebaseClients, "https://photos.example.com", DEMO_OPERATOR),
  ),
);
beforeEach(() => consoleError.mockClear());
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

describe("signed in", () => {
  test.each(memberPaths)("%s renders for the owner", async (path) => {
    await renderRoute(path, SAMPLE_ID);
    expect(screen).toHavePathname(path);
    expect(screen.getAllByRole("button")).not.toHaveLength(0);
  });

  test.each(memberPaths)("%s renders for a visitor", async (path) => {
    await renderRoute(path, VISITOR_ID);
    expect(screen.getAllByRole("button")).not.toHaveLength(0);
  });

  test("a vehicle renders with its data", async () => {
    await renderRoute(`/vehicles/${SAMPLE_ID}`, SAMPLE_ID);
    expect(screen.getAllByText(/B16 Coilovers/)).not.toHaveLength(0);
  });
});

describe("signed out", () => {
  test.each(authPaths)("%s renders", async (path) => {
    await renderRoute(path, null);
    expect(screen).toHavePathname(path);
    expect(screen.getByRole("heading")).toBeOnTheScreen();
  });

  test.each(memberPaths)("%s redirects to the welcome screen", async (path) => {
    await renderRoute(path, null);
    expect(screen.getByRole("button", { name: "Start your garage" })).toBeOnTheScreen();
  });
});

test.each(authPaths)("%s redirects a member to the feed", async (path) => {
  await renderRoute(path, SAMPLE_ID);
  expect(screen).toHavePathname("/");
});

test.each(listRoutePaths("about"))("/about%s renders while signed out", async (path) => {
  await renderRoute(`/about${path}`, null);
  expect(screen).toHavePathname(`/about${path}`);
});

test.each([SAMPLE_ID, SUSPENDED_ID, "new-account"])("/delete-account renders for the uid %s", async (uid) => {
  await renderRoute("/delete-account", uid);
  expect(screen.getByRole("heading", { name: "Delete account" })).toBeOnTheScreen();
});

test("a suspended account is redirected to the reason for its suspension", async () => {
  await renderRoute("/garage", SUSPENDED_ID);
  expect(screen.getByText("No spam or scams")).toBeOnTheScreen();
});

test("an account without a profile is redirected to the first run", async () => {
  await renderRoute("/", "new-account");
  expect(screen.getByText("Pick your handle")).toBeOnTheScreen();
});

test("an unknown path renders the not-found screen", async () => {
  await renderRoute("/no/such/route", SAMPLE_ID);
  expect(screen.getByText("Wrong turn")).toBeOnTheScreen();
});

test("an expired session renders the sign-in prompt over the app", async () => {
  await renderRoute("/garage", SAMPLE_ID);
  await act(async () => useAccountState.setState({ prompt: "sessionExpired" }));
  expect(screen.getByText("Sign in again")).toBeOnTheScreen();
});
