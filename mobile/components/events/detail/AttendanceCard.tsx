import { CARD_PADDING, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { formatAttendeeCount, isClosed, isFull, type CarEvent, type EventPhase } from "@domain/events/event";
import { countOf, formatCount } from "@domain/values/numbers";
import { useAttendeePreview } from "@lib/events/attendees";
import { isParticipant, type EventDetail } from "@lib/events/eventDetail";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Menu } from "../../ui/MenuRow";
import { Avatar } from "../../ui/Photo";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

/** The fill ratio from which the remaining spots are highlighted. */
const NEARLY_FULL_RATIO = 0.75;
const AVATAR_OVERLAP = 10;

function CapacityMeter({ event, phase }: { event: CarEvent; phase: EventPhase }): ReactElement {
  const styles = useStyles();
  const { attendee_count, capacity } = event;
  const fillRatio = capacity ? attendee_count / capacity : 0;
  return (
    <Column gap={8} style={styles.meter}>
      <Row spread>
        <Text variant="cardTitle">
          {isClosed(phase) ? `${formatCount(attendee_count)} joined` : formatAttendeeCount(event)}
        </Text>
        {capacity !== null && phase === "upcoming" && (
          <Text variant="detailStrong" tone={fillRatio >= NEARLY_FULL_RATIO ? "amber" : "text2"}>
            {isFull(event) ? "No spots" : countOf(capacity - attendee_count, "spot")} left
          </Text>
        )}
      </Row>
      {capacity !== null && !isClosed(phase) && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${fillRatio * 100}%` }]} />
        </View>
      )}
    </Column>
  );
}

function AttendeesRow({ detail }: { detail: EventDetail }): ReactElement {
  const styles = useStyles();
  const attendees = useAttendeePreview(detail);
  const otherCount = detail.event.attendee_count - 1;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount)} more` : "";
  return (
    <Tap
      aria-label="Attendees"
      style={styles.row}
      onPress={() => router.navigate(`/events/${detail.event.id}/attendees`)}
    >
      <Column grow>
        <Text variant="strong">Attendees</Text>
        <Text variant="detail" tone="text2" numberOfLines={1}>
          {attendees[0] ? `@${attendees[0].user_handle}${others}` : "See who has joined"}
        </Text>
      </Column>
      <Row gap={0} style={styles.avatarStack}>
        {attendees.map(({ id, user_handle, user_avatar_url }) => (
          <View key={id} style={styles.stackedAvatar}>
            <Avatar handle={user_handle} url={user_avatar_url} size={28} />
          </View>
        ))}
      </Row>
      <Icon name="chevron-right" tone="text3" />
    </Tap>
  );
}

function HostRow({ handle, avatarUrl }: { handle: string; avatarUrl: string | null }): ReactElement {
  return (
    <Tap style={useStyles().row} onPress={() => router.navigate(`/users/${handle}`)}>
      <Avatar handle={handle} url={avatarUrl} size={28} />
      <Column grow>
        <Text tone="text2" numberOfLines={1}>
          Hosted by <Text variant="strong">@{handle}</Text>
        </Text>
      </Column>
      <Icon name="chevron-right" tone="text3" />
    </Tap>
  );
}

export function AttendanceCard({ detail, phase }: { detail: EventDetail; phase: EventPhase }): ReactElement {
  const { host_handle, host_avatar_url } = detail.event;
  return (
    <Menu>
      <CapacityMeter event={detail.event} phase={phase} />
      {isParticipant(detail.role) && <AttendeesRow detail={detail} />}
      {host_handle !== null && <HostRow handle={host_handle} avatarUrl={host_avatar_url} />}
    </Menu>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { padding: CARD_PADDING },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.raised },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  avatarStack: { paddingLeft: AVATAR_OVERLAP },
  stackedAvatar: {
    marginLeft: -AVATAR_OVERLAP,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.full,
  },
}));
