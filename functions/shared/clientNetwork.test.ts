import { expect, test } from "vitest";
import { getClientNetwork } from "./clientNetwork";

test.each([
  ["an IPv4 address", "203.0.113.7", "203.0.113.7"],
  ["client-supplied entries", "198.51.100.1, 203.0.113.7", "203.0.113.7"],
  ["an IPv6 address", "2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2"],
  ["an IPv6 address with a compressed prefix", "2001:db8::aaaa:bbbb:cccc:dddd", "2001:db8:0:0"],
  ["an IPv4-mapped IPv6 address", "::ffff:203.0.113.7", "203.0.113.7"],
  ["a missing header", undefined, ""],
])("getClientNetwork handles %s", (_name, header, expected) => {
  expect(getClientNetwork(header)).toBe(expected);
});
