import type { SessionStorage } from "@context/services";
import { chunk, Mutex, range } from "es-toolkit";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** Some devices reject values over 2,048 bytes, and a code point takes up to 4. Auth's session is larger. */
const CHUNK_LENGTH = 500;

/** Stored under a value's own key. Each write uses a new generation, so an interrupted write keeps the previous value. */
interface Manifest {
  generation: number;
  chunkCount: number;
}

/** SecureStore keys allow only letters, digits, ".", "-" and "_". Auth's keys contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, { generation }: Manifest, index: number): string {
  return `${encodeKey(key)}.${generation}.${index}`;
}

function listChunkKeys(key: string, manifest: Manifest | null): string[] {
  return manifest ? range(manifest.chunkCount).map((index) => getChunkKey(key, manifest, index)) : [];
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await getItemAsync(encodeKey(key));
  return json === null ? null : (JSON.parse(json) as Manifest);
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  await Promise.all(listChunkKeys(key, manifest).map((chunkKey) => deleteItemAsync(chunkKey)));
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) return null;
  const chunks = await Promise.all(listChunkKeys(key, manifest).map((chunkKey) => getItemAsync(chunkKey)));
  return chunks.includes(null) ? null : chunks.join("");
}

async function writeValue(key: string, value: string): Promise<void> {
  const previous = await readManifest(key);
  const chunks = chunk([...value], CHUNK_LENGTH).map((codePoints) => codePoints.join(""));
  const manifest = { generation: (previous?.generation ?? 0) + 1, chunkCount: chunks.length };
  await Promise.all(chunks.map((text, index) => setItemAsync(getChunkKey(key, manifest, index), text)));
  await setItemAsync(encodeKey(key), JSON.stringify(manifest));
  await deleteChunks(key, previous);
}

async function deleteValue(key: string): Promise<void> {
  const manifest = await readManifest(key);
  await deleteItemAsync(encodeKey(key));
  await deleteChunks(key, manifest);
}

const mutex = new Mutex();

async function runWithLock<Result>(operation: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  return operation().finally(() => mutex.release());
}

/** Backed by the Keychain on iOS and the Keystore on Android. */
export const sessionStorage: SessionStorage = {
  getItem: (key) => runWithLock(() => readValue(key)),
  setItem: (key, value) => runWithLock(() => writeValue(key, value)),
  removeItem: (key) => runWithLock(() => deleteValue(key)),
};
