import { removeCommentCall } from "@domain/comments/calls";
import type { Comment } from "@domain/comments/comment";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { handleCommentChange } from "./handleCommentChange";
import { removeComment } from "./removeComment";

export function createCommentFunctions(services: ServerServices): FunctionSet {
  return {
    ...createCallable(removeCommentCall, requireMember, removeComment),
    handleCommentChange: createWriteTrigger(
      "vehicles/{vehicleId}/comments/{commentId}",
      (change: Change<Comment>) => handleCommentChange(services, change),
    ),
  };
}
