import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { describeProblem } from "@lib/data/problems";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef, useState } from "react";
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

export interface Form<Typed extends FieldValues, Value> extends UseFormReturn<Typed, unknown, Value> {
  changed: boolean;
  saving: boolean;
  /** Why the last save failed. What was typed stays. */
  problem: string | null;
  /** A press handler that validates and saves, once however often it is tapped. */
  submit(save: (value: Value) => unknown): () => void;
}

function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

/** Every form: its schema turns what was typed into what is stored. */
export function useForm<Typed extends FieldValues, Value>(
  schema: z.ZodType<Value, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): Form<Typed, Value> {
  // zodResolver would bundle a second, CommonJS copy of zod.
  const form = useHookForm<Typed, unknown, Value>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const [problem, setProblem] = useState<string | null>(null);
  const isSubmitting = useRef(false);

  const submit: Form<Typed, Value>["submit"] = (save) => () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setProblem(null);
    void form
      .handleSubmit((value) => save(value), playErrorHaptic)()
      .catch((error: unknown) => {
        setProblem(describeProblem(error));
        playErrorHaptic();
      })
      .finally(() => (isSubmitting.current = false));
  };

  return { ...form, changed: form.formState.isDirty, saving: form.formState.isSubmitting, problem, submit };
}

/** The id of the record that a form edits, or one made once for a new record, so that a retry cannot make two. */
export function useRecordId(existing?: { id: string }): string {
  const [fresh] = useState(() => randomUUID());
  return existing?.id ?? fresh;
}
