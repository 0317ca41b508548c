import ipaddr from "ipaddr.js";

/**
 * Identifies a signed-out caller for rate limiting: its IPv4 address or its IPv6 /64 prefix. Uses the last
 * X-Forwarded-For entry, which Google's front end appends. The client controls the earlier entries.
 */
export function getClientNetwork(forwardedFor = ""): string {
  const address = forwardedFor.split(",").at(-1)?.trim() ?? "";
  if (!ipaddr.IPv6.isValid(address)) return address;
  const ipv6 = ipaddr.IPv6.parse(address);
  if (ipv6.isIPv4MappedAddress()) return ipv6.toIPv4Address().toString();
  return ipv6.toNormalizedString().split(":").slice(0, 4).join(":");
}
