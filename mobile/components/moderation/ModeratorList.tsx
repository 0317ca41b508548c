import { CARD_GAP } from "@constants/layout";
import { useMe } from "@context/session";
import type { Profile } from "@domain/accounts/profile";
import { setModeratorRole, useModerators } from "@lib/moderation/moderators";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PersonRow } from "../accounts/PersonRow";
import { Button } from "../ui/Button";
import { CardSlice } from "../ui/Card";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

function ModeratorRow({ profile, onRemove }: { profile: Profile; onRemove(): void }): ReactElement {
  const isCurrentUser = useMe().id === profile.id;
  return (
    <PersonRow handle={profile.handle} avatarUrl={profile.avatar_url}>
      {isCurrentUser ? (
        <Tag hue="violet" label="You" />
      ) : (
        <Button
          kind="danger"
          size="pill"
          label="Remove"
          aria-label={`Remove @${profile.handle}`}
          onPress={onRemove}
        />
      )}
    </PersonRow>
  );
}

export function ModeratorList(): ReactElement {
  const moderators = useModerators();
  const [handleToRemove, setHandleToRemove] = useState<string | null>(null);
  return (
    <>
      <List
        source={moderators}
        header={
          <Column gap={CARD_GAP} style={styles.header}>
            <ConnectionBanner source={moderators} />
            <Text tone="text2">Moderators review what members submit, and can add or remove each other.</Text>
          </Column>
        }
        renderItem={(profile, position) => (
          <CardSlice {...position}>
            <ModeratorRow profile={profile} onRemove={() => setHandleToRemove(profile.handle)} />
          </CardSlice>
        )}
        empty={
          <EmptyState art="shield-account-outline" title="No moderators" message="Add one by their handle." />
        }
      />
      {handleToRemove && (
        <ConfirmSheet
          title={`Remove @${handleToRemove}?`}
          message="They lose access to the moderation queue right away. Their account and builds stay."
          confirmLabel="Remove moderator"
          cancelLabel="Cancel"
          onConfirm={() => setModeratorRole({ handle: handleToRemove, is_moderator: false })}
          onClose={() => setHandleToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_GAP } });
