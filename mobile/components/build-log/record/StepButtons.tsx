import { applyStep, getNextSteps, type LifecycleStep } from "@domain/build-log/lifecycle";
import type { PartRecord } from "@domain/build-log/record";
import { today } from "@domain/values/days";
import { updateRecord } from "@lib/build-log/records";
import { useAction } from "@lib/data/useAction";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { Button, type ButtonProps } from "../../ui/Button";
import { Row } from "../../ui/Layout";

/** The next step's button replaces the one just pressed, so the second half of a double tap would land on it. */
const DOUBLE_TAP_MS = 500;

const STEP_BUTTONS: Record<LifecycleStep, Pick<ButtonProps, "label" | "kind"> & { confirmation: string }> = {
  order: { label: "Mark ordered", kind: "secondary", confirmation: "Marked as ordered" },
  install: { label: "Mark installed", kind: "primary", confirmation: "Installed today" },
  remove: { label: "Mark removed", kind: "secondary", confirmation: "Removed today" },
  refit: { label: "Mark refitted", kind: "primary", confirmation: "Refitted today" },
};

/** One button per step that `record` can take next. A step is dated today. */
export function StepButtons({ record }: { record: PartRecord }): ReactElement {
  const [settledState] = useDebounce(record.state, DOUBLE_TAP_MS);
  const action = useAction(async (step: LifecycleStep) => {
    await updateRecord(record, applyStep(record, step, today()));
    toastDone(STEP_BUTTONS[step].confirmation);
  });
  return (
    <Row gap={10}>
      {getNextSteps(record).map((step) => (
        <Button
          key={step}
          grow
          kind={STEP_BUTTONS[step].kind}
          label={STEP_BUTTONS[step].label}
          busy={action.isPending && action.variables === step}
          disabled={action.isPending || settledState !== record.state}
          onPress={() => action.mutate(step)}
        />
      ))}
    </Row>
  );
}
