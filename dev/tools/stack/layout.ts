import { join, resolve } from "node:path";
import { LOOPBACK, portsAt, STACK_OFFSETS, type Ports, type StackName } from "../../stand-ins/ports";

export const ROOT = resolve(__dirname, "../../..");

/** Where one set of emulators and servers listens and keeps its files. */
export interface Stack {
  name: StackName;
  ports: Ports;
  appUrl: string;
  photosUrl: string;
  /** Configuration, logs and temporary files. */
  folder: string;
  /** Everything that users made: the three paths below. */
  dataFolder: string;
  snapshotFolder: string;
  photoFolder: string;
  mailFile: string;
  /** Not beneath `folder`, since the emulator watches no path with a hidden folder in it. */
  functionsFolder: string;
}

export function stackNamed(name: StackName): Stack {
  const ports = portsAt(STACK_OFFSETS[name] + Number(process.env.PORT_OFFSET ?? 0));
  const folder = join(ROOT, ".cache", name);
  const dataFolder = join(folder, "data");
  return {
    name,
    ports,
    appUrl: `http://localhost:${ports.app}`,
    photosUrl: `http://${LOOPBACK}:${ports.photos}`,
    folder,
    dataFolder,
    snapshotFolder: join(dataFolder, "emulators"),
    photoFolder: join(dataFolder, "photos"),
    mailFile: join(dataFolder, "mail.jsonl"),
    functionsFolder: join(ROOT, "dev/functions/dist", name),
  };
}
