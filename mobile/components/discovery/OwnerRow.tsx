import { countOf } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useIsFollowed } from "@lib/discovery/follows";
import { useIsNarrow } from "@utils/useIsNarrow";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { FollowButton } from "./FollowButton";

/** The owner, follower count and Follow button of another user's vehicle. */
export function OwnerRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { owner_handle, owner_avatar_url, follower_count } = vehicle;
  const isNarrow = useIsNarrow();
  const followState = useIsFollowed(vehicle.id);
  // Following is idempotent, so the button can offer it even if the current state failed to load.
  const isFollowed = followState.data ?? (followState.error ? false : undefined);
  return (
    <Row>
      <Tap role="link" style={styles.link} onPress={() => router.navigate(`/users/${owner_handle}`)}>
        <Avatar handle={owner_handle} url={owner_avatar_url} size={44} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>{`@${owner_handle}`}</Text>
          <Text variant="detail" tone="text2" numberOfLines={1}>
            {countOf(follower_count, "follower")}
            {!isNarrow && " on this build"}
          </Text>
        </Column>
      </Tap>
      <FollowButton isAlwaysLabeled build={vehicle} isFollowed={isFollowed} />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 } });
