import type { MediaStore, PhotoFile } from "@context/services";
import { locatePhoto } from "@domain/media/photos";
import { Refusal } from "@utils/Refusal";
import { debounce, noop } from "es-toolkit";
import type { Auth } from "firebase/auth";

/** An upload has no total timeout. It is aborted after this long without progress. */
export const IDLE_TIMEOUT_MS = 15_000;

const STALLED = "The connection stalled. Try again.";
const UNREACHABLE = "Photos can't be reached right now. Try again.";

interface HttpResponse {
  status: number;
  body: string;
}

interface RequestOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Sends a file as the body of a PUT and reports progress, which `fetch` cannot. */
export type PutFile = (file: PhotoFile, url: string, options: RequestOptions) => Promise<HttpResponse>;

/** Aborts `operation` when it has not called `resetTimeout` for IDLE_TIMEOUT_MS. */
async function runWithIdleTimeout<Result>(
  operation: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Refusal(STALLED)));
  });
  const resetTimeout = debounce(() => controller.abort(), IDLE_TIMEOUT_MS);
  resetTimeout();
  try {
    return await Promise.race([operation(controller.signal, resetTimeout), timeout]);
  } finally {
    resetTimeout.cancel();
  }
}

/** The client of the photo API at `baseUrl`. */
export function createHttpMediaStore(
  baseUrl: string,
  auth: Pick<Auth, "currentUser">,
  putFile: PutFile,
): MediaStore {
  async function sendRequest(transport: (options: RequestOptions) => Promise<HttpResponse>): Promise<void> {
    try {
      const { status, body } = await runWithIdleTimeout(async (signal, resetTimeout) => {
        const token = await auth.currentUser?.getIdToken();
        return transport({
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          signal,
          onProgress: resetTimeout,
        });
      });
      if (status === 204) return;
      // Reloading makes Auth detect a revoked session, which opens the sign-in prompt.
      if (status === 401) auth.currentUser?.reload().catch(noop);
      throw new Refusal((JSON.parse(body) as { message?: string }).message ?? UNREACHABLE);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(UNREACHABLE, { cause: error });
    }
  }

  /** A record's owner can store a URL with any host, so only the path of `url` is used. */
  function resolveUrl(url: string): string | null {
    const photo = locatePhoto(url);
    return photo && `${baseUrl}/${photo.path}`;
  }

  return {
    async upload(file, path, reportProgress) {
      const url = `${baseUrl}/${path}`;
      await sendRequest(({ headers, signal, onProgress }) =>
        putFile(file, url, {
          headers: { ...headers, "Content-Type": "application/octet-stream" },
          signal,
          onProgress(fraction) {
            onProgress(fraction);
            reportProgress?.(fraction);
          },
        }),
      );
      return url;
    },

    async remove(url) {
      const target = resolveUrl(url);
      if (!target) return;
      await sendRequest(async ({ headers, signal }) => {
        const response = await fetch(target, { method: "DELETE", headers, signal });
        return { status: response.status, body: await response.text() };
      });
    },

    address(url, size) {
      const target = resolveUrl(url);
      return target && `${target}?size=${size}`;
    },
  };
}
