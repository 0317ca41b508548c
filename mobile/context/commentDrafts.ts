import type { Comment } from "@domain/comments/comment";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { useSession } from "./session";

export interface CommentDraft {
  /** The id to post under. It changes with every edit, so only a retry of the same draft reuses it. */
  id: string;
  body: string;
  replyTo: Pick<Comment, "id" | "author_handle"> | null;
}

/** Unsent comments by vehicle id. They outlive the screen, so leaving it loses no text. */
const useCommentDrafts = create<Record<string, CommentDraft | undefined>>(() => ({}));

useSession.subscribe((session, previousSession) => {
  if (session.uid !== previousSession.uid) useCommentDrafts.setState({}, true);
});

export function useCommentDraft(vehicleId: string): CommentDraft | undefined {
  return useCommentDrafts((drafts) => drafts[vehicleId]);
}

export function updateCommentDraft(vehicleId: string, fields: Partial<Omit<CommentDraft, "id">>): void {
  useCommentDrafts.setState((drafts) => ({
    [vehicleId]: { body: "", replyTo: null, ...drafts[vehicleId], ...fields, id: randomUUID() },
  }));
}

/** Clears the draft unless it was edited after `postedDraft` was sent. */
export function clearCommentDraft(vehicleId: string, postedDraft: CommentDraft): void {
  if (useCommentDrafts.getState()[vehicleId]?.id === postedDraft.id) {
    useCommentDrafts.setState({ [vehicleId]: undefined });
  }
}
