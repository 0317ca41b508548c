import type { Vehicle } from "@domain/vehicles/vehicle";
import { useVehicle } from "@lib/vehicles/vehicle";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { VEHICLE_BAR_HEIGHT, VehicleBar } from "./VehicleBar";
import { useHeroHeight, VehicleHero } from "./VehicleHero";
import { useSectionName, type SectionRow, type VehicleSection } from "./section";

/** The bar turns solid when it reaches the vehicle's name, this far above the bottom of the hero. */
const HERO_TITLE_HEIGHT = 80;

interface Props {
  vehicle: Vehicle;
  /** The first is the default. */
  sections: [VehicleSection, ...VehicleSection[]];
  /** Rendered after the rows of the default section. */
  footer?: ReactElement;
  /** Rendered between the hero and the segments. */
  children: ReactNode;
}

/** The scrolling layout of a vehicle's page: the bar turns solid past the hero, and then pins the segments. */
export function VehiclePage({ vehicle, sections, footer, children }: Props): ReactElement {
  const sectionName = useSectionName();
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  const { refetch: refetchVehicle } = useVehicle(vehicle.id);
  const source = { ...section.rows, refetch: () => Promise.all([refetchVehicle(), section.rows.refetch()]) };

  const listRef = useRef<FlashListRef<SectionRow>>(null);
  const screenHeight = useSafeAreaFrame().height;
  const barHeight = useSafeAreaInsets().top + VEHICLE_BAR_HEIGHT;
  const solidBarOffset = useHeroHeight() - HERO_TITLE_HEIGHT - barHeight;
  const [segmentsOffset, setSegmentsOffset] = useState<number | null>(null);
  const [isBarSolid, setIsBarSolid] = useState(false);
  const [areSegmentsPinned, setAreSegmentsPinned] = useState(false);

  // A link to a section scrolls to it once, when its rows have loaded.
  const isInitialScrollPending = useRef(sectionName !== undefined);
  const hasLoaded = section.rows.data !== undefined;
  useEffect(() => {
    if (!isInitialScrollPending.current || !hasLoaded || segmentsOffset === null) return;
    isInitialScrollPending.current = false;
    // The list sizes its content in the frame after it receives the rows.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: segmentsOffset, animated: false }));
  }, [hasLoaded, segmentsOffset]);

  const openSection = (name: string): void => {
    router.setParams({ section: name });
    if (areSegmentsPinned) listRef.current?.scrollToOffset({ offset: segmentsOffset ?? 0, animated: false });
  };
  const segments = (
    <Segmented
      label="Sections"
      options={sections.map(({ name, label }) => ({ value: name, label }))}
      value={section.name}
      onChange={openSection}
    />
  );

  const header = (
    <>
      <Column
        gap={12}
        style={styles.summary}
        onLayout={({ nativeEvent }) => setSegmentsOffset(nativeEvent.layout.height - barHeight)}
      >
        <VehicleHero key={vehicle.photo_urls.join()} vehicle={vehicle} />
        <ConnectionBanner source={source} />
        {children}
      </Column>
      <View aria-hidden={areSegmentsPinned} style={styles.segments}>
        {segments}
      </View>
      {section.header}
    </>
  );

  return (
    <Screen bleed>
      <List
        ref={listRef}
        source={source}
        header={header}
        footer={section === sections[0] ? footer : undefined}
        empty={section.empty}
        refreshOffset={barHeight}
        // Otherwise switching to a short section would jump back to the hero.
        minContentHeight={(segmentsOffset ?? 0) + screenHeight}
        getItemType={(row) => row.type}
        renderItem={(row) => row.element}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsBarSolid(contentOffset.y > solidBarOffset);
          setAreSegmentsPinned(segmentsOffset !== null && contentOffset.y > segmentsOffset);
        }}
      />
      <VehicleBar vehicle={vehicle} isSolid={isBarSolid}>
        {areSegmentsPinned && segments}
      </VehicleBar>
      {section.pinned}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: 12 }, segments: { paddingBottom: 16 } });
