import type { Call } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import { spendAllowance } from "./allowance";
import type { Guard } from "./callers";

/** Cloud Functions by their deployed names. */
export type FunctionSet = Record<string, object>;

/** Makes a callable that checks its caller, its input and its rate limit before `handle` runs. */
export function serve<Caller extends { id: string }, Input, Output>(
  call: Call<Input, Output>,
  guard: Guard<Caller>,
  handle: (caller: Caller, input: Input) => [Output] extends [null] ? Promise<void> : Promise<Output>,
  options: CallableOptions = {},
): FunctionSet {
  const callable = onCall(options, async (request) => {
    const caller = await guard(request.auth?.token);
    const input = call.input.safeParse(request.data);
    if (!input.success) {
      throw new HttpsError(
        "invalid-argument",
        input.error.issues[0]?.message ?? "That request is not valid.",
      );
    }
    await spendAllowance(paths.allowance(caller.id, call.name), call.limit);
    return handle(caller, input.data);
  });
  return { [call.name]: callable };
}
