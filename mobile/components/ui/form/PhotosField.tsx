import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { PhotoDraft } from "@lib/media/usePhotoDraft";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Menu, MenuRow } from "../MenuRow";
import { PermissionNotice } from "../Notice";
import { Sheet } from "../Sheet";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { DraftPhotoTile } from "./DraftPhotoTile";
import { Field, type FieldLook } from "./Field";

interface Props extends FieldLook {
  draft: PhotoDraft;
  addLabel?: string;
  /** The first photo stands for the whole record. */
  hasCover?: boolean;
}

export function PhotosField({
  draft,
  hasCover,
  addLabel = draft.limit > 1 ? "Add photos" : "Add photo",
  ...look
}: Props): ReactElement {
  const styles = useStyles();
  const { photos, limit } = draft;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedId);
  const errorMessages = new Set([...draft.pickErrors, ...photos.flatMap(({ failure }) => failure ?? [])]);

  const createMoveHandler = (targetIndex: number) => (): void => {
    if (selectedId) draft.move(selectedId, targetIndex);
    setSelectedId(null);
  };

  return (
    <Field
      {...look}
      note={limit > 1 && photos.length > 0 ? `${photos.length} / ${limit}` : undefined}
      error={[...errorMessages].join("\n")}
    >
      <Row wrap gap={0} style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <DraftPhotoTile
              photo={photo}
              name={limit > 1 ? `photo ${index + 1}` : look.label.toLowerCase()}
              isCover={hasCover && index === 0}
              onArrange={photos.length > 1 ? () => setSelectedId(photo.id) : undefined}
              onRetry={() => draft.retry(photo.id)}
              onRemove={() => draft.remove(photo.id)}
            />
          </View>
        ))}
        {photos.length < limit && (
          <View style={photos.length > 0 ? styles.cell : [styles.wholeRow, hasCover && styles.coverRow]}>
            <Tap aria-label={addLabel} style={styles.add} onPress={() => draft.pick()}>
              <Icon name="camera-plus-outline" size={24} tone="blue" />
              <Text variant="detailStrong" tone="blue">
                {addLabel}
              </Text>
            </Tap>
          </View>
        )}
      </Row>
      {draft.permissionDenied && (
        <PermissionNotice message="Wrenchfolio needs access to your photos to add the ones you pick." />
      )}
      {selectedIndex >= 0 && (
        <Sheet title={`Photo ${selectedIndex + 1} of ${photos.length}`} onClose={() => setSelectedId(null)}>
          <Menu>
            {hasCover && selectedIndex > 0 && (
              <MenuRow icon="star-outline" label="Make cover" onPress={createMoveHandler(0)} />
            )}
            {selectedIndex > 0 && (
              <MenuRow
                icon="arrow-left"
                label="Move earlier"
                onPress={createMoveHandler(selectedIndex - 1)}
              />
            )}
            {selectedIndex < photos.length - 1 && (
              <MenuRow icon="arrow-right" label="Move later" onPress={createMoveHandler(selectedIndex + 1)} />
            )}
          </Menu>
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { margin: -4 },
  cell: { width: "33.33%", aspectRatio: 1.25, padding: 4 },
  wholeRow: { width: "100%", height: 80, padding: 4 },
  coverRow: { height: 124 },
  add: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.edge,
    borderRadius: RADIUS.field,
  },
}));
