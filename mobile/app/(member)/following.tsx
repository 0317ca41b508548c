import { BuildRow } from "@components/discovery/BuildRow";
import { Button } from "@components/ui/Button";
import { EmptyState } from "@components/ui/EmptyState";
import { Column } from "@components/ui/Layout";
import { List } from "@components/ui/List";
import { ConnectionBanner } from "@components/ui/Notice";
import { PushedHeader, Screen } from "@components/ui/Screen";
import { useFollowedBuilds } from "@lib/discovery/builds";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function FollowingRoute(): ReactElement {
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
