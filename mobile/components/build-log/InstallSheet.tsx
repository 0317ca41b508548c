import { getInstallDefaults, installFormSchema, type InstallDetails } from "@domain/build-log/install";
import type { Part } from "@domain/catalog/part";
import type { Day } from "@domain/values/days";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useBuildLog } from "@lib/build-log/log";
import { addCatalogRecord } from "@lib/build-log/records";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import { z } from "zod";
import { Button } from "../ui/Button";
import { Tag } from "../ui/Tag";
import { FormSheet } from "../ui/form/FormSheet";
import { useForm, useRecordId } from "../ui/form/useForm";
import { InstallFields } from "./InstallFields";
import { PartHeading } from "./PartHeading";

const schema = z.object({ install: installFormSchema });

export interface InstallResult {
  install: InstallDetails;
  /** True after "Add and pick another". */
  another: boolean;
}

interface Props {
  vehicle: Vehicle;
  part: Part;
  initialState?: InstallDetails["state"];
  initialDay?: Day;
  offerAnother?: boolean;
  /** Called after the save and its toast. The parent closes the sheet. */
  onAdded(result: InstallResult): void;
  onClose(): void;
}

/** Logs a catalog part on a vehicle. */
export function InstallSheet({
  vehicle,
  part,
  initialState,
  initialDay,
  offerAnother,
  onAdded,
  onClose,
}: Props): ReactElement {
  const id = useRecordId();
  const form = useForm(schema, { install: getInstallDefaults(initialState, initialDay) });
  const isAlreadyLogged = useBuildLog(vehicle).data?.records.some(
    (record) => record.part_id === part.id && record.id !== id,
  );

  const createSubmitHandler = (another: boolean): (() => void) =>
    form.submit(async ({ install }) => {
      await addCatalogRecord(vehicle, id, part, install);
      toastDone(`${install.state === "planned" ? "Planned for" : "Added to"} ${vehicleName(vehicle)}`);
      onAdded({ install, another });
    });

  const footer = (
    <>
      <Button label="Add" busy={form.saving} onPress={createSubmitHandler(false)} />
      {offerAnother && (
        <Button
          kind="secondary"
          label="Add and pick another"
          disabled={form.saving}
          onPress={createSubmitHandler(true)}
        />
      )}
    </>
  );
  const header = (
    <PartHeading part={part} lines={2}>
      {isAlreadyLogged && <Tag label="Already in this build" />}
    </PartHeading>
  );
  return (
    <FormSheet
      title={`Add to ${vehicleName(vehicle)}`}
      header={header}
      form={form}
      footer={footer}
      onClose={onClose}
    >
      <InstallFields control={form.control} />
    </FormSheet>
  );
}
