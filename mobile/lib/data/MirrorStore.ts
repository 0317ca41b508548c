import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { attempt, groupBy, range, sortBy, sumBy } from "es-toolkit";

/** What is kept offline, in the order that it gives way when space runs short. `essential` never does. */
export const TIERS = ["browsing", "log", "essential"] as const;
export type Tier = (typeof TIERS)[number];

/** Android holds 6 MB in all, and reads at most 2 MB an entry. */
const BUDGET_BYTES = 4_500_000;
const CHUNK_LENGTH = 1_500_000;

/** The version changes with the shape of anything mirrored. An older copy is dropped and read again. */
const ROOT = "mirror/";
const VERSION = 1;

type Storage = Pick<AsyncStorageStatic, "getAllKeys" | "multiGet" | "multiSet" | "multiRemove">;

interface Entry {
  tier: Tier;
  keys: string[];
  bytes: number;
  openedAt: number;
}

export interface Mirrored<Value> {
  value: Value;
  /** When a screen last showed it. */
  openedAt: number;
}

function folderOf(uid: string): string {
  return `${ROOT}${VERSION}/${uid}/`;
}

/** Removes every offline copy but this user's. */
export async function wipeMirrors(storage: Storage, exceptUid: string | null): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT));
  const others = keys.filter((key) => !exceptUid || !key.startsWith(folderOf(exceptUid)));
  if (others.length > 0) await storage.multiRemove(others);
}

/** JSON in ASCII alone, so that its length is its size and no cut falls inside a character. */
function serialize(content: unknown): string {
  return JSON.stringify(content).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** One user's offline copy, within the space that a phone allows. */
export class MirrorStore<Value> {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly storage: Storage,
    private readonly uid: string,
  ) {}

  /** A damaged entry is left out. */
  async load(tier: Tier): Promise<Mirrored<Value>[]> {
    const stored = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.address(tier, "")));
    const loaded: Mirrored<Value>[] = [];
    for (const [address, keys] of Object.entries(groupBy(stored.sort(), (key) => key.slice(0, -1)))) {
      const chunks = new Map(await this.storage.multiGet(keys));
      const text = keys.map((key) => chunks.get(key)).join("");
      const [, content] = attempt(() => JSON.parse(text) as Mirrored<Value> | null);
      this.entries.set(address, { tier, keys, bytes: text.length, openedAt: content?.openedAt ?? 0 });
      if (content?.value) loaded.push(content);
    }
    return loaded;
  }

  async save(tier: Tier, name: string, content: Mirrored<Value>): Promise<void> {
    const address = this.address(tier, name);
    const text = serialize(content);
    const chunks = range(0, text.length, CHUNK_LENGTH).map((start, index): [string, string] => [
      address + index.toString(36),
      text.slice(start, start + CHUNK_LENGTH),
    ]);
    const leftOver = this.entries.get(address)?.keys.slice(chunks.length) ?? [];
    this.entries.set(address, {
      tier,
      keys: chunks.map(([key]) => key),
      bytes: text.length,
      openedAt: content.openedAt,
    });

    const unwanted = [...leftOver, ...this.evict()];
    if (unwanted.length > 0) await this.storage.multiRemove(unwanted);
    if (this.entries.has(address)) await this.storage.multiSet(chunks);
  }

  private address(tier: Tier, name: string): string {
    return `${folderOf(this.uid)}${tier}/${name}`;
  }

  /** Forgets entries until the rest fit, and returns their keys. */
  private evict(): string[] {
    let bytes = sumBy([...this.entries.values()], (entry) => entry.bytes);
    const keys: string[] = [];
    const weakestFirst = sortBy(
      [...this.entries],
      [([, entry]) => TIERS.indexOf(entry.tier), ([, entry]) => entry.openedAt],
    );
    for (const [address, entry] of weakestFirst) {
      if (bytes <= BUDGET_BYTES || entry.tier === "essential") break;
      this.entries.delete(address);
      keys.push(...entry.keys);
      bytes -= entry.bytes;
    }
    return keys;
  }
}
