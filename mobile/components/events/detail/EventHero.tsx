import { GUTTER } from "@constants/layout";
import { getServices } from "@context/services";
import { themedStyles } from "@context/theme";
import type { CarEvent } from "@domain/events/event";
import { useAction } from "@lib/data/useAction";
import { goBack } from "@utils/navigation";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SafetyButton } from "../../safety/SafetyButton";
import { Button, IconButton } from "../../ui/Button";
import { Row } from "../../ui/Layout";
import { ShareButton } from "../../ui/ShareButton";
import { Text } from "../../ui/Text";
import { MeetingPointMap } from "../MeetingPointMap";

/** Heights below the status bar. */
const HERO_HEIGHT = 200;
const BAR_HEIGHT = 64;

/** The scroll offset at which the hero is entirely behind the top bar. */
export const HERO_SCROLL_DISTANCE = HERO_HEIGHT - BAR_HEIGHT;

export function EventHero({ event }: { event: CarEvent }): ReactElement {
  const styles = useStyles();
  const directions = useAction(() => getServices().maps.openDirections(event));
  return (
    <View style={[styles.hero, { height: useSafeAreaInsets().top + HERO_HEIGHT }]}>
      <MeetingPointMap isStatic type={event.type} point={event} />
      <Button
        kind="secondary"
        size="pill"
        icon="directions"
        label="Directions"
        style={styles.directions}
        onPress={() => directions.mutate()}
      />
    </View>
  );
}

/** Overlays the hero. While `isOpaque`, it hides the content beneath it and shows the title. */
export function EventTopBar({ event, isOpaque }: { event: CarEvent; isOpaque: boolean }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      spread
      gap={12}
      style={[styles.bar, isOpaque && styles.opaque, { paddingTop: top, height: top + BAR_HEIGHT }]}
    >
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      {isOpaque && (
        <Text variant="cardTitle" numberOfLines={1}>
          {event.title}
        </Text>
      )}
      <Row>
        <ShareButton title={event.title} route={`/events/${event.id}`} />
        {event.host_id !== null && event.host_handle !== null && (
          <SafetyButton
            title={event.title}
            target={{ type: "event", id: event.id }}
            owner={{ id: event.host_id, handle: event.host_handle }}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { borderBottomWidth: 1, borderColor: colors.line },
  // On the right, because the map provider's attribution occupies the bottom left corner.
  directions: { position: "absolute", right: GUTTER, bottom: 12 },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: GUTTER,
    pointerEvents: "box-none",
  },
  opaque: { backgroundColor: colors.canvas, pointerEvents: "auto" },
}));
