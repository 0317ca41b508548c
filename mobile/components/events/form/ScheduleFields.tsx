import type { EventFields } from "@domain/events/event";
import { shiftEndDay, type EventFormValues } from "@domain/events/eventForm";
import type { Place } from "@domain/events/place";
import { formatZoneName } from "@domain/events/schedule";
import { today, type Day } from "@domain/values/days";
import { useEffect, type ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { DateField } from "../../ui/form/DateField";
import type { Form } from "../../ui/form/useForm";

function getZoneHint(place: Place | null, startDay: Day): string {
  if (!place) return "Times are local to the place you choose";
  return `Times are local to ${place.name} (${formatZoneName(startDay || today(), place.timezone)})`;
}

export function ScheduleFields({
  form: { control, getValues, setValue, trigger },
}: {
  form: Form<EventFormValues, EventFields>;
}): ReactElement {
  const { isSubmitted } = useFormState({ control });
  const [place, startDay, startTime, endDay, endTime] = useWatch({
    control,
    name: ["place", "start_day", "start_time", "end_day", "end_time"],
  });

  // Schedule errors are reported on the date fields, but a change to any of these inputs can resolve them.
  useEffect(() => {
    if (isSubmitted) void trigger(["start_day", "end_day"]);
  }, [isSubmitted, trigger, place?.timezone, startDay, startTime, endDay, endTime]);

  const moveEndDay = (newStartDay: Day): void => setValue("end_day", shiftEndDay(getValues(), newStartDay));

  return (
    <Column gap={12}>
      <Row align="flex-start">
        <DateField control={control} name="start_day" label="Start date" grow onBeforeChange={moveEndDay} />
        <Column style={styles.time}>
          <DateField control={control} name="start_time" label="Start time" mode="time" />
        </Column>
      </Row>
      <Row align="flex-start">
        <DateField control={control} name="end_day" label="End date" placeholder="Same day" grow />
        <Column style={styles.time}>
          <DateField control={control} name="end_time" label="End time" mode="time" />
        </Column>
      </Row>
      <Row gap={4}>
        <Icon name="earth" size={14} tone="text3" />
        <Text variant="detail" tone="text2">
          {getZoneHint(place, startDay)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ time: { width: "43%" } });
