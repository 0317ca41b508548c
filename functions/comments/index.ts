import { removeCommentCall } from "@domain/comments/calls";
import type { Comment } from "@domain/comments/comment";
import type { ServerServices } from "../services";
import { asMember } from "../shared/callers";
import { onChange, type Change } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { handleCommentChange } from "./handleCommentChange";
import { removeComment } from "./removeComment";

export function createCommentFunctions(services: ServerServices): FunctionSet {
  return {
    ...serve(removeCommentCall, asMember, removeComment),
    handleCommentChange: onChange("vehicles/{vehicleId}/comments/{commentId}", (change: Change<Comment>) =>
      handleCommentChange(services, change),
    ),
  };
}
