import { GUTTER } from "@constants/layout";
import { formatPlace, type Place } from "@domain/events/place";
import { STATE_NAMES } from "@domain/events/states";
import { isSearchable, usePlaceSearch } from "@lib/events/places";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CardSlice } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { SearchBox } from "../ui/InputBox";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { MenuRow } from "../ui/MenuRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const SEARCH_PROMPT = (
  <EmptyState
    art="map-search-outline"
    title="Start with the town"
    message="Then put the pin on the exact spot."
  />
);

const NO_MATCH = (
  <EmptyState
    art="map-marker-question-outline"
    title="No such place"
    message="Check the spelling, or try a nearby US town or its ZIP code."
  />
);

const CREDIT = (
  <Text variant="detail" tone="text3" centered>
    Places adapted from GeoNames.org, CC BY 4.0
  </Text>
);

interface Props {
  title: string;
  /** Shown until a search is typed. Without it the search box takes the focus. */
  shortcuts?: ReactElement;
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlaceSheet({ title, shortcuts, onSelect, onClose }: Props): ReactElement {
  const [text, setText] = useState("");
  const results = usePlaceSearch(text);
  return (
    <Sheet tall title={title} footer={CREDIT} onClose={onClose}>
      <Column style={styles.searchBox}>
        <SearchBox
          placeholder="Town or ZIP code"
          autoFocus={!shortcuts}
          value={text}
          onChangeText={setText}
        />
      </Column>
      <List
        source={results}
        empty={isSearchable(text) ? NO_MATCH : (shortcuts ?? SEARCH_PROMPT)}
        renderItem={({ place }, position) => (
          <CardSlice {...position}>
            <MenuRow
              icon="map-marker-outline"
              label={formatPlace(place)}
              detail={place.zip_code ?? STATE_NAMES[place.state]}
              onPress={() => onSelect(place)}
            />
          </CardSlice>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ searchBox: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
