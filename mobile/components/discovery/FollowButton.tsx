import { useMe } from "@context/session";
import { themedStyles } from "@context/theme";
import type { BuildSummary } from "@domain/discovery/build";
import { vehicleName } from "@domain/vehicles/vehicle";
import { useAction } from "@lib/data/useAction";
import { setFollowed } from "@lib/discovery/follows";
import { useIsNarrow } from "@utils/useIsNarrow";
import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { Button, IconButton } from "../ui/Button";

/** Below this window width, divided by the font scale, the label would leave no room for the build's name. */
const MIN_LABELED_WIDTH = 340;

interface Props {
  build: BuildSummary;
  /** Undefined while loading, which disables the button. */
  isFollowed: boolean | undefined;
  isOnPhoto?: boolean;
  /** Keeps the label below `MIN_LABELED_WIDTH`. */
  isAlwaysLabeled?: boolean;
}

/** Renders nothing for the user's own build. */
export function FollowButton({ build, isFollowed, isOnPhoto, isAlwaysLabeled }: Props): ReactElement | null {
  const styles = useStyles();
  const isNarrow = useIsNarrow(MIN_LABELED_WIDTH);
  const uid = useMe().id;
  const follow = useAction((shouldFollow: boolean) => setFollowed(uid, build.id, shouldFollow));
  if (build.owner_id === uid) return null;

  const label = isFollowed ? "Following" : "Follow";
  const followedKind = isOnPhoto ? "onPhoto" : "secondary";
  const toggleFollow = (): void => {
    void selectionAsync();
    follow.mutate(!isFollowed);
  };
  const accessibilityLabel = `${label} ${vehicleName(build)}`;
  const buttonProps = {
    kind: isFollowed ? followedKind : "primary",
    icon: isFollowed ? "check" : "plus",
    accessibilityHint: isFollowed ? "Unfollows this build" : undefined,
    disabled: isFollowed === undefined,
    style: isFollowed && isOnPhoto && styles.outlined,
    onPress: toggleFollow,
  } as const;
  return isNarrow && !isAlwaysLabeled ? (
    <IconButton label={accessibilityLabel} {...buttonProps} />
  ) : (
    <Button size="pill" label={label} aria-label={accessibilityLabel} {...buttonProps} />
  );
}

const useStyles = themedStyles((colors) => ({ outlined: { borderWidth: 1, borderColor: colors.edge } }));
