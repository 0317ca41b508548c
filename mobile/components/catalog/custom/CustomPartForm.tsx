import { getInstallDefaults, installFormSchema } from "@domain/build-log/install";
import type { PartRecord } from "@domain/build-log/record";
import { SUBMISSION_LIMIT } from "@domain/catalog/calls";
import type { Part } from "@domain/catalog/part";
import { partFormSchema, toPartFormValues, type PartFormValues } from "@domain/catalog/partForm";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { addCatalogRecord, matchRecord } from "@lib/build-log/records";
import { submitPart } from "@lib/catalog/submissions";
import { goBack } from "@utils/navigation";
import { toastDone } from "@utils/toast";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";
import { InstallFields } from "../../build-log/InstallFields";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Notice } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";
import { Text } from "../../ui/Text";
import { FormScreen } from "../../ui/form/FormScreen";
import { useExit } from "../../ui/form/useExit";
import { useForm, useRecordId } from "../../ui/form/useForm";
import { PartDetailsFields } from "../PartDetailsFields";
import { PartRow } from "../PartRow";
import { formatVehicleLabel } from "../formatVehicleLabel";
import { DuplicatesCard } from "./DuplicatesCard";
import { SubmitBar } from "./SubmitBar";
import { useDuplicatePrompt } from "./useDuplicatePrompt";

const schema = z.object({ details: partFormSchema, install: installFormSchema });

interface Props {
  vehicle: Vehicle;
  /** A one-off to submit or a rejected part to correct. Without it, the form creates a record. */
  record?: PartRecord;
  initialDetails: PartFormValues;
}

export function CustomPartForm({ vehicle, record, initialDetails }: Props): ReactElement {
  const recordId = useRecordId(record);
  const form = useForm(schema, { details: initialDetails, install: getInstallDefaults() });
  const exit = useExit(form.changed);
  const typedDetails = useWatch({ control: form.control, name: "details" });
  const { duplicates, dismissedIds, dismiss } = useDuplicatePrompt(typedDetails, record?.part_id ?? null, {
    // An unconfirmed submission may have committed, and would be reported as its own duplicate.
    enabled: !form.saving && form.problem === null,
  });
  // Set by "Use this part". `replacedDetails` lets the user undo that choice.
  const [selection, setSelection] = useState<{ part: Part; replacedDetails: PartFormValues } | null>(null);

  const selectDuplicate = (part: Part): void => {
    setSelection({ part, replacedDetails: { ...typedDetails } });
    form.setValue("details", toPartFormValues(part));
  };
  const undoSelection = (): void => {
    if (selection) form.setValue("details", selection.replacedDetails);
    setSelection(null);
  };

  const closeForm = (message: string): void => {
    exit.leave(record ? goBack : () => router.dismissTo(`/vehicles/${vehicle.id}`));
    toastDone(message);
  };
  const saveForm = form.submit(async ({ details, install }) => {
    if (selection) {
      await (record
        ? matchRecord(record, selection.part)
        : addCatalogRecord(vehicle, recordId, selection.part, install));
      return closeForm(`Added to ${vehicleName(vehicle)}`);
    }
    const isStored = await submitPart({
      vehicle_id: vehicle.id,
      record_id: recordId,
      details,
      install: record ? null : install,
      dismissed_part_ids: dismissedIds,
    });
    // The keyboard could hide the duplicate that blocked the submission.
    return isStored ? closeForm("Sent for review") : Keyboard.dismiss();
  });

  const footer = selection ? (
    <Button label="Add to build" busy={form.saving} onPress={saveForm} />
  ) : (
    <SubmitBar hasDuplicates={duplicates.length > 0} isSaving={form.saving} onSubmit={saveForm} />
  );
  return (
    <FormScreen
      title="Custom part"
      subtitle={`for ${formatVehicleLabel(vehicle)}`}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={footer}
    >
      {record?.reject_reason && (
        <Notice hue="red" icon="alert-circle-outline" title="Not verified" message={record.reject_reason} />
      )}
      {selection ? (
        <Card flush>
          <PartRow
            part={selection.part}
            hue="blue"
            trailing={<Button kind="link" size="inline" label="Change" onPress={undoSelection} />}
          />
        </Card>
      ) : (
        <PartDetailsFields control={form.control}>
          <DuplicatesCard duplicates={duplicates} onUse={selectDuplicate} onDismiss={dismiss} />
        </PartDetailsFields>
      )}
      {!record && (
        <>
          <SectionTitle minor title="On your build" />
          <InstallFields control={form.control} />
        </>
      )}
      {!selection && (
        <Text variant="detail" tone="text3">
          You can submit up to {SUBMISSION_LIMIT.calls} parts a {SUBMISSION_LIMIT.per}.
        </Text>
      )}
    </FormScreen>
  );
}
