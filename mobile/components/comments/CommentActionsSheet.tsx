import { useMe } from "@context/session";
import type { Comment } from "@domain/comments/comment";
import { removeComment } from "@lib/comments/comments";
import { useAction } from "@lib/data/useAction";
import { toastDone } from "@utils/toast";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { SafetyMenu } from "../safety/SafetyMenu";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Column } from "../ui/Layout";
import { Menu, MenuRow } from "../ui/MenuRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface Props {
  comment: Comment;
  vehicleOwnerId: string;
  onClose(): void;
}

export function CommentActionsSheet({ comment, vehicleOwnerId, onClose }: Props): ReactElement {
  const uid = useMe().id;
  const [isConfirming, setIsConfirming] = useState(false);
  const canDelete = uid === comment.author_id || uid === vehicleOwnerId;

  const copyText = useAction(async () => {
    onClose();
    await setStringAsync(comment.body);
    toastDone("Comment copied");
  });
  const openProfile = (): void => {
    onClose();
    router.navigate(`/users/${comment.author_handle}`);
  };
  const deleteComment = async (): Promise<void> => {
    await removeComment(uid, comment);
    onClose();
  };

  return (
    <Sheet title={`@${comment.author_handle}`} onClose={onClose}>
      <Text tone="text2" numberOfLines={3}>
        {comment.body}
      </Text>
      <Column>
        <Menu>
          <MenuRow icon="account-outline" label="View profile" onPress={openProfile} />
          <MenuRow icon="content-copy" label="Copy text" onPress={() => copyText.mutate()} />
          {canDelete && (
            <MenuRow
              danger
              icon="trash-can-outline"
              label="Delete comment"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </Menu>
        {isConfirming && (
          <ConfirmSheet
            title="Delete this comment?"
            message="Its text is erased for everyone. This can't be undone."
            confirmLabel="Delete"
            onConfirm={deleteComment}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </Column>
      {uid !== comment.author_id && (
        <SafetyMenu
          target={{ type: "comment", id: comment.id, vehicle_id: comment.vehicle_id }}
          owner={{ id: comment.author_id, handle: comment.author_handle }}
          onBlocked={onClose}
        />
      )}
    </Sheet>
  );
}
