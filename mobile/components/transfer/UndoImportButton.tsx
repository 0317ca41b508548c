import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import type { ButtonProps } from "../ui/Button";
import { ConfirmButton } from "../ui/ConfirmSheet";

export function UndoImportButton({
  onUndo,
  ...button
}: ButtonProps & { onUndo(): Promise<void> }): ReactElement {
  const question = {
    title: "Undo this import?",
    message:
      "Every part it added is deleted, along with any changes and photos you've added to them since. The rest of the build stays.",
    confirmLabel: "Delete imported parts",
    cancelLabel: "Keep them",
    async onConfirm() {
      await onUndo();
      toastDone("Import undone");
    },
  };
  return <ConfirmButton kind="secondary" icon="undo" question={question} {...button} />;
}
