import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { delimiter, join, relative } from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { LOOPBACK_ENVIRONMENT } from "./environment";
import { ROOT } from "./layout";
import { fail, lifetime, onShutdown, Problem } from "./lifetime";

type Command = [program: string, ...args: string[]];
type Options = Pick<SpawnOptions, "cwd" | "env" | "stdio">;

const SHUTDOWN_TIMEOUT_MS = 60_000;

function signalProcessGroup(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-pid, signal);
  } catch (error) {
    // ESRCH means that every process in the group has already exited.
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
  }
}

/** Sends SIGINT to the process group of `child`, and SIGKILL if it is still running after SHUTDOWN_TIMEOUT_MS. */
async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid, exitCode, signalCode } = child;
  if (pid === undefined || exitCode !== null || signalCode !== null) return;
  const timeout = setTimeout(() => signalProcessGroup(pid, "SIGKILL"), SHUTDOWN_TIMEOUT_MS);
  signalProcessGroup(pid, "SIGINT");
  await once(child, "exit");
  clearTimeout(timeout);
}

function spawnProcess([program, ...args]: Command, { env, ...options }: Options): ChildProcess {
  const PATH = [join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: ROOT,
    ...options,
    env: { ...process.env, ...LOOPBACK_ENVIRONMENT, PATH, ...env },
    // A separate process group does not receive Ctrl-C, so the emulators run until their data is saved.
    detached: true,
  });
  onShutdown(() => stopProcess(child));
  return child;
}

/** Runs a program to its end, with its output on the terminal. */
export async function runCommand(command: Command, options: Options = {}): Promise<void> {
  const [exitCode] = await once(
    spawnProcess(command, { stdio: ["ignore", "inherit", "inherit"], ...options }),
    "exit",
  );
  if (exitCode !== 0) throw new Problem(`\`${command.join(" ")}\` failed.`);
}

interface Service extends Omit<Options, "stdio"> {
  command: Command;
  logFile: string;
  /** Matches the output line that signals a completed startup. */
  readyPattern: RegExp;
  /** Matches the output lines that are also printed to the terminal. */
  forwardedPattern: RegExp;
}

/** Starts a program that runs as long as the tool does. If it stops first, the tool fails. */
export function startService({
  command,
  logFile,
  readyPattern,
  forwardedPattern,
  ...options
}: Service): Promise<void> {
  const child = spawnProcess(command, { ...options, stdio: "pipe" });
  const log = createWriteStream(logFile);
  child.on("exit", () => fail(new Problem(`${command[0]} stopped. See ${relative(ROOT, logFile)}.`)));

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on("line", (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        log.write(`${line}\n`);
        if (forwardedPattern.test(line) && !lifetime.aborted) console.log(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}
