import { CARD_PADDING, GUTTER } from "@constants/layout";
import type { Attendee } from "@domain/events/attendance";
import { PLATE_RETENTION_DAYS } from "@domain/events/plate";
import { formatCount } from "@domain/values/numbers";
import { canSeePlates, useAttendees } from "@lib/events/attendees";
import { removeAttendee } from "@lib/events/eventActions";
import type { EventDetail } from "@lib/events/eventDetail";
import { toastDone } from "@utils/toast";
import { useIsNarrow } from "@utils/useIsNarrow";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../ui/Button";
import { CardSlice } from "../ui/Card";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { EmptyState } from "../ui/EmptyState";
import { SearchBox } from "../ui/InputBox";
import { Column, Row } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner, Notice } from "../ui/Notice";
import { Avatar } from "../ui/Photo";
import { PushedHeader, Screen } from "../ui/Screen";
import { ShareButton } from "../ui/ShareButton";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { PlateBadge } from "./PlateBadge";

const PLATE_NOTICE = `Only you see these plates. They're erased ${PLATE_RETENTION_DAYS} days after the event.`;

function AttendeeRow({ attendee, onRemove }: { attendee: Attendee; onRemove?(): void }): ReactElement {
  const { user_handle, user_avatar_url, plate } = attendee;
  const isNarrow = useIsNarrow();
  const hasRoomForAvatar = !isNarrow || !plate;
  return (
    <Row style={styles.row}>
      <Tap style={styles.profileLink} onPress={() => router.navigate(`/users/${user_handle}`)}>
        {hasRoomForAvatar && <Avatar handle={user_handle} url={user_avatar_url} size={36} />}
        <Text variant="strong" numberOfLines={1}>
          @{user_handle}
        </Text>
      </Tap>
      {plate && <PlateBadge {...plate} />}
      {onRemove && (
        <IconButton
          size={32}
          icon="account-remove-outline"
          label={`Remove @${user_handle}`}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

function RemovalSheet({ attendee, onClose }: { attendee: Attendee; onClose(): void }): ReactElement {
  return (
    <ConfirmSheet
      title={`Remove @${attendee.user_handle}?`}
      message="They'll be told, and won't be able to join this event again."
      confirmLabel="Remove attendee"
      cancelLabel="Keep them"
      onConfirm={async () => {
        await removeAttendee(attendee.event_id, attendee.user_id);
        toastDone("Attendee removed");
      }}
      onClose={onClose}
    />
  );
}

/** The host also sees plates and can remove attendees. */
export function AttendeesScreen({ detail }: { detail: EventDetail }): ReactElement {
  const { event, role } = detail;
  const [searchText, setSearchText] = useState("");
  const [attendeeToRemove, setAttendeeToRemove] = useState<Attendee | null>(null);
  const attendees = useAttendees(detail, searchText);
  const searchedFields = canSeePlates(detail) ? "handle or plate" : "handle";

  const emptyState = searchText.trim() ? (
    <EmptyState
      art="magnify"
      title="Nobody matches"
      message={`Try just a few characters of the ${searchedFields}.`}
    />
  ) : (
    <EmptyState
      art="account-group-outline"
      title="Nobody has joined yet"
      message="Share the link to get the word out."
    >
      <ShareButton label="Share event" title={event.title} route={`/events/${event.id}`} />
    </EmptyState>
  );

  return (
    <Screen>
      <PushedHeader
        title="Attendees"
        subtitle={`${formatCount(event.attendee_count)} joined · ${event.title}`}
      />
      <Column gap={10} style={styles.controls}>
        <ConnectionBanner source={attendees} />
        <SearchBox
          placeholder={`Search by ${searchedFields}`}
          value={searchText}
          onChangeText={setSearchText}
        />
        {canSeePlates(detail) && <Notice hue="neutral" icon="lock" message={PLATE_NOTICE} />}
      </Column>
      <List
        source={attendees}
        empty={emptyState}
        renderItem={(attendee, position) => (
          <CardSlice {...position}>
            <AttendeeRow
              attendee={attendee}
              onRemove={role === "host" ? () => setAttendeeToRemove(attendee) : undefined}
            />
          </CardSlice>
        )}
      />
      {attendeeToRemove && (
        <RemovalSheet attendee={attendeeToRemove} onClose={() => setAttendeeToRemove(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  row: { paddingHorizontal: CARD_PADDING },
  profileLink: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, minHeight: 60 },
});
