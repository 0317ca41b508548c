import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getSmtpUrl } from "../../../test/support/smtpServer";
import { LOOPBACK } from "../../stand-ins/ports";
import { prepareStack } from "../stack/backend";
import { startEmulators } from "../stack/emulators";
import { onShutdown } from "../stack/lifetime";
import { runCommand } from "../stack/processes";

/** Builds and installs the release functions outside the workspace, as a deploy does, and runs test/release on them. */
export async function checkFunctionsBundle(): Promise<void> {
  const stack = await prepareStack("test");
  const directory = await mkdtemp(join(tmpdir(), "wrenchfolio-functions-"));
  onShutdown(() => rm(directory, { recursive: true, force: true }));

  await runCommand(["tsx", "release/scripts/buildFunctions.ts", directory]);
  await runCommand(["npm", "ci", "--prefer-offline", "--no-audit", "--no-fund", "--loglevel=error"], {
    cwd: directory,
  });

  // No app is served in this check, so its port is free for the tests' SMTP server.
  const smtpPort = stack.ports.app;
  await writeFile(join(directory, ".env"), "MAIL_FROM=hello@example.com\n");
  // The emulator requests any secret that is missing from this file from Secret Manager.
  await writeFile(join(directory, ".secret.local"), `SMTP_URL=${getSmtpUrl(smtpPort)}\n`);

  // A single process is reliable only with `disableKeepAlive`, which the release entry does not call.
  await startEmulators(
    { ...stack, functionsDirectory: directory },
    { host: LOOPBACK, useSingleProcess: false },
  );
  await runCommand(["vitest", "run", "--project=release"], { env: { SMTP_PORT: String(smtpPort) } });
}
