import { parseSharedRoute } from "@domain/discovery/links";
import { addEventListener, getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";

/**
 * Opens, after sign-in, a shared link that the route guard redirected. `isMember` is undefined until the
 * session is known. The router itself opens links that arrive while it is true.
 */
export function useLinkAfterSignIn(isMember: boolean | undefined): void {
  const [launchRoute] = useState(() => parseSharedRoute(getLinkingURL()));
  const pendingRoute = useRef(launchRoute);
  const wasRedirected = useRef(false);

  useEffect(() => {
    if (isMember !== false) return;
    wasRedirected.current = true;
    const subscription = addEventListener("url", ({ url }) => {
      pendingRoute.current = parseSharedRoute(url) ?? pendingRoute.current;
    });
    return () => subscription.remove();
  }, [isMember]);

  useEffect(() => {
    if (!isMember) return;
    if (wasRedirected.current && pendingRoute.current)
      router.push(pendingRoute.current, { withAnchor: true });
    pendingRoute.current = null;
  }, [isMember]);
}
