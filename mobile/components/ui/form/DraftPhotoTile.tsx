import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { DraftPhoto } from "@lib/media/usePhotoDraft";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../Button";
import { Photo } from "../Photo";
import { Tag } from "../Tag";
import { Tap } from "../Tap";

interface Props {
  photo: DraftPhoto;
  /** "photo 2", for the labels of its controls. */
  name: string;
  isCover?: boolean;
  onArrange?(): void;
  onRetry(): void;
  onRemove(): void;
}

export function DraftPhotoTile({
  photo: { url, file, progress = 0, failure },
  name,
  isCover,
  onArrange,
  onRetry,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.tile}>
      {file ? (
        <Image source={file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        url && <Photo url={url} style={StyleSheet.absoluteFill} />
      )}
      {onArrange && (
        <Tap aria-label={`Arrange ${name}`} style={StyleSheet.absoluteFill} onPress={onArrange} />
      )}
      {!url && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {failure ? (
            <Button kind="danger" size="pill" label="Retry" aria-label={`Retry ${name}`} onPress={onRetry} />
          ) : (
            <View
              role="progressbar"
              aria-label={`Uploading ${name}`}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
          )}
        </View>
      )}
      {isCover && url && (
        <View style={styles.cover}>
          <Tag label="Cover" hue="blue" />
        </View>
      )}
      <IconButton
        kind="onPhoto"
        icon="close"
        label={`Remove ${name}`}
        size={26}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, borderRadius: RADIUS.field, overflow: "hidden", backgroundColor: colors.raised },
  veil: { justifyContent: "flex-end", padding: 8, backgroundColor: colors.sheetScrim },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.edge, overflow: "hidden" },
  bar: { height: 4, backgroundColor: colors.white },
  cover: { position: "absolute", left: 6, bottom: 6, pointerEvents: "none" },
  remove: { position: "absolute", top: 5, right: 5 },
}));
