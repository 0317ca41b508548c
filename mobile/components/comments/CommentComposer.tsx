import { TAP_SIZE } from "@constants/layout";
import {
  clearCommentDraft,
  updateCommentDraft,
  useCommentDraft,
  type CommentDraft,
} from "@context/commentDrafts";
import { useMe } from "@context/session";
import { commentBodySchema, MAX_COMMENT_LENGTH } from "@domain/comments/comment";
import { formatCount } from "@domain/values/numbers";
import { postComment } from "@lib/comments/comments";
import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import { toastDone } from "@utils/toast";
import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, type TextInput } from "react-native";
import { IconButton } from "../ui/Button";
import { InputBox } from "../ui/InputBox";
import { Column, Row } from "../ui/Layout";
import { Problem } from "../ui/Notice";
import { Text } from "../ui/Text";

/** The character counter appears from this length. */
const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH - 100;

function LengthCounter({ body }: { body: string }): ReactElement {
  const error = commentBodySchema.safeParse(body).error?.issues[0]?.message;
  return (
    <Row spread>
      <Text role="alert" variant="detailStrong" tone="red">
        {error}
      </Text>
      <Text
        variant="detail"
        tone="text3"
      >{`${formatCount(body.length)} / ${formatCount(MAX_COMMENT_LENGTH)}`}</Text>
    </Row>
  );
}

export function CommentComposer({ vehicleId }: { vehicleId: string }): ReactElement {
  const me = useMe();
  const draft = useCommentDraft(vehicleId);
  const { body = "", replyTo = null } = draft ?? {};
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo]);

  const post = useMutation({
    mutationFn: (postedDraft: CommentDraft) => postComment(me, vehicleId, postedDraft),
    onSuccess(_, postedDraft) {
      clearCommentDraft(vehicleId, postedDraft);
      Keyboard.dismiss();
      toastDone("Comment posted");
    },
  });

  return (
    <>
      <Problem message={post.error && describeProblem(post.error)} />
      {replyTo && (
        <Row spread>
          <Text
            variant="detailStrong"
            tone="text2"
            numberOfLines={1}
          >{`Replying to @${replyTo.author_handle}`}</Text>
          <IconButton
            icon="close"
            label="Cancel reply"
            size={24}
            onPress={() => updateCommentDraft(vehicleId, { replyTo: null })}
          />
        </Row>
      )}
      <Row align="flex-end">
        <Column grow>
          <InputBox
            ref={inputRef}
            multiline
            aria-label="Comment"
            placeholder={replyTo ? "Write a reply" : "Add a comment"}
            value={body}
            onChangeText={(text) => updateCommentDraft(vehicleId, { body: text })}
            style={[styles.input, body === "" && styles.emptyInput]}
          />
        </Column>
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Post comment"
          size={48}
          aria-busy={post.isPending}
          disabled={post.isPending || !commentBodySchema.safeParse(body).success}
          onPress={() => draft && post.mutate(draft)}
        />
      </Row>
      {body.length >= COUNTER_THRESHOLD && <LengthCounter body={body} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TAP_SIZE, maxHeight: 128 },
  // Collapses the input to one line when it is cleared.
  emptyInput: { maxHeight: TAP_SIZE },
});
