import {
  blockUserCall,
  dismissReportsCall,
  liftSuspensionCall,
  submitReportCall,
  unblockUserCall,
  upholdReportCall,
} from "@domain/safety/calls";
import type { ServerServices } from "../services";
import { asMember, asModerator } from "../shared/callers";
import { onChange } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { blockUser, finishBlock, unblockUser } from "./blocks";
import { dismissReports, upholdReport } from "./resolveReports";
import { submitReport } from "./submitReport";
import { liftSuspension, syncSuspension } from "./suspensions";

export function createSafetyFunctions(services: ServerServices): FunctionSet {
  return {
    ...serve(blockUserCall, asMember, blockUser),
    ...serve(unblockUserCall, asMember, unblockUser),
    ...serve(submitReportCall, asMember, submitReport),
    ...serve(dismissReportsCall, asModerator, dismissReports),
    ...serve(upholdReportCall, asModerator, (moderator, input) => upholdReport(services, moderator, input), {
      timeoutSeconds: 540,
    }),
    ...serve(liftSuspensionCall, asModerator, liftSuspension),
    finishBlock: onChange("profiles/{uid}/blocks/{otherId}", (_, { uid, otherId }) =>
      finishBlock(uid, otherId),
    ),
    syncSuspension: onChange("suspensions/{uid}", (_, { uid }) => syncSuspension(uid)),
  };
}
