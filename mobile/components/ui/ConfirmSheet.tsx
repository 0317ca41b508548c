import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Button, type ButtonProps } from "./Button";
import { Problem } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until this settles, and shows why if it fails. */
  onConfirm(): unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Keep it",
  onConfirm,
  onClose,
}: Question & { onClose(): void }): ReactElement {
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  const footer = (
    <>
      <Problem message={confirm.error && describeProblem(confirm.error)} />
      <Button kind="danger" label={confirmLabel} busy={confirm.isPending} onPress={() => confirm.mutate()} />
      <Button kind="secondary" label={cancelLabel} disabled={confirm.isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={confirm.isPending ? noop : onClose}>
      <Text tone="text2">{message}</Text>
    </Sheet>
  );
}

/** A button that asks its question before it acts. */
export function ConfirmButton({ question, ...button }: ButtonProps & { question: Question }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" size="small" {...button} onPress={() => setAsking(true)} />
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
