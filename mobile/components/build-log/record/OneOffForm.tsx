import { getOneOffFields } from "@domain/build-log/createRecord";
import { getInstallDefaults } from "@domain/build-log/install";
import { oneOffFormSchema } from "@domain/build-log/recordForm";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { addRecord } from "@lib/build-log/records";
import { toastDone } from "@utils/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { FormScreen } from "../../ui/form/FormScreen";
import { useExit } from "../../ui/form/useExit";
import { useForm, useRecordId } from "../../ui/form/useForm";
import { InstallFields } from "../InstallFields";
import { PartDescriptionFields } from "./PartDescriptionFields";

export function OneOffForm({
  vehicle,
  initialName = "",
}: {
  vehicle: Vehicle;
  initialName?: string;
}): ReactElement {
  const id = useRecordId();
  const form = useForm(oneOffFormSchema, {
    part: { name: initialName, brand: "", part_number: "" },
    install: getInstallDefaults(),
  });
  const exit = useExit(form.changed);

  const saveRecord = form.submit(async ({ part, install }) => {
    await addRecord(vehicle, id, getOneOffFields(part), install);
    exit.leave(() => router.dismissTo(`/vehicles/${vehicle.id}`));
    toastDone("One-off added");
  });

  return (
    <FormScreen
      title="Add a one-off"
      subtitle={`to ${vehicleName(vehicle)}`}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={<Button label="Add" busy={form.saving} onPress={saveRecord} />}
    >
      <Notice
        hue="teal"
        icon="hammer-wrench"
        message="For something you made or found. It stays out of the catalog and needs no review."
      />
      <PartDescriptionFields control={form.control} />
      <InstallFields control={form.control} />
    </FormScreen>
  );
}
