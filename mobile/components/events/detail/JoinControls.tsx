import type { CarEvent } from "@domain/events/event";
import { plateSchema, type Plate } from "@domain/events/plate";
import { useAction } from "@lib/data/useAction";
import { joinEvent } from "@lib/events/eventActions";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Problem } from "../../ui/Notice";
import { useForm } from "../../ui/form/useForm";
import { PlateField } from "./PlateField";

async function submitJoin(event: CarEvent, plate?: Plate): Promise<void> {
  await joinEvent(event.id, plate);
  toastDone("See you there");
}

function JoinButton({ event }: { event: CarEvent }): ReactElement {
  const join = useAction(() => submitJoin(event));
  return <Button label="Join" busy={join.isPending} onPress={() => join.mutate()} />;
}

function JoinWithPlateForm({ event }: { event: CarEvent }): ReactElement {
  const form = useForm(plateSchema, { plate: "", plate_region: event.place_state });
  return (
    <>
      <PlateField control={form.control} />
      <Problem message={form.problem} />
      <Button label="Join" busy={form.saving} onPress={form.submit((plate) => submitJoin(event, plate))} />
    </>
  );
}

export function JoinControls({ event }: { event: CarEvent }): ReactElement {
  return event.require_plate ? <JoinWithPlateForm event={event} /> : <JoinButton event={event} />;
}
