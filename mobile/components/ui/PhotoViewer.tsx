import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { useRef, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { LightStatusBar } from "./LightStatusBar";
import { Photo } from "./Photo";
import { Scrim } from "./Scrim";
import { StackableModal } from "./StackableModal";
import { Text } from "./Text";

interface Props {
  photos: { url: string; caption?: string }[];
  initialIndex: number;
  onClose(): void;
}

/** Full-screen photos to swipe through, pinch and double-tap. Open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  return (
    <StackableModal label="Photos" onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <LightStatusBar />
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          onIndexChange={setIndex}
          renderItem={({ url, caption }) => (
            <Photo
              url={url}
              size="full"
              contentFit="contain"
              accessibilityLabel={caption}
              style={[styles.photo, { width, height }]}
            />
          )}
        />
        <Scrim kind="hero" />
        <IconButton
          kind="onPhoto"
          icon="close"
          label="Close"
          onPress={onClose}
          style={[styles.close, { top: insets.top + 12 }]}
        />
        <Row style={[styles.caption, { bottom: insets.bottom + GUTTER }]}>
          <IconButton
            kind="onPhoto"
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <Column grow>
            <Text variant="strong" tone="white" centered numberOfLines={2}>
              {photos[index]?.caption}
            </Text>
            <Text variant="detail" tone="photoText2" centered>{`${index + 1} of ${photos.length}`}</Text>
          </Column>
          <IconButton
            kind="onPhoto"
            icon="chevron-right"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </StackableModal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoShade },
  photo: { backgroundColor: colors.photoShade },
  close: { position: "absolute", left: GUTTER },
  caption: { position: "absolute", left: GUTTER, right: GUTTER },
}));
