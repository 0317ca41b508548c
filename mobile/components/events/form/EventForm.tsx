import { EVENT_TYPE_STYLES } from "@constants/events";
import { EVENT_LIMITS, type CarEvent } from "@domain/events/event";
import { createEventFormSchema, type EventFormValues } from "@domain/events/eventForm";
import { TIME_AND_PLACE_FIELDS } from "@domain/events/eventRules";
import { formatCount } from "@domain/values/numbers";
import { createEvent, updateEvent } from "@lib/events/eventActions";
import { toastDone } from "@utils/toast";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import type { FieldErrors } from "react-hook-form";
import { Button } from "../../ui/Button";
import { Menu } from "../../ui/MenuRow";
import { SwitchField } from "../../ui/form/ChoiceFields";
import { FormScreen } from "../../ui/form/FormScreen";
import { SelectField } from "../../ui/form/SelectField";
import { TextField } from "../../ui/form/TextField";
import { TilesField } from "../../ui/form/TilesField";
import { useEditFilter } from "../../ui/form/useEditFilter";
import { useExit } from "../../ui/form/useExit";
import { useForm, useRecordId } from "../../ui/form/useForm";
import { optionsOf } from "../../ui/options";
import { PlaceField } from "./PlaceField";
import { ScheduleFields } from "./ScheduleFields";

const TYPE_OPTIONS = optionsOf(EVENT_TYPE_STYLES);

const VISIBILITY_OPTIONS = [
  { value: true, icon: "earth", label: "Public", detail: "Listed for anyone looking in the area" },
  { value: false, icon: "lock", label: "Private", detail: "Unlisted. Opens by link or invite code" },
] as const;

/** An invalid field may be scrolled out of view, and the switch has no error text of its own. */
function summarizeErrors(errors: FieldErrors<EventFormValues>): string | null {
  if (Object.keys(errors).length === 0) return null;
  return errors.require_plate?.message ?? "Check the marked fields above";
}

interface Props {
  initialValues: EventFormValues;
  /** The event to update. Without it the form creates one. */
  event?: CarEvent;
}

export function EventForm({ initialValues, event }: Props): ReactElement {
  const id = useRecordId(event);
  const schema = useMemo(() => createEventFormSchema(event ?? null), [event]);
  const form = useForm(schema, initialValues);
  const pickEdits = useEditFilter(event, TIME_AND_PLACE_FIELDS);
  const exit = useExit(form.changed);
  const { control } = form;
  const attendeeCount = event?.attendee_count ?? 0;
  const { errors, dirtyFields } = form.formState;
  // Someone may join after the host flips the switch, which must then stay enabled to be flipped back.
  const isPlateFlagLocked = attendeeCount > 0 && !dirtyFields.require_plate;

  const saveEvent = form.submit(async (fields) => {
    if (event) {
      await updateEvent({ ...pickEdits(fields), id });
      exit.leave(() => router.dismissTo(`/events/${id}`));
    } else {
      await createEvent({ ...fields, id });
      exit.leave(() => router.replace(`/events/${id}`));
    }
    toastDone(event ? "Event saved" : "Your event is on");
  });

  return (
    <FormScreen
      title={event ? "Edit event" : "Host an event"}
      subtitle={attendeeCount > 0 ? "Attendees are told of a new time or place" : undefined}
      exit={exit}
      problem={summarizeErrors(errors) ?? form.problem}
      isSaving={form.saving}
      footer={<Button label={event ? "Save" : "Create event"} busy={form.saving} onPress={saveEvent} />}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Cold Start Coffee"
        autoCapitalize="words"
        countTo={EVENT_LIMITS.title}
      />
      <SelectField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <PlaceField control={control} />
      <TextField
        control={control}
        name="spot_name"
        label="Meeting spot"
        placeholder="Depot Plaza, north lot"
        optional
      />
      <ScheduleFields form={form} />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="The route, the pace, where to park, what to bring"
        optional
        multiline
        countTo={EVENT_LIMITS.description}
      />
      <TextField
        control={control}
        name="capacity"
        label="Capacity"
        placeholder="No limit"
        hint={attendeeCount > 0 ? `${formatCount(attendeeCount)} joined so far` : undefined}
        optional
        inputMode="numeric"
      />
      <Menu>
        <SwitchField
          control={control}
          name="require_plate"
          icon="card-text-outline"
          label="Require license plate"
          detail={
            attendeeCount > 0 ? "Can't change once someone has joined" : "For a gate list that only you see"
          }
          disabled={isPlateFlagLocked}
        />
      </Menu>
      <TilesField control={control} name="is_public" label="Visibility" options={VISIBILITY_OPTIONS} />
    </FormScreen>
  );
}
