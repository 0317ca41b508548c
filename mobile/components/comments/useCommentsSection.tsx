import { updateCommentDraft } from "@context/commentDrafts";
import { useMe } from "@context/session";
import type { Comment } from "@domain/comments/comment";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useComments } from "@lib/comments/comments";
import { useState } from "react";
import { EmptyState } from "../ui/EmptyState";
import type { SectionRow, VehicleSection } from "../vehicles/section";
import { CommentActionsSheet } from "./CommentActionsSheet";
import { CommentBar } from "./CommentBar";
import { CommentRow, RemovedCommentRow } from "./CommentRow";

/** The Comments section of a vehicle's page. It listens to the server only while `isActive`. */
export function useCommentsSection(vehicle: Vehicle, isActive: boolean): VehicleSection {
  const me = useMe();
  const comments = useComments(vehicle.id, { enabled: isActive });
  const [selectedComment, setSelectedComment] = useState<Comment | null>(null);
  const isOwner = me.id === vehicle.owner_id;
  const canComment = !isOwner || me.garage_public;
  const bodiesById = new Map<string | null, string>(comments.data?.map(({ id, body }) => [id, body]));

  const buildRow = (comment: Comment): SectionRow => {
    const { id, author_handle } = comment;
    if (comment.deleted) return { id, type: "removed-comment", element: <RemovedCommentRow /> };
    const startReply = (): void => updateCommentDraft(vehicle.id, { replyTo: { id, author_handle } });
    const element = (
      <CommentRow
        comment={comment}
        parentBody={bodiesById.get(comment.reply_to_id)}
        isByOwner={comment.author_id === vehicle.owner_id}
        onReply={canComment ? startReply : undefined}
        onOpenActions={() => setSelectedComment(comment)}
      />
    );
    return { id, type: "comment", element };
  };

  return {
    name: "comments",
    label: "Comments",
    rows: { ...comments, data: comments.data?.map(buildRow) },
    empty: (
      <EmptyState
        art="comment-text-outline"
        title="No comments yet"
        message={
          isOwner
            ? "What others say about this build shows up here."
            : "Ask about a part, or say what you like."
        }
      />
    ),
    pinned: (
      <>
        <CommentBar vehicleId={vehicle.id} canComment={canComment} />
        {selectedComment && (
          <CommentActionsSheet
            comment={selectedComment}
            vehicleOwnerId={vehicle.owner_id}
            onClose={() => setSelectedComment(null)}
          />
        )}
      </>
    ),
  };
}
