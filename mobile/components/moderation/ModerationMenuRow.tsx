import { router } from "expo-router";
import type { ReactElement } from "react";
import { MenuRow } from "../ui/MenuRow";
import { PendingCountTag } from "./PendingCountTag";

/** Goes inside a `Menu`, for moderators only. */
export function ModerationMenuRow(): ReactElement {
  return (
    <MenuRow
      icon="shield-check"
      iconTone="violet"
      label="Moderation queue"
      onPress={() => router.navigate("/moderation")}
    >
      <PendingCountTag />
    </MenuRow>
  );
}
