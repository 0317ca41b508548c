import { join, resolve } from "node:path";
import { LOOPBACK, getPorts, STACK_OFFSETS, type Ports, type StackName } from "../../stand-ins/ports";

export const ROOT = resolve(__dirname, "../../..");

/** Where one set of emulators and servers listens and keeps its files. */
export interface Stack {
  name: StackName;
  ports: Ports;
  appUrl: string;
  photosUrl: string;
  /** Configuration, logs and temporary files. */
  directory: string;
  /** User data. It contains the next three paths. */
  dataDirectory: string;
  snapshotDirectory: string;
  photoDirectory: string;
  mailFile: string;
  /** Outside `directory`, because the emulator does not watch a path that contains a hidden directory. */
  functionsDirectory: string;
}

export function getStack(name: StackName): Stack {
  const ports = getPorts(STACK_OFFSETS[name] + Number(process.env.PORT_OFFSET ?? 0));
  const directory = join(ROOT, ".cache", name);
  const dataDirectory = join(directory, "data");
  return {
    name,
    ports,
    appUrl: `http://localhost:${ports.app}`,
    photosUrl: `http://${LOOPBACK}:${ports.photos}`,
    directory,
    dataDirectory,
    snapshotDirectory: join(dataDirectory, "emulators"),
    photoDirectory: join(dataDirectory, "photos"),
    mailFile: join(dataDirectory, "mail.jsonl"),
    functionsDirectory: join(ROOT, "dev/functions/dist", name),
  };
}
