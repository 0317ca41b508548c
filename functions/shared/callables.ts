import type { Call } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import type { Guard } from "./callers";
import { getClientNetwork } from "./clientNetwork";
import { hashKey } from "./hashKey";
import { enforceRateLimit } from "./rateLimit";

/** Cloud Functions by their deployed names. */
export type FunctionSet = Record<string, object>;

type HandlerResult<Output> = [Output] extends [null] ? Promise<void> : Promise<Output>;

function parseInput<Input>(call: Call<Input, unknown>, data: unknown): Input {
  const result = call.input.safeParse(data);
  if (result.success) return result.data;
  throw new HttpsError("invalid-argument", result.error.issues[0]?.message ?? "That request is not valid.");
}

/** Creates a callable that runs `guard`, validates the input and enforces `call.limit` before `handleCall`. */
export function createCallable<Caller extends { id: string }, Input, Output>(
  call: Call<Input, Output>,
  guard: Guard<Caller>,
  handleCall: (caller: Caller, input: Input) => HandlerResult<Output>,
  options: CallableOptions = {},
): FunctionSet {
  const callable = onCall(options, async (request) => {
    const caller = await guard(request.auth?.token);
    const input = parseInput(call, request.data);
    await enforceRateLimit(paths.rateLimit(caller.id, call.name), call.limit);
    return handleCall(caller, input);
  });
  return { [call.name]: callable };
}

/** Creates a callable that requires no authentication. `call.limit` applies per client IP address. */
export function createPublicCallable<Input, Output>(
  call: Call<Input, Output>,
  handleCall: (input: Input) => HandlerResult<Output>,
): FunctionSet {
  const callable = onCall(async ({ data, rawRequest }) => {
    const input = parseInput(call, data);
    const network = getClientNetwork(rawRequest.get("X-Forwarded-For"));
    await enforceRateLimit(paths.anonymousRateLimit(hashKey(network), call.name), call.limit);
    return handleCall(input);
  });
  return { [call.name]: callable };
}
