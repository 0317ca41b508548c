import { deleteAccountCall } from "@domain/accounts/deletion";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import type { ServerServices } from "../../services";
import { createCallable, type FunctionSet } from "../../shared/callables";
import { requireSession } from "../../shared/callers";
import { requireRecentSignIn } from "../../shared/requireRecentSignIn";
import { deleteAccount, finishAccountDeletions, runAccountDeletion } from "./deleteAccount";

export function createAccountDeletionFunctions({ media }: ServerServices): FunctionSet {
  return {
    ...createCallable(deleteAccountCall, requireRecentSignIn(requireSession), deleteAccount),
    runAccountDeletion: onDocumentCreated(
      { document: "accountDeletions/{uid}", retry: true, timeoutSeconds: 540 },
      ({ params }) => runAccountDeletion(media, params.uid),
    ),
    finishAccountDeletions: onSchedule({ schedule: "every 5 minutes", timeoutSeconds: 540 }, () =>
      finishAccountDeletions(media),
    ),
  };
}
