import type { InstallFormValues } from "@domain/build-log/install";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath } from "react-hook-form";
import { Row } from "../ui/Layout";
import { Segmented } from "../ui/Segmented";
import type { Bound } from "../ui/form/Field";
import type { Option } from "../ui/options";
import { CostField, NotesField, OptionalDayField } from "./fields";

const STATE_OPTIONS: Option<InstallFormValues["state"]>[] = [
  { value: "installed", label: "Installed", icon: "check-circle" },
  { value: "planned", label: "Planned", icon: "clipboard-list-outline" },
];

/** State, date, cost and notes, for any form that holds `installFormSchema` under the key `install`. */
export function InstallFields<Values extends { install: InstallFormValues }, Result>({
  control,
}: {
  control: Control<Values, unknown, Result>;
}): ReactElement {
  const bindField = (key: keyof InstallFormValues): Bound<Values, Result> => ({
    control,
    name: `install.${key}` as FieldPath<Values>,
  });
  const { field: state } = useController(bindField("state"));
  const isPlanned = state.value === "planned";
  return (
    <>
      <Segmented<unknown>
        label="State"
        options={STATE_OPTIONS}
        value={state.value}
        onChange={state.onChange}
      />
      <Row gap={12} align="flex-start">
        {!isPlanned && <OptionalDayField {...bindField("installed_on")} label="Install date" />}
        <CostField {...bindField("cost_cents")} label={isPlanned ? "Estimate" : "Cost"} />
      </Row>
      <NotesField {...bindField("notes")} />
    </>
  );
}
