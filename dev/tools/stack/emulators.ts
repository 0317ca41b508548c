import { existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { createProfileCall } from "@domain/accounts/calls";
import deployed from "../../../firebase.json";
import { LOOPBACK, PROJECT_ID } from "../../stand-ins/ports";
import { ROOT, type Stack } from "./layout";
import { Problem } from "./lifetime";
import { runCommand, startService } from "./processes";

/** What the functions print, apart from routine notices, and what goes wrong in them or in the rules. */
const FORWARDED_LOG_PATTERN =
  /^> (?!.*(Debugger |For help, see|verification passed))|^Error|^⬢(?!.*will drop support)|^⚠ .*(Error|ERROR|killed|timed out)/;

/** The CLI's default for loading the functions bundle is 10 s, which a busy machine can exceed. */
const DISCOVERY_TIMEOUT_SECONDS = 60;

async function writeJson(file: string, value: object): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

/** The CLI takes ports only from firebase.json, so each stack gets its own. */
function buildFirebaseConfig({ ports, directory, functionsDirectory }: Stack, host: string): object {
  return {
    firestore: { rules: join(ROOT, deployed.firestore.rules) },
    functions: { source: relative(directory, functionsDirectory), runtime: deployed.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export function getFunctionUrl({ ports }: Stack, functionName: string): string {
  return `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}

/** The emulator starts the functions' process at the first call, and reports itself ready even if they did not load. */
async function warmFunctions(stack: Stack): Promise<void> {
  const { ok } = await fetch(getFunctionUrl(stack, createProfileCall.name), { method: "OPTIONS" });
  if (!ok) throw new Problem("The functions did not load.");
}

/** The CLI finds running emulators through a file in TMPDIR that is named after the project alone. */
function getCliEnvironment({ directory }: Stack): Record<"XDG_CONFIG_HOME" | "TMPDIR", string> {
  return { XDG_CONFIG_HOME: join(directory, "config"), TMPDIR: join(directory, "tmp") };
}

/** The CLI fetches a message of the day unless it holds a fresh one. */
function keepCliOffline(stack: Stack): Promise<void> {
  const file = join(getCliEnvironment(stack).XDG_CONFIG_HOME, "configstore/firebase-tools.json");
  return writeJson(file, { motd: { fetched: Date.now() }, usage: false });
}

interface EmulatorOptions {
  host: string;
  /** Runs all functions in one process, instead of one for each function and each concurrent call. */
  useSingleProcess: boolean;
}

export async function startEmulators(
  stack: Stack,
  { host, useSingleProcess }: EmulatorOptions,
): Promise<void> {
  const env = getCliEnvironment(stack);
  await rm(env.TMPDIR, { recursive: true, force: true });
  await mkdir(env.TMPDIR, { recursive: true });
  await writeJson(join(stack.directory, "firebase.json"), buildFirebaseConfig(stack, host));
  await keepCliOffline(stack);

  await startService({
    command: [
      "firebase",
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      ...(useSingleProcess ? [`--inspect-functions=${stack.ports.inspector}`] : []),
      ...(existsSync(stack.snapshotDirectory) ? [`--import=${stack.snapshotDirectory}`] : []),
    ],
    cwd: stack.directory,
    env: { ...env, FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS) },
    logFile: join(stack.directory, "emulators.log"),
    readyPattern: /All emulators ready/,
    forwardedPattern: FORWARDED_LOG_PATTERN,
  });
  await warmFunctions(stack);
}

/** Unlike --export-on-exit, this cannot replace a good snapshot with that of emulators interrupted while starting. */
export async function saveSnapshot(stack: Stack): Promise<void> {
  console.log("Saving the data…");
  await keepCliOffline(stack);
  await runCommand(
    ["firebase", "emulators:export", stack.snapshotDirectory, "--force", `--project=${PROJECT_ID}`],
    {
      cwd: stack.directory,
      env: getCliEnvironment(stack),
      stdio: "ignore",
    },
  );
}

/** Runs bulk writes with the Firestore triggers off. `work` must itself call the handlers that it needs. */
export async function runWithoutTriggers<Result>(stack: Stack, work: () => Promise<Result>): Promise<Result> {
  const sendHubRequest = async (action: string): Promise<void> => {
    const { ok } = await fetch(`http://${LOOPBACK}:${stack.ports.hub}/functions/${action}`, {
      method: "PUT",
    });
    if (!ok) throw new Problem(`The emulator hub refused ${action}.`);
  };
  await sendHubRequest("disableBackgroundTriggers");
  try {
    return await work();
  } finally {
    await sendHubRequest("enableBackgroundTriggers");
    await warmFunctions(stack);
  }
}
