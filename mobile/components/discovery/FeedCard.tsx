import { CARD_PADDING, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { FollowableBuild } from "@domain/discovery/build";
import { countOf } from "@domain/values/numbers";
import { modelName } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Scrim } from "../ui/Scrim";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleCover } from "../vehicles/VehicleCover";
import { ActivityRow, describeActivity } from "./ActivityRow";
import { FollowButton } from "./FollowButton";

export const FEED_PHOTO_ASPECT_RATIO = 356 / 212;

/** A longer title uses the smaller text variant, so that it fits beside the Follow button. */
const MAX_HEADING_LENGTH = 17;

function buildAccessibilityLabel(build: FollowableBuild): string {
  const { label, title } = describeActivity(build.activity);
  return compact([build.nickname, modelName(build), `by @${build.owner_handle}`, `${label}: ${title}`]).join(
    ", ",
  );
}

export const FeedCard = memo(function FeedCard({ build }: { build: FollowableBuild }): ReactElement {
  const styles = useStyles();
  const title = modelName(build);
  return (
    <Card flush>
      <Tap
        role="link"
        aria-label={buildAccessibilityLabel(build)}
        onPress={() => router.navigate(`/vehicles/${build.id}`)}
      >
        <View style={styles.photo}>
          <VehicleCover vehicle={build} />
          <Scrim kind="card" />
          {build.nickname !== null && (
            <View style={styles.nickname}>
              <Text variant="detailStrong" tone="white" numberOfLines={1}>
                {build.nickname}
              </Text>
            </View>
          )}
        </View>
        <ActivityRow build={build} />
      </Tap>
      {/* A sibling of the link, because screen readers cannot reach a button nested in one. */}
      <Row align="flex-end" style={styles.overlay}>
        <Column grow gap={2} aria-hidden style={styles.caption}>
          <Text
            variant={title.length > MAX_HEADING_LENGTH ? "cardTitle" : "heading"}
            tone="white"
            numberOfLines={2}
          >
            {title}
          </Text>
          <Row gap={6}>
            <Avatar handle={build.owner_handle} url={build.owner_avatar_url} size={20} />
            <Text variant="detail" tone="photoText2" numberOfLines={1}>
              <Text variant="detailStrong" tone="white">{`@${build.owner_handle}`}</Text>
              {build.follower_count > 0 && ` · ${countOf(build.follower_count, "follower")}`}
            </Text>
          </Row>
        </Column>
        <FollowButton build={build} isFollowed={build.isFollowed} isOnPhoto />
      </Row>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  photo: { aspectRatio: FEED_PHOTO_ASPECT_RATIO, alignItems: "flex-start", padding: 10 },
  nickname: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.photoButton,
  },
  overlay: {
    position: "absolute",
    top: 0,
    width: "100%",
    aspectRatio: FEED_PHOTO_ASPECT_RATIO,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: 12,
    pointerEvents: "box-none",
  },
  caption: { pointerEvents: "none" },
}));
