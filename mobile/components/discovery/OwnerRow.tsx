import { useMe } from "@context/session";
import { countOf } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useIsFollowed } from "@lib/discovery/follows";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { FollowButton } from "./FollowButton";

function VehicleFollowButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { data, error } = useIsFollowed(vehicle.id);
  // Following is idempotent, so the button can offer it even if the current state failed to load.
  return <FollowButton build={vehicle} isFollowed={data ?? (error ? false : undefined)} />;
}

/** A vehicle's owner, its follower count and, for visitors, the Follow button. */
export function OwnerRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const me = useMe();
  const isOwner = me.id === vehicle.owner_id;
  // The server's copies lag behind a new vehicle or a new avatar.
  const handle = isOwner ? me.handle : vehicle.owner_handle;
  const avatarUrl = isOwner ? me.avatar_url : vehicle.owner_avatar_url;
  return (
    <Row>
      <Tap role="link" style={styles.link} onPress={() => router.navigate(`/users/${handle}`)}>
        <Avatar handle={handle} url={avatarUrl} size={44} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>{`@${handle}`}</Text>
          <Text variant="detail" tone="text2" numberOfLines={1}>
            {countOf(vehicle.follower_count, "follower")}
          </Text>
        </Column>
      </Tap>
      {!isOwner && <VehicleFollowButton vehicle={vehicle} />}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 } });
