import { getHueTones, type Hue } from "@constants/colors";
import { EVENT_TYPE_STYLES } from "@constants/events";
import { CARD_PADDING } from "@constants/layout";
import { useMe } from "@context/session";
import { useColors } from "@context/theme";
import type { ListedEvent } from "@domain/events/calls";
import {
  formatAttendeeCount,
  formatLocation,
  formatOccupancy,
  getEventPhase,
  getEventPlace,
  isClosed,
  type CarEvent,
} from "@domain/events/event";
import { formatDistance } from "@domain/events/geo";
import { formatPlace } from "@domain/events/place";
import { formatSchedule, formatShortTimes, toDateTime } from "@domain/events/schedule";
import { toEventDetail } from "@lib/events/eventDetail";
import { useIsNarrow } from "@utils/useIsNarrow";
import { useNow } from "@utils/useNow";
import { compact, range } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Bone, Skeleton } from "../ui/Skeleton";
import { Tag } from "../ui/Tag";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { ART_SIZE, EventTypeArt } from "./EventTypeArt";
import { getStatusTags } from "./eventTags";

const CONTENT_HEIGHT = 132;
/** A date further from today than this is shown with its year. */
const UNAMBIGUOUS_DAYS = 300;

function DateBlock({ event, hue }: { event: CarEvent; hue: Hue }): ReactElement {
  const colors = useColors();
  const { foreground, background } = getHueTones(hue);
  const start = toDateTime(event.starts_at, event.timezone);
  const needsYear = Math.abs(start.diffNow().as("days")) > UNAMBIGUOUS_DAYS;
  return (
    <Column style={[styles.dateBlock, { backgroundColor: colors[background] }]}>
      <Column align="center">
        <Text variant="overline" tone={foreground} maxFontSizeMultiplier={1.3}>
          {start.toFormat("ccc")}
        </Text>
        <Text variant="title">{start.day}</Text>
        <Text variant="overline" tone={foreground} maxFontSizeMultiplier={1.3} centered>
          {start.toFormat(needsYear ? "LLL yyyy" : "LLL")}
        </Text>
      </Column>
      <EventTypeArt type={event.type} foreground={colors[foreground]} background={colors[background]} />
    </Column>
  );
}

/** Truncates or omits the spot's name first, because the town matters more when scanning a list. */
function LocationLine({ event, distance }: { event: CarEvent; distance: string | null }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row>
      <Row grow gap={4}>
        {event.spot_name !== null && !isNarrow && (
          <Text variant="detail" tone="text2" numberOfLines={1}>
            {event.spot_name},
          </Text>
        )}
        <Text variant="detail" tone="text2" numberOfLines={1} style={styles.town}>
          {formatPlace(getEventPlace(event))}
        </Text>
      </Row>
      {distance !== null && (
        <Text variant="detailStrong" tone="text2">
          {distance}
        </Text>
      )}
    </Row>
  );
}

export function EventCard({ event }: { event: ListedEvent }): ReactElement {
  const now = useNow();
  const [statusTag] = getStatusTags(toEventDetail(event, useMe().id), now);
  const typeStyle = EVENT_TYPE_STYLES[event.type];
  const distance = event.distance_miles === null ? null : formatDistance(event.distance_miles);
  const summary = [formatSchedule(event), formatLocation(event), distance, formatAttendeeCount(event)];
  return (
    <Tap
      aria-label={compact([event.title, typeStyle.label, ...summary, statusTag?.label]).join(", ")}
      onPress={() => router.navigate(`/events/${event.id}`)}
    >
      <Card flush style={styles.card}>
        <DateBlock event={event} hue={isClosed(getEventPhase(event, now)) ? "neutral" : typeStyle.hue} />
        <Column grow gap={8} style={styles.content}>
          <Row>
            <Tag {...typeStyle} />
            <Text variant="detailStrong" tone="text2">
              {formatShortTimes(event)}
            </Text>
          </Row>
          <Column gap={2}>
            <Text variant="cardTitle" numberOfLines={2}>
              {event.title}
            </Text>
            <LocationLine event={event} distance={distance} />
          </Column>
          <Row spread wrap gap={4}>
            <Row gap={6}>
              {event.host_handle !== null && (
                <Avatar handle={event.host_handle} url={event.host_avatar_url} size={24} />
              )}
              <Text variant="detail" tone="text2">
                {event.capacity === null ? formatAttendeeCount(event) : formatOccupancy(event)}
              </Text>
            </Row>
            {statusTag && <Tag {...statusTag} />}
          </Row>
        </Column>
      </Card>
    </Tap>
  );
}

export function EventCardsSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {range(count).map((index) => (
        <Card key={index} flush style={styles.card}>
          <Bone width={ART_SIZE.width} height={CONTENT_HEIGHT} radius={0} />
          <Column grow style={styles.content}>
            <Bone width="50%" height={20} />
            <Bone width="85%" height={18} />
            <Bone width="60%" height={12} />
            <Bone width="35%" height={20} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  dateBlock: { width: ART_SIZE.width, paddingTop: CARD_PADDING, justifyContent: "space-between" },
  content: { minHeight: CONTENT_HEIGHT, padding: 12, justifyContent: "space-between" },
  town: { flexShrink: 0, maxWidth: "100%" },
});
