import { EVENT_TYPE_STYLES } from "@constants/events";
import type { IconName } from "@constants/icons";
import { getEventPlace, type CarEvent } from "@domain/events/event";
import { formatDistance } from "@domain/events/geo";
import { formatPlace } from "@domain/events/place";
import { formatDates, formatTimes } from "@domain/events/schedule";
import { STATE_NAMES } from "@domain/events/states";
import type { Instant } from "@domain/store/documents";
import type { EventDetail } from "@lib/events/eventDetail";
import { findListedEvent, getLastSearchArea } from "@lib/events/eventLists";
import type { ReactElement } from "react";
import { IconTile } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { getStatusTags } from "../eventTags";

/** A longer description follows the time and the place, so that it cannot push them off the screen. */
const MAX_LEAD_LENGTH = 140;
/** A longer title uses the smaller text variant, for the same reason. */
const MAX_LARGE_TITLE_LENGTH = 40;

function InfoRow({
  icon,
  title,
  subtitle,
}: {
  icon: IconName;
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <Row gap={12}>
      <IconTile name={icon} hue="neutral" />
      <Column grow>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="text2">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

function LocationRow({ event }: { event: CarEvent }): ReactElement {
  const region = event.spot_name ? formatPlace(getEventPlace(event)) : STATE_NAMES[event.place_state];
  const distanceMiles = findListedEvent(event.id)?.distance_miles ?? null;
  const area = getLastSearchArea();
  const origin = area.kind === "place" ? `from ${area.place.name}` : "away";
  return (
    <InfoRow
      icon="map-marker-outline"
      title={event.spot_name ?? event.place_name}
      subtitle={distanceMiles === null ? region : `${region} · ${formatDistance(distanceMiles)} ${origin}`}
    />
  );
}

export function EventSummary({ detail, now }: { detail: EventDetail; now: Instant }): ReactElement {
  const { event } = detail;
  const isDescriptionShort = (event.description?.length ?? 0) <= MAX_LEAD_LENGTH;
  const description = event.description !== null && (
    <Text tone="text2" selectable>
      {event.description}
    </Text>
  );
  return (
    <Column gap={10}>
      <Row wrap gap={6}>
        <Tag {...EVENT_TYPE_STYLES[event.type]} />
        {getStatusTags(detail, now).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Row>
      <Column gap={4}>
        <Text role="heading" variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}>
          {event.title}
        </Text>
        {isDescriptionShort && description}
      </Column>
      <InfoRow icon="clock-outline" title={formatDates(event, now)} subtitle={formatTimes(event)} />
      <LocationRow event={event} />
      {!isDescriptionShort && description}
    </Column>
  );
}
