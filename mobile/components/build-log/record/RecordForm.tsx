import { getOneOffFields } from "@domain/build-log/createRecord";
import { formatPartTitle } from "@domain/build-log/partList";
import { createHistory, getPeriods, HISTORY_KEYS } from "@domain/build-log/periods";
import { RECORD_LIMITS, type PartRecord } from "@domain/build-log/record";
import {
  getRecordDefaults,
  recordFormSchema,
  type RecordFormResult,
  type RecordFormValues,
} from "@domain/build-log/recordForm";
import { photoDirectories } from "@domain/media/photos";
import { updateRecord } from "@lib/build-log/records";
import { usePhotoDraft } from "@lib/media/usePhotoDraft";
import { Refusal } from "@utils/Refusal";
import { compact, isEqual } from "es-toolkit";
import { useState, type ReactElement } from "react";
import type { Control } from "react-hook-form";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Layout";
import { FormScreen } from "../../ui/form/FormScreen";
import { PhotosField } from "../../ui/form/PhotosField";
import { TextField } from "../../ui/form/TextField";
import { useEditFilter } from "../../ui/form/useEditFilter";
import { useExit } from "../../ui/form/useExit";
import { useForm } from "../../ui/form/useForm";
import type { LogProps } from "../RouteEntry";
import { CostField, NotesField, OptionalDayField, PRIVATE_HINT } from "../fields";
import { PartDescriptionFields } from "./PartDescriptionFields";

interface PeriodFieldsProps {
  control: Control<RecordFormValues, unknown, RecordFormResult>;
  record: PartRecord;
}

function PeriodFields({ control, record }: PeriodFieldsProps): ReactElement[] {
  const periods = getPeriods(record);
  return periods.map((_period, index) => (
    <Row key={index} gap={12} align="flex-start">
      <OptionalDayField
        control={control}
        name={`periods.${index}.installed_on`}
        label={index === 0 ? "Install date" : "Refit date"}
      />
      {(index < periods.length - 1 || record.state === "removed") && (
        <OptionalDayField control={control} name={`periods.${index}.removed_on`} label="Removal date" />
      )}
    </Row>
  ));
}

export function RecordForm({ vehicle, log, record }: LogProps & { record: PartRecord }): ReactElement {
  // The form's fields must keep matching its values if a sync changes `record`.
  const [initialRecord] = useState(record);
  const cost = log.costs[record.id];
  const form = useForm(recordFormSchema, getRecordDefaults(initialRecord, cost));
  const photos = usePhotoDraft(
    photoDirectories.vehicle(vehicle.owner_id, vehicle.id),
    record.photo_urls,
    RECORD_LIMITS.photos,
  );
  const receipt = usePhotoDraft(
    photoDirectories.receipt(vehicle.owner_id, vehicle.id),
    compact([cost?.receipt_url]),
    1,
  );
  const pickRecordEdits = useEditFilter(record, HISTORY_KEYS);
  const pickCostEdits = useEditFilter(cost);
  const exit = useExit(form.changed || photos.changed || receipt.changed);
  const { control } = form;
  const isOneOff = record.status === "one_off";
  const isHistoryOutdated =
    record.state !== initialRecord.state ||
    record.earlier_periods.length !== initialRecord.earlier_periods.length;

  const saveRecord = form.submit(async ({ part, periods, quantity, notes, cost_cents, private_note }) => {
    if (isHistoryOutdated && !isEqual(periods, getPeriods(initialRecord))) {
      throw new Refusal("This part's history changed on another device. Open it again to change its dates.");
    }
    const [photo_urls, [receipt_url = null]] = await Promise.all([photos.finish(), receipt.finish()]);
    const recordFields = pickRecordEdits({
      ...(isOneOff && getOneOffFields(part)),
      ...(!isHistoryOutdated && createHistory(initialRecord.state, periods)),
      quantity,
      notes,
      photo_urls,
    });
    await updateRecord(record, recordFields, pickCostEdits({ cost_cents, receipt_url, private_note }));
    exit.leave();
  });

  return (
    <FormScreen
      title="Edit part"
      subtitle={formatPartTitle(record)}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={<Button label="Save" busy={form.saving} onPress={saveRecord} />}
    >
      {isOneOff && <PartDescriptionFields control={control} />}
      <PeriodFields control={control} record={initialRecord} />
      <Row gap={12} align="flex-start">
        <TextField control={control} name="quantity" label="Quantity" grow inputMode="numeric" />
        <CostField
          control={control}
          name="cost_cents"
          label={record.state === "planned" ? "Estimate" : "Total cost"}
        />
      </Row>
      <PhotosField label="Photos" optional draft={photos} />
      <NotesField control={control} name="notes" />
      <PhotosField label="Receipt" addLabel="Add receipt" optional {...PRIVATE_HINT} draft={receipt} />
      <TextField
        control={control}
        name="private_note"
        label="Private note"
        placeholder="Seller, order number, warranty"
        optional
        multiline
        {...PRIVATE_HINT}
      />
    </FormScreen>
  );
}
