import type { Call } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import { spendAllowance } from "./allowance";
import type { Guard } from "./callers";
import { getClientNetwork } from "./clientNetwork";
import { hashKey } from "./hashKey";

/** Cloud Functions by their deployed names. */
export type FunctionSet = Record<string, object>;

type HandlerResult<Output> = [Output] extends [null] ? Promise<void> : Promise<Output>;

function parseInput<Input>(call: Call<Input, unknown>, data: unknown): Input {
  const result = call.input.safeParse(data);
  if (result.success) return result.data;
  throw new HttpsError("invalid-argument", result.error.issues[0]?.message ?? "That request is not valid.");
}

/** Makes a callable that checks its caller, its input and its rate limit before `handle` runs. */
export function serve<Caller extends { id: string }, Input, Output>(
  call: Call<Input, Output>,
  guard: Guard<Caller>,
  handle: (caller: Caller, input: Input) => HandlerResult<Output>,
  options: CallableOptions = {},
): FunctionSet {
  const callable = onCall(options, async (request) => {
    const caller = await guard(request.auth?.token);
    const input = parseInput(call, request.data);
    await spendAllowance(paths.allowance(caller.id, call.name), call.limit);
    return handle(caller, input);
  });
  return { [call.name]: callable };
}

/** Creates a callable that requires no authentication. `call.limit` applies per client IP address. */
export function servePublicCall<Input, Output>(
  call: Call<Input, Output>,
  handleCall: (input: Input) => HandlerResult<Output>,
): FunctionSet {
  const callable = onCall(async ({ data, rawRequest }) => {
    const input = parseInput(call, data);
    const network = getClientNetwork(rawRequest.get("X-Forwarded-For"));
    await spendAllowance(paths.anonymousAllowance(hashKey(network), call.name), call.limit);
    return handleCall(input);
  });
  return { [call.name]: callable };
}
