import { GUTTER } from "@constants/layout";
import { getServices } from "@context/services";
import { themedStyles } from "@context/theme";
import type { ListedEvent } from "@domain/events/calls";
import type { Circle } from "@domain/events/geo";
import type { Paged } from "@lib/data/loadable";
import { describeProblem } from "@lib/data/problems";
import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { Button, IconButton } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { EventCard, EventCardsSkeleton } from "../EventCard";
import { EventPin } from "../EventPin";
import { HostButton } from "./HostButton";

const CONTIGUOUS_US: Circle = { lat: 38.5, lng: -96.5, radius_miles: 1750 };
/** Leaves room around the search circle for the pins on its edge. */
const CAMERA_MARGIN = 1.15;

function NoSelection({ results: { data, error, refetch } }: { results: Paged<ListedEvent> }): ReactElement {
  if (data) {
    return (
      <Row spread>
        <Text role="heading" variant="cardTitle">
          No events here yet
        </Text>
        <HostButton size="small" />
      </Row>
    );
  }
  if (!error) return <EventCardsSkeleton count={1} />;
  const retry = { label: "Retry", onPress: refetch };
  return <Notice hue="red" icon="alert-circle-outline" message={describeProblem(error)} action={retry} />;
}

/** The card sits below the map, where it cannot cover the map provider's attribution. */
export function ResultsMap({
  results,
  circle,
}: {
  results: Paged<ListedEvent>;
  circle: Circle | null;
}): ReactElement {
  const styles = useStyles();
  const { MapView } = getServices().maps;
  const [selectedId, setSelectedId] = useState<string>();
  const events = results.data ?? [];
  const selectedEvent = events.find(({ id }) => id === selectedId) ?? events[0];
  const selectedIndex = selectedEvent ? events.indexOf(selectedEvent) : -1;

  const selectEvent = (index: number): void => {
    void selectionAsync();
    setSelectedId(events.at(index % events.length)?.id);
  };

  const markers = events.map((event, index) => ({
    id: event.id,
    label: `Pin: ${event.title}`,
    lat: event.lat,
    lng: event.lng,
    isSelected: index === selectedIndex,
    element: <EventPin type={event.type} isSelected={index === selectedIndex} />,
    onPress: () => selectEvent(index),
  }));
  const camera = circle ? { ...circle, radius_miles: circle.radius_miles * CAMERA_MARGIN } : CONTIGUOUS_US;

  return (
    <>
      <Column grow style={styles.map}>
        <MapView label="Map of events" camera={camera} circle={circle} markers={markers} />
      </Column>
      <Column gap={8} style={styles.selection}>
        {events.length > 1 && (
          <Row gap={12}>
            <Row grow gap={12}>
              <Text variant="strong" tone="text2">
                {selectedIndex + 1} of {events.length}
              </Text>
              {results.loadMore && (
                <Button kind="link" size="inline" label="Show later events" onPress={results.loadMore} />
              )}
            </Row>
            <IconButton
              size={32}
              icon="chevron-left"
              label="Previous event"
              onPress={() => selectEvent(selectedIndex - 1)}
            />
            <IconButton
              size={32}
              icon="chevron-right"
              label="Next event"
              onPress={() => selectEvent(selectedIndex + 1)}
            />
          </Row>
        )}
        {selectedEvent ? <EventCard event={selectedEvent} /> : <NoSelection results={results} />}
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  map: {
    marginTop: 4,
    backgroundColor: colors.land,
    borderColor: colors.line,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  selection: { paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
