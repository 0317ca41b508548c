import { GUTTER } from "@constants/layout";
import type { OwnEventsQuery } from "@domain/events/calls";
import { useOwnEvents } from "@lib/events/eventLists";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Column, Row } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { Segmented } from "../../ui/Segmented";
import type { Option } from "../../ui/options";
import { EventCard, EventCardsSkeleton } from "../EventCard";
import { HostButton } from "./HostButton";
import { InviteCodeSheet } from "./InviteCodeSheet";

type Role = OwnEventsQuery["role"];
type Period = OwnEventsQuery["period"];

const ROLES: Option<Role>[] = [
  { value: "attendee", label: "Going" },
  { value: "host", label: "Hosting" },
];

const PERIODS: Option<Period>[] = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

const EMPTY_TEXTS: Record<Role, Record<Period, { title: string; message: string }>> = {
  attendee: {
    upcoming: {
      title: "Nothing planned yet",
      message: "Events that you join show up here, private ones too.",
    },
    past: { title: "No past events", message: "Events that you joined move here once they end." },
  },
  host: {
    upcoming: { title: "You're not hosting anything", message: "A time and a parking lot are all it takes." },
    past: { title: "No past events", message: "Events that you hosted move here, ready to host again." },
  },
};

/** The events that the member attends or hosts. */
export function OwnEvents({ onFindPress }: { onFindPress(): void }): ReactElement {
  const [role, setRole] = useState<Role>("attendee");
  const [period, setPeriod] = useState<Period>("upcoming");
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const events = useOwnEvents({ role, period });

  const emptyState = (
    <EmptyState art="calendar-check-outline" {...EMPTY_TEXTS[role][period]}>
      {role === "host" ? <HostButton /> : <Button icon="magnify" label="Find events" onPress={onFindPress} />}
    </EmptyState>
  );

  return (
    <>
      <Column gap={10} style={styles.filters}>
        <Segmented label="Your events" options={ROLES} value={role} onChange={setRole} />
        <Row spread wrap>
          <Row role="radiogroup" aria-label="Period">
            {PERIODS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === period}
                onPress={() => setPeriod(value)}
              />
            ))}
          </Row>
          {role === "host" ? (
            <HostButton kind="link" size="inline" />
          ) : (
            <Button
              kind="link"
              size="inline"
              icon="ticket-confirmation-outline"
              label="Invite code"
              onPress={() => setIsInviteOpen(true)}
            />
          )}
        </Row>
        <ConnectionBanner source={events} />
      </Column>
      <List
        key={`${role}:${period}`}
        source={events}
        gap={10}
        skeleton={<EventCardsSkeleton />}
        empty={emptyState}
        renderItem={(event) => <EventCard event={event} />}
      />
      {isInviteOpen && <InviteCodeSheet onClose={() => setIsInviteOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
