import type { ReactElement } from "react";
import { ConfirmSheet } from "../ConfirmSheet";

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
