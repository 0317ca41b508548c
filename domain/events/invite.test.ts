import { expect, test } from "vitest";
import { parseInvite } from "./invite";

const EVENT_ID = "3f2b8c1e-9a4d-4e6f-8b7a-0c1d2e3f4a5b";

test.each([
  ` ${EVENT_ID}\n`,
  EVENT_ID.toUpperCase(),
  `wrenchfolio://events/${EVENT_ID}`,
  `Dyno Day on Wrenchfolio: wrenchfolio:///events/${EVENT_ID}. See you there!`,
])("parseInvite finds the event id in %j", (text) => {
  expect(parseInvite(text)).toEqual({ value: EVENT_ID });
});

test.each(["", "dyno day", EVENT_ID.slice(0, -1)])("parseInvite rejects %j", (text) => {
  expect(parseInvite(text)).toEqual({ problem: "Paste the whole invite code or link" });
});
