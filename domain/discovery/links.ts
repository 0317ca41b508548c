const SHARED_ROUTE = /\/(?:vehicles|users|parts|events)\/[\w-]+(?=\/?(?:[?#]|$))/;

/** Returns the route of the build, profile, part or event that `url` links to, or null for any other URL. */
export function parseSharedRoute(url: string | null): string | null {
  return SHARED_ROUTE.exec(url ?? "")?.[0] ?? null;
}
