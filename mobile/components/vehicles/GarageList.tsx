import { CARD_GAP } from "@constants/layout";
import { useGarageTotals } from "@lib/build-log/totals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { PhotoCardsSkeleton } from "../ui/Skeleton";
import { EmptyGarageArt } from "./EmptyGarageArt";
import { GarageCard } from "./GarageCard";
import { VisibilitySwitch } from "./VisibilitySwitch";
import { useGarageSearch } from "./useGarageSearch";

function EmptyGarage(): ReactElement {
  return (
    <EmptyState
      art={<EmptyGarageArt />}
      title="Your garage is empty"
      message="Daily driver or decade-long project, start with a year, make and model. Parts can come later."
    >
      <Button icon="plus" label="Add vehicle" onPress={() => router.navigate("/vehicles/new")} />
      <Button
        kind="link"
        size="small"
        label="See what others are building"
        onPress={() => router.navigate("/")}
      />
    </EmptyState>
  );
}

export function GarageList(): ReactElement {
  const { found, searchBox, noMatch } = useGarageSearch();
  const totals = useGarageTotals();
  const source = { ...found, refetch: () => Promise.all([found.refetch(), totals.refetch()]) };
  const header = (
    <Column gap={CARD_GAP} style={{ paddingBottom: CARD_GAP }}>
      <ConnectionBanner source={source} />
      <VisibilitySwitch />
      {searchBox}
    </Column>
  );
  return (
    <List
      source={source}
      gap={CARD_GAP}
      header={header}
      skeleton={<PhotoCardsSkeleton />}
      empty={noMatch ?? <EmptyGarage />}
      renderItem={(vehicle) => <GarageCard vehicle={vehicle} totals={totals.data?.[vehicle.id]} />}
    />
  );
}
