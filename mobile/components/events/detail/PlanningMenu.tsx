import { CARD_PADDING } from "@constants/layout";
import { getServices } from "@context/services";
import { buildCalendarFile } from "@domain/events/calendar";
import type { CarEvent } from "@domain/events/event";
import { useAction } from "@lib/data/useAction";
import {
  canRemind,
  LEAD_HOURS,
  setReminder,
  useReminderLeadHours,
  type LeadHours,
} from "@lib/events/reminders";
import { createURL } from "expo-linking";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { PermissionNotice } from "../../ui/Notice";
import { Text } from "../../ui/Text";

const LEAD_LABELS: Record<LeadHours, string> = { 1: "1 hour before", 24: "1 day before" };

function ReminderRow({ event, options }: { event: CarEvent; options: LeadHours[] }): ReactElement {
  const selected = useReminderLeadHours(event.id);
  const [isPermitted, setIsPermitted] = useState(true);
  const change = useAction(async (leadHours: LeadHours | null) =>
    setIsPermitted(await setReminder(event, leadHours)),
  );
  return (
    <Column gap={10} style={styles.row}>
      <Row gap={12}>
        <Icon name={selected ? "bell-ring" : "bell-outline"} size={24} tone={selected ? "blue" : "text2"} />
        <Text variant="strong">Remind me on this phone</Text>
      </Row>
      <Row>
        {options.map((leadHours) => (
          <Chip
            key={leadHours}
            grow
            label={LEAD_LABELS[leadHours]}
            selected={leadHours === selected}
            onPress={() => change.mutate(leadHours === selected ? null : leadHours)}
          />
        ))}
      </Row>
      {!isPermitted && <PermissionNotice message="Reminders need notifications on." />}
    </Column>
  );
}

/** The calendar file of an upcoming event and, if `hasReminder`, its reminder. */
export function PlanningMenu({
  event,
  hasReminder,
}: {
  event: CarEvent;
  hasReminder: boolean;
}): ReactElement {
  const leadOptions = LEAD_HOURS.filter((leadHours) => canRemind(event, leadHours));
  const calendarExport = useAction(() =>
    getServices().sharing.shareFile(buildCalendarFile(event, createURL(`/events/${event.id}`), Date.now())),
  );
  return (
    <Menu>
      <MenuRow icon="calendar-plus" label="Share calendar file" onPress={() => calendarExport.mutate()} />
      {hasReminder && leadOptions.length > 0 && <ReminderRow event={event} options={leadOptions} />}
    </Menu>
  );
}

const styles = StyleSheet.create({ row: { padding: CARD_PADDING } });
