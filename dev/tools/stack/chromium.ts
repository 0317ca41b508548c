import type { LaunchOptions } from "@playwright/test";
import which from "which";
import { LOOPBACK } from "../../stand-ins/ports";
import { Problem } from "./lifetime";

export function chromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM ?? "chromium", { nothrow: true });
  if (!executablePath)
    throw new Problem("Chromium is not on the PATH. Add it, or set CHROMIUM to its program.");
  return {
    executablePath,
    args: [
      "--disable-gpu",
      "--disable-quic",
      // Every request to a host other than loopback fails. Firestore asks google.com for an image when it loses its connection.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK}`,
      "--no-proxy-server",
    ],
  };
}
