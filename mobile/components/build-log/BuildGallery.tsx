import { RADIUS } from "@constants/layout";
import { collectPhotos, type GalleryPhoto } from "@domain/build-log/gallery";
import { formatDay, formatDayInYear, yearOf } from "@domain/values/days";
import { countOf } from "@domain/values/numbers";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useCompleteLog, useIsOwner } from "@lib/build-log/log";
import { chunk, uniq } from "es-toolkit";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { Photo } from "../ui/Photo";
import { PhotoViewer } from "../ui/PhotoViewer";
import { PushedHeader, Screen } from "../ui/Screen";
import { PhotoCardsSkeleton } from "../ui/Skeleton";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import type { SectionRow } from "../vehicles/section";
import { createTitleRow } from "./parts/recordRows";

const COLUMN_COUNT = 2;

function GalleryTile({ photo, onPress }: { photo: GalleryPhoto; onPress(): void }): ReactElement {
  return (
    <Tap aria-label={`${photo.title}, ${formatDay(photo.day)}`} style={styles.tile} onPress={onPress}>
      <Photo url={photo.url} style={styles.photo} />
      <Text variant="detailStrong" numberOfLines={1}>
        {photo.title}
      </Text>
      <Text variant="detail" tone="text3">
        {formatDayInYear(photo.day)}
      </Text>
    </Tap>
  );
}

function createRows(photos: GalleryPhoto[], openViewer: (index: number) => void): SectionRow[] {
  return uniq(photos.map(({ day }) => yearOf(day))).flatMap((year) => {
    const yearPhotos = photos.filter(({ day }) => yearOf(day) === year);
    const photoRows = chunk(yearPhotos, COLUMN_COUNT).map((rowPhotos, rowIndex) => ({
      id: `${year}/${rowIndex}`,
      type: "photos",
      element: (
        <Row gap={0} align="flex-start" style={styles.row}>
          {rowPhotos.map((photo, column) => (
            <GalleryTile key={column} photo={photo} onPress={() => openViewer(photos.indexOf(photo))} />
          ))}
        </Row>
      ),
    }));
    return [
      createTitleRow(year, { minor: true, title: year, note: countOf(yearPhotos.length, "photo") }),
      ...photoRows,
    ];
  });
}

/** Every photo of a build, by date. */
export function BuildGallery({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const isOwner = useIsOwner(vehicle);
  const source = useCompleteLog(vehicle);
  const log = source.data;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = useMemo(() => log && collectPhotos(vehicle, log), [vehicle, log]);
  const rows = useMemo(() => photos && createRows(photos, setViewerIndex), [photos]);

  const emptyState = (
    <EmptyState
      art="image-multiple-outline"
      title="No photos yet"
      message="Photos of the vehicle, its parts and its milestones collect here."
    >
      {isOwner && (
        <Button
          icon="camera-plus-outline"
          label="Add photos"
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/edit`)}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen>
      <PushedHeader title="Photos" subtitle={vehicleName(vehicle)} />
      <List
        source={{ ...source, data: rows }}
        header={<ConnectionBanner source={source} />}
        skeleton={<PhotoCardsSkeleton />}
        empty={emptyState}
        getItemType={(row) => row.type}
        renderItem={(row) => row.element}
      />
      {photos && viewerIndex !== null && (
        <PhotoViewer
          photos={photos.map(({ url, title, day }) => ({ url, caption: `${title} · ${formatDay(day)}` }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -5, paddingBottom: 12 },
  tile: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: 5 },
  photo: { aspectRatio: 3 / 2, borderRadius: RADIUS.field, marginBottom: 6 },
});
