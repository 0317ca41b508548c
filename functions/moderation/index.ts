import { reviewPartCall, setModeratorRoleCall } from "@domain/moderation/calls";
import type { ServerServices } from "../services";
import { asModerator } from "../shared/callers";
import { onChange } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { setModeratorRole } from "./moderatorRole";
import { deliverReviewNotification } from "./reviewOutbox";
import { reviewPart } from "./reviewPart";

export function createModerationFunctions(services: ServerServices): FunctionSet {
  return {
    ...serve(reviewPartCall, asModerator, (moderator, review) => reviewPart(services, moderator, review)),
    ...serve(setModeratorRoleCall, asModerator, (moderator, change) => setModeratorRole(moderator, change)),
    deliverReviewNotification: onChange("reviewOutbox/{reviewId}", (_, { reviewId }) =>
      deliverReviewNotification(services, reviewId),
    ),
  };
}
