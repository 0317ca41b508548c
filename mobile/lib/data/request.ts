import { services } from "@context/services";
import type { Call } from "@domain/store/calls";
import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { httpsCallable } from "firebase/functions";
import { OFFLINE } from "./problems";
import { rethrowWithSessionCheck } from "./validateSession";

export const TIME_LIMIT_MS = 15_000;
export const TOO_SLOW = "This is taking too long. Check your connection and try again.";
const MAYBE_SAVED = "This is taking too long, and may or may not have gone through. It's safe to try again.";

/** Refuses before anything is sent: Firestore would queue a write and land it later, unseen. */
export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new Refusal(OFFLINE);
}

function attempt<Result>(send: () => Promise<Result>, whenLate: string): Promise<Result> {
  return new Promise((resolve, reject) => {
    requireOnline();
    const sent = send().catch(rethrowWithSessionCheck);
    const timer = setTimeout(() => reject(new Refusal(whenLate)), TIME_LIMIT_MS);
    void sent.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Every read goes through here. */
export function read<Result>(send: () => Promise<Result>): Promise<Result> {
  return attempt(send, TOO_SLOW);
}

/** Every write goes through here. A late one may still land, so each must be safe to repeat. */
export function write<Result>(send: () => Promise<Result>): Promise<Result> {
  return attempt(send, MAYBE_SAVED);
}

/** Calls a function, as a write unless `read` is passed. */
export async function call<Input, Output>(
  { name }: Call<Input, Output>,
  input: Input,
  as = write,
): Promise<Output> {
  return (await as(() => httpsCallable<Input, Output>(services().firebase.functions, name)(input))).data;
}
