import { DEFAULT_FEED_FILTERS, type FeedFilters } from "@domain/discovery/feed";
import { formatEra, listEras } from "@domain/discovery/listing";
import { suggestMakes } from "@domain/vehicles/makes";
import { compact, uniq } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { SearchBox } from "../ui/InputBox";
import { Row } from "../ui/Layout";
import { Segmented } from "../ui/Segmented";
import { Sheet } from "../ui/Sheet";
import { Field } from "../ui/form/Field";
import { optionsOf } from "../ui/options";

export const SORT_STYLES: Record<FeedFilters["sort"], { label: string }> = {
  personalized: { label: "For you" },
  recent: { label: "Recent" },
  popular: { label: "Popular" },
};

const MAX_MAKE_OPTIONS = 8;

/** A vehicle's make is free text, so `searchText` itself is the option when no known make matches it. */
function listMakeOptions(searchText: string, selectedMake: string | null): string[] {
  const knownMakes = suggestMakes(searchText).slice(0, MAX_MAKE_OPTIONS);
  return uniq(compact([...(knownMakes.length > 0 ? knownMakes : [searchText.trim()]), selectedMake]));
}

interface Props {
  filters: FeedFilters;
  onApply(filters: FeedFilters): void;
  onClose(): void;
}

export function FeedFilterSheet({ filters, onApply, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(filters);
  const [makeSearchText, setMakeSearchText] = useState("");
  const updateDraft = (fields: Partial<FeedFilters>): void => setDraft({ ...draft, ...fields });

  const footer = (
    <Row gap={10}>
      <Button kind="secondary" label="Reset" onPress={() => onApply(DEFAULT_FEED_FILTERS)} />
      <Button grow label="Show builds" onPress={() => onApply(draft)} />
    </Row>
  );
  return (
    <Sheet title="Sort and filter" footer={footer} onClose={onClose}>
      <Segmented
        label="Sort"
        options={optionsOf(SORT_STYLES)}
        value={draft.sort}
        onChange={(sort) => updateDraft({ sort })}
      />
      <Field label="Make">
        <SearchBox placeholder="Find a make" value={makeSearchText} onChangeText={setMakeSearchText} />
        <Row wrap gap={10} style={{ paddingTop: 4 }}>
          {listMakeOptions(makeSearchText, draft.make).map((make) => (
            <Chip
              key={make}
              label={make}
              selected={make === draft.make}
              onPress={() => updateDraft({ make: make === draft.make ? null : make })}
            />
          ))}
        </Row>
      </Field>
      <Field label="Era">
        <Row wrap gap={10}>
          {listEras(new Date().getFullYear() + 1).map((era) => (
            <Chip
              key={era}
              label={formatEra(era)}
              selected={era === draft.era}
              onPress={() => updateDraft({ era: era === draft.era ? null : era })}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}
