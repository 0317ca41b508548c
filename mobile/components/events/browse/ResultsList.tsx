import type { ListedEvent } from "@domain/events/calls";
import type { SearchArea } from "@domain/events/filter";
import type { Paged } from "@lib/data/loadable";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { EventCard, EventCardsSkeleton } from "../EventCard";
import { HostButton } from "./HostButton";
import { ResultsHeading } from "./ResultsHeading";

const EMPTY_STATE = (
  <EmptyState
    art="calendar-month-outline"
    title="No events here yet"
    message="Look farther out or at other dates. Or pick a parking lot and start something."
  >
    <HostButton />
  </EmptyState>
);

export function ResultsList({
  results,
  area,
}: {
  results: Paged<ListedEvent>;
  area: SearchArea;
}): ReactElement {
  const heading = (
    <Column style={styles.heading}>
      <ResultsHeading results={results} area={area} />
    </Column>
  );
  return (
    <List
      source={results}
      gap={10}
      header={results.data?.length === 0 ? undefined : heading}
      skeleton={<EventCardsSkeleton />}
      empty={EMPTY_STATE}
      renderItem={(event) => <EventCard event={event} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 8 } });
