/**
 * Identifies a signed-out caller for rate limiting: its IPv4 address or its IPv6 /64 prefix. Uses the last
 * X-Forwarded-For entry, which Google's front end appends. The client controls the earlier entries.
 */
export function getClientNetwork(forwardedFor = ""): string {
  const address = forwardedFor.split(",").at(-1)?.trim() ?? "";
  return address.split(":").slice(0, 4).join(":");
}
