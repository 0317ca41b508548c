import type { PartRecord } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { matchRecord } from "@lib/build-log/records";
import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import { goBack } from "@utils/navigation";
import { toastDone } from "@utils/toast";
import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { PartHeading } from "../../build-log/PartHeading";
import { Button } from "../../ui/Button";
import { Problem } from "../../ui/Notice";
import { PushedHeader, Screen } from "../../ui/Screen";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { PartPicker } from "./PartPicker";
import { usePickerState } from "./usePickerState";

function MatchSheet({
  record,
  part,
  onClose,
}: {
  record: PartRecord;
  part: Part;
  onClose(): void;
}): ReactElement {
  const match = useMutation({ mutationFn: () => matchRecord(record, part) });
  const onSuccess = (): void => {
    onClose();
    goBack();
    toastDone("Matched to the catalog");
  };
  const footer = (
    <>
      <Problem message={match.error && describeProblem(match.error)} />
      <Button
        label="Use this part"
        busy={match.isPending}
        onPress={() => match.mutate(undefined, { onSuccess })}
      />
    </>
  );
  return (
    <Sheet
      title="Use this part?"
      header={<PartHeading part={part} lines={3} />}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="text2">
        It replaces “{record.name}” in your log. The dates, cost, notes and photos stay.
      </Text>
    </Sheet>
  );
}

/** Links a one-off or rejected record to a catalog part. */
export function MatchRecordScreen({
  vehicle,
  record,
}: {
  vehicle: Vehicle;
  record: PartRecord;
}): ReactElement {
  const state = usePickerState(compact([record.brand, record.name]).join(" "));
  const [selectedPart, setSelectedPart] = useState<Part | null>(null);
  return (
    <Screen>
      <PushedHeader closes title="Match to the catalog" subtitle={record.name} />
      <PartPicker vehicle={vehicle} state={state} onSelect={setSelectedPart} />
      {selectedPart && (
        <MatchSheet record={record} part={selectedPart} onClose={() => setSelectedPart(null)} />
      )}
    </Screen>
  );
}
