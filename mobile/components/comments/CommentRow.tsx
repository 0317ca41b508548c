import type { Comment } from "@domain/comments/comment";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Age } from "../ui/Age";
import { Icon, IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Tag } from "../ui/Tag";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

const AVATAR_SIZE = 36;
const CONTROL_SIZE = 24;

export function RemovedCommentRow(): ReactElement {
  return (
    <Row gap={10} style={styles.row}>
      <IconTile name="comment-off-outline" hue="neutral" size={AVATAR_SIZE} round />
      <Text tone="text3">comment removed</Text>
    </Row>
  );
}

interface Props {
  comment: Comment;
  /** The text of the comment that this one replies to. Empty or undefined if it is removed or not loaded. */
  parentBody: string | undefined;
  isByOwner: boolean;
  /** Omitted while commenting is disabled. */
  onReply?(): void;
  onOpenActions(): void;
}

export function CommentRow({ comment, parentBody, isByOwner, onReply, onOpenActions }: Props): ReactElement {
  const author = `@${comment.author_handle}`;
  return (
    <Row gap={10} align="flex-start" style={styles.row}>
      <Tap
        role="link"
        aria-label={`Profile of ${author}`}
        drawnSize={AVATAR_SIZE}
        onPress={() => router.navigate(`/users/${comment.author_handle}`)}
      >
        <Avatar handle={comment.author_handle} url={comment.author_avatar_url} size={AVATAR_SIZE} />
      </Tap>
      <Column grow>
        <Row>
          <Row grow gap={6}>
            <Text variant="strong" numberOfLines={1}>
              {author}
            </Text>
            {isByOwner && <Tag hue="blue" label="Owner" />}
            <Age instant={comment.created_at} />
          </Row>
          <Tap
            aria-label={`Options for the comment by ${author}`}
            drawnSize={CONTROL_SIZE}
            onPress={onOpenActions}
          >
            <Icon name="dots-horizontal" size={CONTROL_SIZE} tone="text3" />
          </Tap>
        </Row>
        {Boolean(parentBody) && (
          <Row gap={4}>
            <Icon name="reply" size={14} tone="text3" />
            <Text variant="detail" tone="text3" numberOfLines={1}>{`“${parentBody}”`}</Text>
          </Row>
        )}
        <Text>
          {comment.reply_to_handle !== null && (
            <Text variant="strong" tone="blue">{`@${comment.reply_to_handle} `}</Text>
          )}
          {comment.body}
        </Text>
        {onReply && (
          <Tap
            aria-label={`Reply to ${author}`}
            drawnSize={CONTROL_SIZE}
            style={styles.reply}
            onPress={onReply}
          >
            <Text variant="detailStrong" tone="text3">
              Reply
            </Text>
          </Tap>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 14 },
  reply: { alignSelf: "flex-start", minHeight: CONTROL_SIZE, justifyContent: "center" },
});
