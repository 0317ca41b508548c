import type { Instant } from "../store/documents";
import { requiredText } from "../values/text";

export const MAX_COMMENT_LENGTH = 1000;

export const commentBodySchema = requiredText(MAX_COMMENT_LENGTH, "Write a comment first");

export interface Comment {
  id: string;
  vehicle_id: string;
  author_id: string;
  author_handle: string;
  author_avatar_url: string | null;
  /** Empty when `deleted` is true. */
  body: string;
  /** The parent comment and its author's handle. Both are null unless this is a reply. */
  reply_to_id: string | null;
  reply_to_handle: string | null;
  created_at: Instant;
  deleted: boolean;
}

/** The update that removes a comment. Its document remains, because replies refer to it. */
export const REMOVED_COMMENT_FIELDS = { deleted: true, body: "" } as const;

export type CommentKey = Pick<Comment, "vehicle_id" | "id">;

export const MAX_EXCERPT_LENGTH = 140;

/** Returns `body` on one line, truncated to MAX_EXCERPT_LENGTH code points. */
export function buildExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, " ")];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH - 1).join("")}…`
    : characters.join("");
}
