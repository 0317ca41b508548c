import { GUTTER, RADIUS } from "@constants/layout";
import { useMe } from "@context/session";
import { themedStyles } from "@context/theme";
import type { Profile } from "@domain/accounts/profile";
import type { BuildSummary } from "@domain/discovery/build";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Scrim } from "../ui/Scrim";
import { StatTiles, type Stat } from "../ui/StatTiles";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { VehicleCover } from "../vehicles/VehicleCover";

export const PROFILE_COVER_HEIGHT = 220;

/** A longer handle uses the smaller text variant. */
const MAX_TITLE_LENGTH = 16;

interface Props {
  profile: Profile;
  /** The profile's public builds, undefined while loading. The first one with a photo is the cover. */
  builds: BuildSummary[] | undefined;
  stats: Stat[];
}

/** The top of every profile, the user's own and others'. */
export function ProfileHeader({ profile, builds, stats }: Props): ReactElement {
  const styles = useStyles();
  const isOwn = useMe().id === profile.id;
  const coverBuild = builds?.find(({ photo_urls }) => photo_urls.length > 0) ?? { photo_urls: [] };
  return (
    <View>
      <View style={styles.cover}>
        {builds && <VehicleCover vehicle={coverBuild} />}
        <Scrim kind="top" />
      </View>
      <Row spread align="flex-end" style={styles.avatarRow}>
        <View style={styles.avatarRing}>
          <Avatar handle={profile.handle} url={profile.avatar_url} size={84} />
        </View>
        {isOwn && (
          <Button
            kind="secondary"
            size="pill"
            label="Edit profile"
            onPress={() => router.navigate("/settings/profile")}
          />
        )}
      </Row>
      <Column gap={12}>
        <Column gap={4}>
          <Row wrap>
            <Text
              role="heading"
              variant={profile.handle.length > MAX_TITLE_LENGTH ? "heading" : "title"}
            >{`@${profile.handle}`}</Text>
            {profile.is_moderator && <Tag hue="violet" icon="shield-check" label="Moderator" />}
          </Row>
          {profile.bio !== null && <Text tone="text2">{profile.bio}</Text>}
        </Column>
        {stats.length > 0 && <StatTiles stats={stats} />}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { height: PROFILE_COVER_HEIGHT, marginHorizontal: -GUTTER, backgroundColor: colors.raised },
  avatarRow: { marginTop: -44, marginBottom: 6 },
  avatarRing: { marginLeft: -4, padding: 4, borderRadius: RADIUS.full, backgroundColor: colors.canvas },
}));
