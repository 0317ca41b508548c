import { CARD_PADDING } from "@constants/layout";
import type { FollowableBuild } from "@domain/discovery/build";
import { modelName } from "@domain/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CardSlice } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleThumbnail } from "../vehicles/VehicleCover";
import { FollowButton } from "./FollowButton";

interface Props {
  build: FollowableBuild;
  first: boolean;
  last: boolean;
}

/** The compact list item of search results and of the followed list. */
export function BuildRow({ build, first, last }: Props): ReactElement {
  return (
    <CardSlice first={first} last={last}>
      <Row style={styles.row}>
        <Tap role="link" style={styles.link} onPress={() => router.navigate(`/vehicles/${build.id}`)}>
          <VehicleThumbnail vehicle={build} size={56} />
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {modelName(build)}
            </Text>
            {build.nickname !== null && (
              <Text variant="detailStrong" tone="text2" numberOfLines={1}>
                {build.nickname}
              </Text>
            )}
            <Text variant="detail" tone="text2" numberOfLines={1}>{`@${build.owner_handle}`}</Text>
          </Column>
        </Tap>
        <FollowButton build={build} isFollowed={build.isFollowed} />
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
});
