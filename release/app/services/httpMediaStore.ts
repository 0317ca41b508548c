import type { MediaStore, PhotoFile } from "@context/services";
import { locatePhoto } from "@domain/media/photos";
import { Refusal } from "@utils/Refusal";
import { debounce } from "es-toolkit";
import type { Auth } from "firebase/auth";

/** A slow upload may take as long as it needs. One that sends nothing for this long is given up. */
export const STALL_MS = 15_000;

const STALLED = "The connection stalled. Try again.";
const UNREACHABLE = "Photos can't be reached right now. Try again.";

interface Answer {
  status: number;
  body: string;
}

interface Transfer {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Sends a file as the body of a PUT, which `fetch` cannot do with progress. */
export type PutFile = (file: PhotoFile, url: string, transfer: Transfer) => Promise<Answer>;

/** Runs `work`, and abandons it once it has not called `alive` for STALL_MS. */
async function unlessStalled<Result>(
  work: (signal: AbortSignal, alive: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const stalled = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Refusal(STALLED)));
  });
  const alive = debounce(() => controller.abort(), STALL_MS);
  alive();
  try {
    return await Promise.race([work(controller.signal, alive), stalled]);
  } finally {
    alive.cancel();
  }
}

/** The app's side of `photoApi`, which answers at `baseUrl`. */
export function httpMediaStore(
  baseUrl: string,
  auth: Pick<Auth, "currentUser">,
  putFile: PutFile,
): MediaStore {
  async function request(send: (transfer: Transfer) => Promise<Answer>): Promise<void> {
    try {
      const { status, body } = await unlessStalled(async (signal, alive) => {
        const token = await auth.currentUser?.getIdToken();
        return send({
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          signal,
          onProgress: alive,
        });
      });
      if (status !== 204)
        throw new Refusal((JSON.parse(body) as { message?: string }).message ?? UNREACHABLE);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(UNREACHABLE, { cause: error });
    }
  }

  /** A record's owner can write any host into a URL, so only its path is used. */
  function ownUrl(url: string): string | null {
    const photo = locatePhoto(url);
    return photo && `${baseUrl}/${photo.path}`;
  }

  return {
    async upload(file, path, report) {
      const url = `${baseUrl}/${path}`;
      await request(({ headers, signal, onProgress }) =>
        putFile(file, url, {
          headers: { ...headers, "Content-Type": "application/octet-stream" },
          signal,
          onProgress(fraction) {
            onProgress(fraction);
            report?.(fraction);
          },
        }),
      );
      return url;
    },

    async remove(url) {
      const target = ownUrl(url);
      if (!target) return;
      await request(async ({ headers, signal }) => {
        const response = await fetch(target, { method: "DELETE", headers, signal });
        return { status: response.status, body: await response.text() };
      });
    },

    address(url, size) {
      const target = ownUrl(url);
      return target && `${target}?size=${size}`;
    },
  };
}
