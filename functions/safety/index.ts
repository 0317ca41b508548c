import {
  blockUserCall,
  dismissReportsCall,
  liftSuspensionCall,
  submitReportCall,
  unblockUserCall,
  upholdReportCall,
} from "@domain/safety/calls";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember, requireModerator } from "../shared/callers";
import { createWriteTrigger } from "../shared/triggers";
import { blockUser, finishBlock, unblockUser } from "./blocks";
import { dismissReports, upholdReport } from "./resolveReports";
import { submitReport } from "./submitReport";
import { liftSuspension, syncSuspension } from "./suspensions";

export function createSafetyFunctions(services: ServerServices): FunctionSet {
  return {
    ...createCallable(blockUserCall, requireMember, blockUser),
    ...createCallable(unblockUserCall, requireMember, unblockUser),
    ...createCallable(submitReportCall, requireMember, submitReport),
    ...createCallable(dismissReportsCall, requireModerator, dismissReports),
    ...createCallable(
      upholdReportCall,
      requireModerator,
      (moderator, input) => upholdReport(services, moderator, input),
      {
        timeoutSeconds: 540,
      },
    ),
    ...createCallable(liftSuspensionCall, requireModerator, liftSuspension),
    finishBlock: createWriteTrigger("profiles/{uid}/blocks/{otherId}", (_, { uid, otherId }) =>
      finishBlock(uid, otherId),
    ),
    syncSuspension: createWriteTrigger("suspensions/{uid}", (_, { uid }) => syncSuspension(uid)),
  };
}
