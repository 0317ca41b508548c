import type { Coordinates } from "@domain/events/geo";
import { cancelEvent } from "@functions/events/cancelEvent";
import type { Page } from "@playwright/test";
import { expect, goOffline, test } from "../support/browser";
import { buildProfile, getDestination, getTimesInDays } from "../support/eventFixtures";
import { storeEvent } from "../support/events";
import { getButton } from "../support/locators";
import { makeMember, createUniqueName } from "../support/members";

// Each test searches its own region, because tests share one database.
const ATLANTA = { lat: 33.749, lng: -84.388 };
const ST_LOUIS = { lat: 38.6273, lng: -90.1979 };
const DALLAS = { lat: 32.7831, lng: -96.8067 };
const BOSTON = { lat: 42.3584, lng: -71.0598 };
const NEW_ORLEANS = { lat: 29.9547, lng: -90.0751 };

function grantLocation({ lat, lng }: Coordinates) {
  return { geolocation: { latitude: lat, longitude: lng }, permissions: ["geolocation"] };
}

function storeEventNear(origin: Coordinates, miles: number, daysAhead = 7) {
  const overrides = {
    title: createUniqueName("Meet "),
    ...getDestination(origin, miles),
    ...getTimesInDays(daysAhead),
  };
  return storeEvent(buildProfile(), overrides);
}

function getEventCard(page: Page, { title }: { title: string }) {
  return page.getByRole("button", { name: `${title}, Meet` });
}

async function selectNearMe(page: Page) {
  await getButton(page, "Location: Anywhere").click();
  await getButton(page, "Near me").click();
}

test("acceptance check 9: location filter", async ({ signIn }) => {
  const nearEvent = await storeEventNear(ATLANTA, 10);
  const farEvent = await storeEventNear(ATLANTA, 80);
  const page = await signIn(await makeMember(), "/events", grantLocation(ATLANTA));

  await selectNearMe(page);
  await page.getByRole("radio", { name: "100 mi" }).click();
  await expect(getEventCard(page, farEvent)).toContainText("80 mi");

  await page.getByRole("radio", { name: "25 mi" }).click();
  await expect(getEventCard(page, nearEvent)).toContainText("10 mi");
  await expect(getEventCard(page, farEvent)).toBeHidden();
});

test("with location denied, a member searches a place and a date range", async ({ signIn }) => {
  const event = await storeEventNear(ST_LOUIS, 5, 20);
  const page = await signIn(await makeMember(), "/events", { permissions: [] });

  await selectNearMe(page);
  await expect(page.getByRole("heading", { name: "Location is off" })).toBeVisible();
  await getButton(page, "Search a place").click();
  await page.getByRole("searchbox").fill("saint louis");
  await expect(page.getByText("GeoNames.org, CC BY 4.0")).toBeVisible();
  await getButton(page, "St. Louis, MO").click();
  await expect(getEventCard(page, event)).toContainText("5 mi");

  await getButton(page, "Dates: Any date").click();
  await getButton(page, "This weekend").click();
  await expect(page.getByText("No events here yet")).toBeVisible();
  await getButton(page, "Host one").click();
  await expect(page.getByRole("heading", { name: "Host an event" })).toBeVisible();
});

test("a member pans the map, selects a pin and opens its event", async ({ signIn }) => {
  await storeEventNear(DALLAS, 0, 2);
  const event = await storeEventNear(DALLAS, 30, 3);
  const page = await signIn(await makeMember(), "/events", grantLocation(DALLAS));
  await selectNearMe(page);
  await expect(page.getByRole("heading", { name: /\d events near you/ })).toBeVisible();
  await page.getByRole("tab", { name: "Map" }).click();

  const pin = getButton(page, `Pin: ${event.title}`);
  const getPinX = async () => (await pin.boundingBox())?.x ?? NaN;
  const initialX = await getPinX();
  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(140, 400);
  await page.mouse.up();
  await expect.poll(getPinX).toBeCloseTo(initialX + 80, 0);

  await pin.click();
  await getEventCard(page, event).click();
  await expect(page.getByRole("heading", { name: event.title })).toBeVisible();
});

test("after a cold start offline, the last results open and joining is refused", async ({ signIn }) => {
  const event = await storeEventNear(BOSTON, 5);
  const page = await signIn(await makeMember(), "/events", grantLocation(BOSTON));
  await selectNearMe(page);
  await expect(getEventCard(page, event)).toContainText("5 mi");

  await goOffline(page);
  await page.reload();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await getEventCard(page, event).click();
  await getButton(page, "Join").click();
  await expect(page.getByText("You're offline — try again")).toBeVisible();
});

test("the list drops an event whose screen showed it as cancelled", async ({ signIn }) => {
  const event = await storeEventNear(NEW_ORLEANS, 5);
  const page = await signIn(await makeMember(), "/events", grantLocation(NEW_ORLEANS));
  await selectNearMe(page);
  await expect(getEventCard(page, event)).toContainText("5 mi");
  await cancelEvent(event.id);

  await getEventCard(page, event).click();
  await expect(page.getByText("This event was cancelled.")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByText("No events here yet")).toBeVisible();
});
