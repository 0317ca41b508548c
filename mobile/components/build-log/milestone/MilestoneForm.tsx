import { MILESTONE_STYLES, TIME_KIND_STYLES } from "@constants/milestones";
import {
  MILESTONE_LIMITS,
  MILESTONE_TYPE_KEYS,
  type Milestone,
  type MilestoneType,
} from "@domain/build-log/milestone";
import { getMilestoneDefaults, milestoneFormSchema } from "@domain/build-log/milestoneForm";
import { photoDirectories } from "@domain/media/photos";
import { formatCount } from "@domain/values/numbers";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { addMilestone, deleteMilestone, updateMilestone } from "@lib/build-log/milestones";
import { usePhotoDraft } from "@lib/media/usePhotoDraft";
import { goBack } from "@utils/navigation";
import { toastDone } from "@utils/toast";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../ui/Button";
import { ConfirmButton } from "../../ui/ConfirmSheet";
import { Row } from "../../ui/Layout";
import { SegmentedField } from "../../ui/form/ChoiceFields";
import { DateField } from "../../ui/form/DateField";
import { FormScreen } from "../../ui/form/FormScreen";
import { PhotosField } from "../../ui/form/PhotosField";
import { SelectField } from "../../ui/form/SelectField";
import { TextField } from "../../ui/form/TextField";
import { useEditFilter } from "../../ui/form/useEditFilter";
import { useExit, type Exit } from "../../ui/form/useExit";
import { useForm, useRecordId } from "../../ui/form/useForm";
import { optionsOf } from "../../ui/options";

const TITLE_PLACEHOLDERS: Record<MilestoneType, string> = {
  purchase: "Brought it home",
  install: "Coilovers are on",
  dyno: "First tune",
  show: "Best in class",
  track: "First laps at Sonoma",
  other: "First start after the rebuild",
};

function returnToTimeline(vehicleId: string): void {
  router.dismissTo(`/vehicles/${vehicleId}?section=timeline`);
}

function DeleteMilestoneButton({ milestone, exit }: { milestone: Milestone; exit: Exit }): ReactElement {
  const question = {
    title: "Delete this milestone?",
    message: "Its note and photo go with it, for good.",
    confirmLabel: "Delete for good",
    async onConfirm(): Promise<void> {
      await deleteMilestone(milestone);
      exit.leave(() => returnToTimeline(milestone.vehicle_id));
      toastDone("Milestone deleted");
    },
  };
  return <ConfirmButton icon="trash-can-outline" label="Delete milestone" question={question} />;
}

/** Adds a milestone, or edits `milestone` when it is given. */
export function MilestoneForm({
  vehicle,
  milestone,
}: {
  vehicle: Vehicle;
  milestone?: Milestone;
}): ReactElement {
  const id = useRecordId(milestone);
  const form = useForm(milestoneFormSchema, getMilestoneDefaults(milestone));
  const photo = usePhotoDraft(
    photoDirectories.vehicle(vehicle.owner_id, vehicle.id),
    compact([milestone?.photo_url]),
    1,
  );
  const pickEdits = useEditFilter(milestone, MILESTONE_TYPE_KEYS);
  const exit = useExit(form.changed || photo.changed);
  const { control } = form;
  const [type, timeKind] = useWatch({ control, name: ["type", "time_kind"] });

  const saveMilestone = form.submit(async (result) => {
    const [photo_url = null] = await photo.finish();
    const fields = { ...result, photo_url };
    await (milestone ? updateMilestone(milestone, pickEdits(fields)) : addMilestone(vehicle.id, id, fields));
    exit.leave(milestone ? goBack : () => returnToTimeline(vehicle.id));
    toastDone("Milestone saved");
  });

  return (
    <FormScreen
      title={milestone ? "Edit milestone" : "Add a milestone"}
      subtitle={vehicleName(vehicle)}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={<Button label="Save" busy={form.saving} onPress={saveMilestone} />}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={TITLE_PLACEHOLDERS[type]}
        countTo={MILESTONE_LIMITS.title}
      />
      <Row gap={12} align="flex-start">
        <SelectField control={control} name="type" label="Type" grow options={optionsOf(MILESTONE_STYLES)} />
        <DateField control={control} name="happened_on" label="Date" grow />
      </Row>
      {type === "dyno" && (
        <Row gap={12} align="flex-start">
          <TextField
            control={control}
            name="power_hp"
            label="Power"
            suffix="hp"
            optional
            grow
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="torque_lbft"
            label="Torque"
            suffix="lb-ft"
            optional
            grow
            inputMode="numeric"
          />
        </Row>
      )}
      {type === "track" && (
        <>
          <SegmentedField
            control={control}
            name="time_kind"
            label="Run"
            options={optionsOf(TIME_KIND_STYLES)}
          />
          <TextField
            control={control}
            name="time_ms"
            label="Best time"
            optional
            placeholder={timeKind === "lap" ? "2:04.31" : "12.45"}
            // The decimal pad has no colon.
            keyboardType={timeKind === "lap" ? "numbers-and-punctuation" : "decimal-pad"}
          />
        </>
      )}
      <TextField
        control={control}
        name="odometer"
        label="Odometer"
        suffix={vehicle.odometer_unit}
        hint={vehicle.odometer === null ? undefined : `Latest reading: ${formatCount(vehicle.odometer)}`}
        optional
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="How it went"
        optional
        multiline
        countTo={MILESTONE_LIMITS.note}
      />
      <PhotosField label="Photo" optional draft={photo} />
      {milestone && <DeleteMilestoneButton milestone={milestone} exit={exit} />}
    </FormScreen>
  );
}
