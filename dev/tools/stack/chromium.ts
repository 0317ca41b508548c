import type { LaunchOptions } from "@playwright/test";
import which from "which";
import { LOOPBACK } from "../../stand-ins/ports";
import { Problem } from "./lifetime";

/** Chromium uses only the last --disable-features switch, so this list repeats Playwright's after the first two. */
const DISABLED_FEATURES = [
  // These start a renderer for the address bar of every new context, even when headless.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

export function getChromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM ?? "chromium", { nothrow: true });
  if (!executablePath)
    throw new Problem("Chromium is not on the PATH. Add it, or set CHROMIUM to its program.");
  return {
    executablePath,
    args: [
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
      "--disable-gpu",
      "--disable-quic",
      // Every request to a host other than loopback fails. Firestore asks google.com for an image when it loses its connection.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK}`,
      "--no-proxy-server",
    ],
  };
}
