import { getServices } from "@context/services";
import type { Call } from "@domain/store/calls";
import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { httpsCallable } from "firebase/functions";
import { OFFLINE } from "./problems";
import { rethrowWithSessionCheck } from "./validateSession";

export const REQUEST_TIMEOUT_MS = 15_000;
export const READ_TIMEOUT_MESSAGE = "This is taking too long. Check your connection and try again.";
const WRITE_TIMEOUT_MESSAGE =
  "This is taking too long, and may or may not have gone through. It's safe to try again.";

/** Throws while offline. Otherwise Firestore would queue a write and commit it on reconnect. */
export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new Refusal(OFFLINE);
}

function sendWithTimeout<Result>(
  startRequest: () => Promise<Result>,
  timeoutMessage: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    requireOnline();
    const response = startRequest().catch(rethrowWithSessionCheck);
    const timer = setTimeout(() => reject(new Refusal(timeoutMessage)), REQUEST_TIMEOUT_MS);
    void response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Applies the offline check and the timeout to a read. */
export function sendRead<Result>(startRequest: () => Promise<Result>): Promise<Result> {
  return sendWithTimeout(startRequest, READ_TIMEOUT_MESSAGE);
}

/** Applies the offline check and the timeout to a write, which must be idempotent: it can commit after the timeout. */
export function sendWrite<Result>(startRequest: () => Promise<Result>): Promise<Result> {
  return sendWithTimeout(startRequest, WRITE_TIMEOUT_MESSAGE);
}

/** Invokes a callable. Pass `sendRead` as `sendRequest` if the callable has no side effects. */
export async function callFunction<Input, Output>(
  { name }: Call<Input, Output>,
  input: Input,
  sendRequest = sendWrite,
): Promise<Output> {
  return (
    await sendRequest(() => httpsCallable<Input, Output>(getServices().firebase.functions, name)(input))
  ).data;
}
