const RESOURCE_PATH = /(\/(?:vehicles|users|parts|events)\/[\w-]+)\/?([^?#]*)/;

/** Returns the route of the build, profile, part or event that `url` links to, or null for any other URL. */
export function parseSharedRoute(url: string | null): string | null {
  const [, route, subpath] = RESOURCE_PATH.exec(url ?? "") ?? [];
  return route && !subpath ? route : null;
}
