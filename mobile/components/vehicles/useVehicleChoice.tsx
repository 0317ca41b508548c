import { CARD_PADDING } from "@constants/layout";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useGarage } from "@lib/vehicles/garage";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button } from "../ui/Button";
import { CardSlice } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { List } from "../ui/List";
import { Sheet } from "../ui/Sheet";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleThumbnail } from "./VehicleCover";
import { useGarageSearch } from "./useGarageSearch";

type OnChosen = (vehicle: Vehicle) => void;

function VehicleSheet({ onChosen, onClose }: { onChosen: OnChosen; onClose(): void }): ReactElement {
  const { found, searchBox, noMatch } = useGarageSearch();
  const closeThen = (next: () => void) => (): void => {
    onClose();
    next();
  };
  const noVehicles = (
    <EmptyState
      art="garage-variant"
      title="Add a vehicle first"
      message="Parts go on a build, and yours starts with a year, make and model."
    >
      <Button icon="plus" label="Add vehicle" onPress={closeThen(() => router.navigate("/vehicles/new"))} />
    </EmptyState>
  );
  return (
    <Sheet tall title="Which vehicle?" onClose={onClose}>
      <List
        source={found}
        header={searchBox ? <Column style={{ paddingBottom: 12 }}>{searchBox}</Column> : undefined}
        empty={noMatch ?? noVehicles}
        renderItem={(vehicle, place) => (
          <CardSlice {...place}>
            <Tap onPress={closeThen(() => onChosen(vehicle))}>
              <Row gap={12} style={{ padding: CARD_PADDING }}>
                <VehicleThumbnail vehicle={vehicle} size={52} />
                <Column grow>
                  <Text variant="cardTitle" numberOfLines={1}>
                    {vehicleName(vehicle)}
                  </Text>
                  <Text variant="detail" tone="text2" numberOfLines={1}>
                    {specLine(vehicle)}
                  </Text>
                </Column>
                <Icon name="chevron-right" tone="text3" />
              </Row>
            </Tap>
          </CardSlice>
        )}
      />
    </Sheet>
  );
}

/** Asks which of the member's vehicles something is for, unless they have just one. Render `sheet`. */
export function useVehicleChoice(): { choose(onChosen: OnChosen): void; sheet: ReactElement | null } {
  const [first, second] = useGarage().data ?? [];
  const [asking, setAsking] = useState<{ onChosen: OnChosen } | null>(null);
  return {
    choose: (onChosen) => (first && !second ? onChosen(first) : setAsking({ onChosen })),
    sheet: asking && <VehicleSheet onChosen={asking.onChosen} onClose={() => setAsking(null)} />,
  };
}
