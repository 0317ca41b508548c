import { GUTTER } from "@constants/layout";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/Button";

/** Centers the button to the left of the 60-point `FloatingButton`. */
const OFFSET = { right: GUTTER + 70, bottom: GUTTER + 8 };

/** The secondary floating action of the Parts section. */
export function AddMilestoneButton({ vehicleId }: { vehicleId: string }): ReactElement {
  const bottom = OFFSET.bottom + useSafeAreaInsets().bottom;
  return (
    <IconButton
      icon="flag-plus"
      label="Add milestone"
      size={44}
      style={{ position: "absolute", right: OFFSET.right, bottom }}
      onPress={() => router.navigate(`/vehicles/${vehicleId}/milestones/new`)}
    />
  );
}
