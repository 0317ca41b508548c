import type { InstallFormValues } from "@domain/build-log/install";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath } from "react-hook-form";
import { Row } from "../ui/Layout";
import { Segmented } from "../ui/Segmented";
import type { Bound } from "../ui/form/Field";
import type { Option } from "../ui/options";
import { CostField, KnownDayField, NotesField } from "./fields";

const STATES: Option<InstallFormValues["state"]>[] = [
  { value: "installed", label: "Installed", icon: "check-circle" },
  { value: "planned", label: "Planned", icon: "clipboard-list-outline" },
];

/** State, date, cost and notes, for any form that holds `installFormSchema` under the key `install`. */
export function InstallFields<Typed extends { install: InstallFormValues }, Value>({
  control,
}: {
  control: Control<Typed, unknown, Value>;
}): ReactElement {
  const bind = (key: keyof InstallFormValues): Bound<Typed, Value> => ({
    control,
    name: `install.${key}` as FieldPath<Typed>,
  });
  const { field: state } = useController(bind("state"));
  const planned = state.value === "planned";
  return (
    <>
      <Segmented<unknown> label="State" options={STATES} value={state.value} onChange={state.onChange} />
      <Row gap={12} align="flex-start">
        {!planned && <KnownDayField {...bind("installed_on")} label="Install date" />}
        <CostField {...bind("cost_cents")} estimate={planned} />
      </Row>
      <NotesField {...bind("notes")} />
    </>
  );
}
