import { CARD_PADDING } from "@constants/layout";
import type { ProfileSummary } from "@domain/accounts/profile";
import type { FollowableBuild } from "@domain/discovery/build";
import { useSearchResults } from "@lib/discovery/search";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "../ui/EmptyState";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { Menu } from "../ui/MenuRow";
import { ConnectionBanner } from "../ui/Notice";
import { Avatar } from "../ui/Photo";
import { SectionTitle } from "../ui/SectionTitle";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { useScrollReset } from "../ui/useScrollReset";
import { BuildRow } from "./BuildRow";

function PersonRow({ person: { handle, avatar_url } }: { person: ProfileSummary }): ReactElement {
  return (
    <Tap role="link" style={styles.person} onPress={() => router.navigate(`/users/${handle}`)}>
      <Avatar handle={handle} url={avatar_url} />
      <Column grow>
        <Text variant="strong" numberOfLines={1}>{`@${handle}`}</Text>
      </Column>
      <Icon name="chevron-right" tone="text3" />
    </Tap>
  );
}

export function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { builds, people } = useSearchResults(searchText);
  const hasPeople = people.length > 0;
  const listRef = useScrollReset<FollowableBuild>(searchText);

  const header = (
    <Column gap={16} style={styles.header}>
      <ConnectionBanner source={builds} />
      {hasPeople && (
        <Column gap={8}>
          <SectionTitle minor title="People" />
          <Menu>
            {people.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Menu>
        </Column>
      )}
      {(hasPeople || Boolean(builds.data?.length)) && <SectionTitle minor title="Builds" />}
    </Column>
  );
  const empty = hasPeople ? (
    <Text tone="text2">No public builds match.</Text>
  ) : (
    <EmptyState
      art="car-search-outline"
      title="No builds or people match"
      message="Check the spelling, or try just a make, a model or a handle."
    />
  );
  return (
    <List
      ref={listRef}
      source={builds}
      header={header}
      empty={empty}
      renderItem={(build, position) => <BuildRow build={build} {...position} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 8 },
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
