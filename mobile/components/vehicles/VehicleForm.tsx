import { useMe } from "@context/session";
import { photoDirectories } from "@domain/media/photos";
import { suggestMakes, suggestModels } from "@domain/vehicles/makes";
import { VEHICLE_LIMITS, vehicleFormSchema, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { usePhotoDraft } from "@lib/media/usePhotoDraft";
import { addVehicle, deleteVehicle, editVehicle } from "@lib/vehicles/garage";
import { toastDone } from "@utils/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { Button } from "../ui/Button";
import { ConfirmButton } from "../ui/ConfirmSheet";
import { Row } from "../ui/Layout";
import { Menu } from "../ui/MenuRow";
import { SegmentedField, SwitchField } from "../ui/form/ChoiceFields";
import { FormScreen } from "../ui/form/FormScreen";
import { PhotosField } from "../ui/form/PhotosField";
import { TextField } from "../ui/form/TextField";
import { useEditFilter } from "../ui/form/useEditFilter";
import { useExit, type Exit } from "../ui/form/useExit";
import { useForm, useRecordId } from "../ui/form/useForm";

const UNITS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometers" },
];

function getDefaultValues(vehicle?: Vehicle): z.input<typeof vehicleFormSchema> {
  return {
    year: String(vehicle?.year ?? ""),
    make: vehicle?.make ?? "",
    model: vehicle?.model ?? "",
    trim: vehicle?.trim ?? "",
    nickname: vehicle?.nickname ?? "",
    description: vehicle?.description ?? "",
    odometer_unit: vehicle?.odometer_unit ?? "mi",
    previously_owned: vehicle?.previously_owned ?? false,
  };
}

function DeleteVehicle({ vehicle, exit }: { vehicle: Vehicle; exit: Exit }): ReactElement {
  const question = {
    title: `Delete ${vehicleName(vehicle)}?`,
    message:
      "Its parts, milestones, photos, comments and followers go with it, for good. To keep its history, mark it as previously owned instead.",
    confirmLabel: "Delete for good",
    async onConfirm(): Promise<void> {
      await deleteVehicle(vehicle.id);
      exit.leave(() => router.dismissTo("/garage"));
      toastDone("Vehicle deleted");
    },
  };
  return <ConfirmButton icon="trash-can-outline" label="Delete vehicle" question={question} />;
}

/** Adds a vehicle, or edits the one given. */
export function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const me = useMe();
  const id = useRecordId(vehicle);
  const form = useForm(vehicleFormSchema, getDefaultValues(vehicle));
  const photos = usePhotoDraft(
    photoDirectories.vehicle(me.id, id),
    vehicle?.photo_urls ?? [],
    VEHICLE_LIMITS.photos,
  );
  const pickEdits = useEditFilter(vehicle);
  const exit = useExit(form.changed || photos.changed);
  const { control } = form;
  const [make, model] = useWatch({ control, name: ["make", "model"] });

  const saveVehicle = form.submit(async (values) => {
    const fields = { ...values, photo_urls: await photos.finish() };
    await (vehicle ? editVehicle(vehicle, pickEdits(fields)) : addVehicle(me, id, fields));
    exit.leave(() => (vehicle ? router.dismissTo : router.replace)(`/vehicles/${id}`));
  });

  return (
    <FormScreen
      title={vehicle ? "Edit vehicle" : "Add a vehicle"}
      subtitle={vehicle ? vehicleName(vehicle) : "Year, make and model are all it takes"}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={<Button label="Save" busy={form.saving} onPress={saveVehicle} />}
    >
      <PhotosField label="Photos" optional hasCover draft={photos} />
      <TextField control={control} name="year" label="Year" placeholder="1998" inputMode="numeric" />
      <TextField
        control={control}
        name="make"
        label="Make"
        placeholder="Toyota"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestMakes(make)}
      />
      <TextField
        control={control}
        name="model"
        label="Model"
        placeholder={make === "" ? "Supra" : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestModels(make, model)}
      />
      <Row gap={12} align="flex-start">
        <TextField
          control={control}
          name="trim"
          label="Trim"
          placeholder="Turbo"
          optional
          grow
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="nickname"
          label="Nickname"
          placeholder="Old Smokey"
          optional
          grow
          autoCapitalize="words"
        />
      </Row>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Where it came from and where it's headed"
        optional
        multiline
        countTo={VEHICLE_LIMITS.description}
      />
      <SegmentedField
        control={control}
        name="odometer_unit"
        label="Odometer"
        hint="Readings are kept as the dash shows them, never converted"
        options={UNITS}
      />
      <Menu>
        <SwitchField
          control={control}
          name="previously_owned"
          icon="history"
          label="Previously owned"
          detail="Sold or gone, with its history kept"
        />
      </Menu>
      {vehicle && <DeleteVehicle vehicle={vehicle} exit={exit} />}
    </FormScreen>
  );
}
