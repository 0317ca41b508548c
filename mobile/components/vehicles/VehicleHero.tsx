import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { Column, Row } from "../ui/Layout";
import { Photo } from "../ui/Photo";
import { PhotoViewer } from "../ui/PhotoViewer";
import { Scrim } from "../ui/Scrim";
import { Text } from "../ui/Text";
import { VehicleCover } from "./VehicleCover";

/** A phone photo's own shape, so that no car loses its bumpers. */
const PHOTO_ASPECT = 4 / 3;
/** The name hangs this far below the photo, clear of the wheels. */
const NAME_BAND = 44;
const LONG_NAME = 14;

export function useHeroHeight(): number {
  return useSafeAreaFrame().width / PHOTO_ASPECT + NAME_BAND;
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
  const [shown, setShown] = useState(0);
  const [viewing, setViewing] = useState<number | null>(null);
  const [name, specs] = [vehicleName(vehicle), specLine(vehicle)];
  const frame = { width, height: height - NAME_BAND };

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
            onSnapToItem={setShown}
            onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10]).failOffsetY([-10, 10])}
            renderItem={({ item, index }) => (
              <Slide
                url={item}
                label={`Photo ${index + 1} of ${urls.length}`}
                onOpen={() => setViewing(index)}
              />
            )}
          />
        )}
        <Scrim kind="top" />
        <Scrim kind="hero" />
      </View>
      <Column gap={2} style={styles.words}>
        <Row spread>
          <Text
            role="heading"
            variant={name.length > LONG_NAME ? "title" : "display"}
            tone="white"
            numberOfLines={2}
          >
            {name}
          </Text>
          {urls.length > 1 && (
            <Row gap={4}>
              {urls.map((url, index) => (
                <View key={url} style={[styles.dot, index === shown && styles.shownDot]} />
              ))}
            </Row>
          )}
        </Row>
        {specs !== "" && (
          <Text variant="strong" tone="photoText2" numberOfLines={2}>
            {specs}
          </Text>
        )}
      </Column>
      {viewing !== null && (
        <PhotoViewer
          photos={urls.map((url) => ({ url, caption: name }))}
          initialIndex={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { marginHorizontal: -GUTTER, backgroundColor: colors.photoShade },
  words: { position: "absolute", left: GUTTER, right: GUTTER, bottom: 12, pointerEvents: "none" },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.white, opacity: 0.5 },
  shownDot: { width: 18, opacity: 1 },
}));
