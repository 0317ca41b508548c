import {
  finishImportCall,
  importPartsCall,
  matchImportRowsCall,
  undoImportCall,
} from "@domain/transfer/import/calls";
import { onSchedule } from "firebase-functions/scheduler";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { finishAbandonedImports, finishImport } from "./finishImport";
import { importParts } from "./importParts";
import { matchImportRows } from "./matchImportRows";
import { undoImport } from "./undoImport";

export function createTransferFunctions(): FunctionSet {
  return {
    ...createCallable(matchImportRowsCall, requireMember, matchImportRows),
    ...createCallable(importPartsCall, requireMember, importParts),
    ...createCallable(undoImportCall, requireMember, undoImport),
    ...createCallable(finishImportCall, requireMember, finishImport),
    finishAbandonedImports: onSchedule(
      { schedule: "every 10 minutes", timeoutSeconds: 540 },
      finishAbandonedImports,
    ),
  };
}
