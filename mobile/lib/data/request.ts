import { getServices } from "@context/services";
import { useSession } from "@context/session";
import type { Call } from "@domain/store/calls";
import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { noop } from "es-toolkit";
import { httpsCallable } from "firebase/functions";
import { OFFLINE } from "./problems";
import { queryClient } from "./queryClient";
import { rethrowWithSessionCheck } from "./validateSession";

export const REQUEST_TIMEOUT_MS = 15_000;
export const READ_TIMEOUT_MESSAGE = "This is taking too long. Check your connection and try again.";
const WRITE_TIMEOUT_MESSAGE = "This is taking too long, but may still go through. It's safe to try again.";
const PENDING_WRITE_MESSAGE = `${OFFLINE}. Your earlier change may still go through when you reconnect.`;
const USER_CHANGED_MESSAGE = "You signed out before that finished.";

/** The current user's writes that have timed out but not settled. Firestore resends them on reconnect. */
const timedOutWrites = new Set<Promise<unknown>>();

useSession.subscribe((session, previousSession) => {
  if (session.uid !== previousSession.uid) timedOutWrites.clear();
});

/** The caller has already handled the timeout as a failure, so a late commit must invalidate the cache itself. */
function trackTimedOutWrite(response: Promise<unknown>): void {
  timedOutWrites.add(response);
  response.finally(() => timedOutWrites.delete(response)).then(() => queryClient.invalidateQueries(), noop);
}

/** Throws while offline. Otherwise Firestore would queue a write and commit it on reconnect. */
export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new Refusal(OFFLINE);
}

function sendWithTimeout<Result>(
  startRequest: () => Promise<Result>,
  timeoutMessage: string,
  onTimeout?: (response: Promise<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    requireOnline();
    const response = startRequest().catch(rethrowWithSessionCheck);
    const timer = setTimeout(() => {
      onTimeout?.(response);
      reject(new Refusal(timeoutMessage));
    }, REQUEST_TIMEOUT_MS);
    void response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Applies the offline check and the timeout to a read. */
export function sendRead<Result>(startRequest: () => Promise<Result>): Promise<Result> {
  return sendWithTimeout(startRequest, READ_TIMEOUT_MESSAGE);
}

/** Applies the offline check and the timeout to a write, which must be idempotent: it can commit after the timeout. */
export async function sendWrite<Result>(
  startRequest: () => Promise<Result>,
  onTimeout?: () => void,
): Promise<Result> {
  if (!onlineManager.isOnline() && timedOutWrites.size > 0) throw new Refusal(PENDING_WRITE_MESSAGE);
  return sendWithTimeout(startRequest, WRITE_TIMEOUT_MESSAGE, (response) => {
    trackTimedOutWrite(response);
    onTimeout?.();
  });
}

/**
 * Invokes a callable. Pass `sendRead` as `sendRequest` if the callable has no side effects. A result that
 * arrives after its caller signed out is rejected, so that it cannot reach the next user's cache or session.
 */
export async function callFunction<Input, Output>(
  { name }: Call<Input, Output>,
  input: Input,
  sendRequest = sendWrite,
): Promise<Output> {
  const callerUid = useSession.getState().uid;
  const invokeCallable = httpsCallable<Input, Output>(getServices().firebase.functions, name);
  const { data } = await sendRequest(() => invokeCallable(input));
  if (callerUid && callerUid !== useSession.getState().uid) throw new Refusal(USER_CHANGED_MESSAGE);
  return data;
}
