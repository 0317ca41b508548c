import type { Vehicle } from "@domain/vehicles/vehicle";
import { useVehicle } from "@lib/vehicles/vehicle";
import type { FlashListRef } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { VEHICLE_BAR_HEIGHT, VehicleBar } from "./VehicleBar";
import { useHeroHeight, VehicleHero } from "./VehicleHero";
import type { SectionRow, VehicleSection } from "./section";

const NAME_HEIGHT = 80;
const SEGMENTS_AND_MARGIN = 60;

/** The name of the section that the route asks for. */
export function useSectionName(): string | undefined {
  return useLocalSearchParams<{ section?: string }>().section;
}

interface Props {
  vehicle: Vehicle;
  sections: VehicleSection[];
  /** Between the hero and the segments. */
  children: ReactNode;
}

/** The scrolling of a vehicle's page: the bar turns solid past the hero, then takes over the segments. */
export function VehiclePage({ vehicle, sections, children }: Props): ReactElement {
  const asked = useSectionName();
  const section = sections.find(({ name }) => name === asked) ?? sections[0];
  const { refetch } = useVehicle(vehicle.id);
  const list = useRef<FlashListRef<SectionRow>>(null);
  const barHeight = useSafeAreaInsets().top + VEHICLE_BAR_HEIGHT;
  const heroHeight = useHeroHeight();
  const [segmentsTop, setSegmentsTop] = useState(Infinity);
  const [pastHero, setPastHero] = useState(false);
  const [pastSegments, setPastSegments] = useState(false);

  const source = {
    data: [],
    error: null,
    ...section?.rows,
    refetch: () => Promise.all([refetch(), section?.rows.refetch()]),
  };

  const open = (name?: string): void => {
    router.setParams({ section: name });
    if (pastSegments) list.current?.scrollToOffset({ offset: segmentsTop - barHeight, animated: false });
  };
  const segments = (
    <Segmented
      label="Sections"
      options={sections.map(({ name, label }) => ({ value: name, label }))}
      value={section?.name}
      onChange={open}
    />
  );

  const header = (
    <Column gap={12} style={{ paddingBottom: 16 }}>
      <VehicleHero key={vehicle.photo_urls.join()} vehicle={vehicle} />
      <ConnectionBanner source={source} />
      {children}
      <View aria-hidden={pastSegments}>{segments}</View>
    </Column>
  );

  return (
    <Screen bleed>
      <List
        ref={list}
        source={source}
        header={
          <View
            onLayout={({ nativeEvent }) => setSegmentsTop(nativeEvent.layout.height - SEGMENTS_AND_MARGIN)}
          >
            {header}
          </View>
        }
        empty={section?.empty ?? <View />}
        getItemType={(row) => row.type}
        renderItem={(row) => row.element}
        onScroll={({ nativeEvent }) => {
          const underBar = nativeEvent.contentOffset.y + barHeight;
          setPastHero(underBar > heroHeight - NAME_HEIGHT);
          setPastSegments(underBar > segmentsTop);
        }}
      />
      <VehicleBar vehicle={vehicle} solid={pastHero}>
        {pastSegments && segments}
      </VehicleBar>
      {section?.pinned}
    </Screen>
  );
}
