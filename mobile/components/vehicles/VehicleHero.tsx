import { GUTTER, TAP_SIZE } from "@constants/layout";
import type { TypeVariant } from "@constants/typography";
import { themedStyles } from "@context/theme";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { IconButton } from "../ui/Button";
import { Column } from "../ui/Layout";
import { PageDots } from "../ui/PageDots";
import { Photo } from "../ui/Photo";
import { PhotoViewer } from "../ui/PhotoViewer";
import { Scrim } from "../ui/Scrim";
import { Text } from "../ui/Text";
import { VehicleCover } from "./VehicleCover";

/** The aspect ratio of a phone photo, so that it is not cropped. */
const PHOTO_ASPECT = 4 / 3;
/** Extra height below the photo, so that the title does not cover the vehicle. */
const TITLE_BAND_HEIGHT = 44;
const MAX_DISPLAY_NAME_LENGTH = 14;
const MAX_TITLE_NAME_LENGTH = 24;

export function useHeroHeight(): number {
  return useSafeAreaFrame().width / PHOTO_ASPECT + TITLE_BAND_HEIGHT;
}

/** A longer name gets a smaller variant, so that it fits two lines at 320 points. */
function getNameVariant(name: string): TypeVariant {
  if (name.length <= MAX_DISPLAY_NAME_LENGTH) return "display";
  return name.length <= MAX_TITLE_NAME_LENGTH ? "title" : "heading";
}

function Slide({ url, label, onOpen }: { url: string; label: string; onOpen(): void }): ReactElement {
  // A gesture, not a Pressable, so that the end of a swipe does not count as a tap.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd((_, completed) => completed && onOpen());
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        onAccessibilityTap={onOpen}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Photo url={url} size="full" style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}

export function VehicleHero({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const height = useHeroHeight();
  const urls = vehicle.photo_urls;
  const [activeIndex, setActiveIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [name, specs] = [vehicleName(vehicle), specLine(vehicle)];
  const frame = { width, height: height - TITLE_BAND_HEIGHT };

  return (
    <View style={[styles.hero, { height }]}>
      <View style={frame}>
        {urls.length === 0 ? (
          <VehicleCover vehicle={vehicle} />
        ) : (
          <Carousel
            data={urls}
            loop={false}
            renderWindowSize={3}
            scrollEnabled={urls.length > 1}
            style={frame}
            onSnapToItem={setActiveIndex}
            onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10]).failOffsetY([-10, 10])}
            renderItem={({ item, index }) => (
              <Slide
                url={item}
                label={`Photo ${index + 1} of ${urls.length}`}
                onOpen={() => setViewerIndex(index)}
              />
            )}
          />
        )}
        <Scrim kind="top" />
        <Scrim kind="hero" />
      </View>
      <Column style={styles.titles}>
        {urls.length > 1 && <PageDots count={urls.length} activeIndex={activeIndex} />}
        <Text
          role="heading"
          variant={getNameVariant(name)}
          tone="white"
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {specs !== "" && (
          <Text variant="strong" tone="photoText2" numberOfLines={2}>
            {specs}
          </Text>
        )}
      </Column>
      <IconButton
        kind="onPhoto"
        icon="image-multiple-outline"
        label="All photos"
        style={styles.galleryButton}
        onPress={() => router.navigate(`/vehicles/${vehicle.id}/photos`)}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={urls.map((url) => ({ url, caption: name }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { marginHorizontal: -GUTTER, backgroundColor: colors.photoShade },
  titles: { position: "absolute", left: GUTTER, right: GUTTER + TAP_SIZE, bottom: 12, pointerEvents: "none" },
  galleryButton: { position: "absolute", right: GUTTER - 6, bottom: 14 },
  // The display style's line height is too tight for descenders.
  name: { paddingBottom: 3 },
}));
