import { useGarage } from "@lib/vehicles/garage";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Chip } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Layout";

const MAX_SUGGESTIONS = 4;

/** The search screen before any input. It suggests the models in the user's garage. */
export function SearchHints({ onSelect }: { onSelect(searchText: string): void }): ReactElement {
  const vehicles = useGarage().data ?? [];
  const ownModels = uniq(vehicles.map(({ make, model }) => `${make} ${model}`)).slice(0, MAX_SUGGESTIONS);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        art="car-search-outline"
        title="Find builds and people"
        message="Mix a year, make, model, nickname or handle, like “98 supra” or “chevy c10”."
      >
        <Row wrap gap={10} style={{ justifyContent: "center" }}>
          {ownModels.map((model) => (
            <Chip key={model} icon="magnify" label={model} onPress={() => onSelect(model)} />
          ))}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}
