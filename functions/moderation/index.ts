import { reviewPartCall, setModeratorRoleCall } from "@domain/moderation/calls";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireModerator } from "../shared/callers";
import { createWriteTrigger } from "../shared/triggers";
import { setModeratorRole } from "./moderatorRole";
import { deliverReviewNotification } from "./reviewOutbox";
import { reviewPart } from "./reviewPart";

export function createModerationFunctions(services: ServerServices): FunctionSet {
  return {
    ...createCallable(reviewPartCall, requireModerator, (moderator, review) =>
      reviewPart(services, moderator, review),
    ),
    ...createCallable(setModeratorRoleCall, requireModerator, (moderator, change) =>
      setModeratorRole(moderator, change),
    ),
    deliverReviewNotification: createWriteTrigger("reviewOutbox/{reviewId}", (_, { reviewId }) =>
      deliverReviewNotification(services, reviewId),
    ),
  };
}
