import { GUIDELINES } from "@constants/guidelines";
import type { ReactElement } from "react";
import { IconList, type IconListItem } from "../ui/IconList";
import { Menu } from "../ui/MenuRow";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";
import { ContactMenuRow } from "./ContactMenuRow";

const ENFORCEMENT_STEPS: IconListItem[] = [
  {
    icon: "flag-outline",
    title: "Report it, or block them",
    detail: "Both are in the menu on every build, comment, event and profile.",
  },
  {
    icon: "shield-check",
    title: "A moderator reviews it",
    detail:
      "We don't tolerate abuse. Moderators remove what breaks these guidelines and can suspend the account.",
  },
];

export function GuidelinesScreen(): ReactElement {
  return (
    <ScrollScreen title="Community guidelines">
      <Text variant="lead" tone="text2">
        Treat Wrenchfolio like a good meet: every car is welcome, and so is whoever brought it.
      </Text>
      <IconList items={Object.values(GUIDELINES)} />
      <SectionTitle minor title="When someone breaks them" />
      <IconList hue="violet" items={ENFORCEMENT_STEPS} />
      <Menu>
        <ContactMenuRow />
      </Menu>
    </ScrollScreen>
  );
}
