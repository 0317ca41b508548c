import type { FunctionSet } from "@functions/shared/callables";
import { mapValues, retry } from "es-toolkit";
import type { CloudEvent, CloudFunction } from "firebase-functions/v2";

const RETRY_OPTIONS = { retries: 3, delay: 200 };

type Trigger = CloudFunction<CloudEvent<unknown>>;

function isRetriedTrigger(cloudFunction: object): cloudFunction is Trigger {
  return (cloudFunction as Trigger).__endpoint.eventTrigger?.retry === true;
}

function addRetries(trigger: Trigger): Trigger {
  return Object.assign((event: CloudEvent<unknown>) => retry(() => trigger(event), RETRY_OPTIONS), trigger);
}

/**
 * Retries each trigger that declares `retry: true`, as production does. The emulator ignores that option:
 * it drops the event and kills the functions' process, which also fails any call in progress.
 */
export function addTriggerRetries(functions: FunctionSet): FunctionSet {
  return mapValues(functions, (cloudFunction) =>
    isRetriedTrigger(cloudFunction) ? addRetries(cloudFunction) : cloudFunction,
  );
}
