import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { Profile } from "@domain/accounts/profile";
import { goBack } from "@utils/navigation";
import { useState, type ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SafetyButton } from "../safety/SafetyButton";
import { IconButton } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { LightStatusBar } from "../ui/LightStatusBar";
import { Screen } from "../ui/Screen";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";
import { PROFILE_COVER_HEIGHT } from "./ProfileHeader";

const BAR_HEIGHT = 64;

interface Props {
  profile: Profile;
  hasBackButton?: boolean;
  /** Renders the scrolling content, which must report its offset to `onScroll`. */
  children(onScroll: ScrollViewProps["onScroll"]): ReactElement;
}

/** A profile's frame. Its top bar is transparent over the cover and opaque after the cover scrolls away. */
export function ProfileScreen({ profile, hasBackButton, children }: Props): ReactElement {
  const { id, handle } = profile;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const height = paddingTop + BAR_HEIGHT;
  const [isOpaque, setIsOpaque] = useState(false);
  const buttonKind = isOpaque ? "secondary" : "onPhoto";
  return (
    <Screen bleed>
      {children(({ nativeEvent }) =>
        setIsOpaque(nativeEvent.contentOffset.y + height > PROFILE_COVER_HEIGHT),
      )}
      {!isOpaque && <LightStatusBar />}
      <Row
        gap={12}
        style={[styles.bar, isOpaque ? styles.opaque : styles.transparent, { paddingTop, height }]}
      >
        {hasBackButton && <IconButton kind={buttonKind} icon="chevron-left" label="Back" onPress={goBack} />}
        <Column grow>{isOpaque && <Text variant="heading" numberOfLines={1}>{`@${handle}`}</Text>}</Column>
        <ShareButton kind={buttonKind} title={`@${handle}`} route={`/users/${handle}`} />
        <SafetyButton
          kind={buttonKind}
          title={`@${handle}`}
          target={{ type: "profile", id }}
          owner={profile}
        />
      </Row>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: "absolute", top: 0, left: 0, right: 0, paddingHorizontal: GUTTER },
  opaque: { backgroundColor: colors.canvas },
  transparent: { pointerEvents: "box-none" },
}));
