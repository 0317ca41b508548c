import { useFollowedBuilds } from "@lib/discovery/builds";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { PushedHeader, Screen } from "../ui/Screen";
import { BuildRow } from "./BuildRow";

export function FollowedBuildsScreen(): ReactElement {
  const builds = useFollowedBuilds();
  const header = (
    <Column style={{ paddingBottom: 8 }}>
      <ConnectionBanner source={builds} />
    </Column>
  );
  const empty = (
    <EmptyState
      art="car-multiple"
      title="No builds here yet"
      message="Follow a build to see its new parts and milestones in your feed."
    >
      <Button icon="magnify" label="Find builds" onPress={() => router.navigate("/search")} />
    </EmptyState>
  );
  return (
    <Screen>
      <PushedHeader title="Builds you follow" />
      <List
        source={builds}
        header={header}
        empty={empty}
        renderItem={(build, position) => <BuildRow build={build} {...position} />}
      />
    </Screen>
  );
}
