import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Problem } from "../Notice";
import { Sheet, type SheetProps } from "../Sheet";
import { DiscardSheet } from "./DiscardSheet";
import { FormFields } from "./FormFields";
import type { Form } from "./useForm";

interface Props extends SheetProps {
  form: Pick<Form<FieldValues, unknown>, "changed" | "saving" | "problem">;
}

/** A short form in a sheet. It asks before it closes on unsaved changes. */
export function FormSheet({ form, footer, onClose, children, ...sheet }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const requestClose = (): void => {
    // A save closes its sheet when it ends. By then another sheet or screen could be open in its place.
    if (form.saving) return;
    if (form.changed) setAsking(true);
    else onClose();
  };
  const bottom = (
    <>
      <Problem message={form.problem} />
      {footer}
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </>
  );
  return (
    <Sheet {...sheet} footer={bottom} onClose={requestClose}>
      <FormFields isSaving={form.saving}>{children}</FormFields>
    </Sheet>
  );
}
