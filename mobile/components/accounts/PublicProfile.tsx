import type { Profile } from "@domain/accounts/profile";
import { buildProfileStats } from "@domain/discovery/profileStats";
import { useBuildsByOwner } from "@lib/discovery/builds";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { BuildGrid } from "../discovery/BuildGrid";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { ConnectionBanner } from "../ui/Notice";
import { SectionTitle } from "../ui/SectionTitle";
import { ProfileHeader } from "./ProfileHeader";
import { ProfileScreen } from "./ProfileScreen";

const EMPTY_GARAGE = {
  art: "garage-variant",
  title: "No vehicles yet",
  message: "This garage is still waiting for its first build.",
} as const;
const PRIVATE_GARAGE = {
  art: "lock-outline",
  title: "This garage is private",
  message: "Only its owner can see the builds inside.",
} as const;

/** A profile as every member sees it, with all of its public vehicles. */
export function PublicProfile({ profile }: { profile: Profile }): ReactElement {
  const builds = useBuildsByOwner(profile);
  const stats = builds.data?.length
    ? buildProfileStats(builds.data, { isPartial: builds.loadMore !== undefined })
    : [];

  const header = (
    <Column gap={20} style={{ paddingBottom: 10 }}>
      <ProfileHeader profile={profile} builds={builds.data} stats={stats} />
      <ConnectionBanner source={builds} />
      {builds.data?.length !== 0 && <SectionTitle title="Public vehicles" />}
    </Column>
  );
  const empty = (
    <EmptyState {...(profile.garage_public ? EMPTY_GARAGE : PRIVATE_GARAGE)}>
      <Button kind="secondary" size="small" label="Discover builds" onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
  return (
    <ProfileScreen hasBackButton profile={profile}>
      {(onScroll) => (
        <BuildGrid hidesOwner source={builds} header={header} empty={empty} onScroll={onScroll} />
      )}
    </ProfileScreen>
  );
}
