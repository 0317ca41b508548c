import {
  finishImportCall,
  importPartsCall,
  matchImportRowsCall,
  undoImportCall,
} from "@domain/transfer/import/calls";
import { onSchedule } from "firebase-functions/scheduler";
import { asMember } from "../shared/callers";
import { serve, type FunctionSet } from "../shared/serve";
import { finishAbandonedImports, finishImport } from "./finishImport";
import { importParts } from "./importParts";
import { matchImportRows } from "./matchImportRows";
import { undoImport } from "./undoImport";

export function createTransferFunctions(): FunctionSet {
  return {
    ...serve(matchImportRowsCall, asMember, matchImportRows),
    ...serve(importPartsCall, asMember, importParts),
    ...serve(undoImportCall, asMember, undoImport),
    ...serve(finishImportCall, asMember, finishImport),
    finishAbandonedImports: onSchedule(
      { schedule: "every 10 minutes", timeoutSeconds: 540 },
      finishAbandonedImports,
    ),
  };
}
