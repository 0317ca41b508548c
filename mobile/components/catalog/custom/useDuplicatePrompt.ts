import type { Duplicate } from "@domain/catalog/duplicates";
import type { PartFormValues } from "@domain/catalog/partForm";
import { useDuplicates } from "@lib/catalog/submissions";
import { useState } from "react";

interface DuplicatePrompt {
  /** The duplicates that the user has not dismissed. */
  duplicates: Duplicate[];
  dismissedIds: string[];
  dismiss(): void;
}

export function useDuplicatePrompt(
  details: PartFormValues,
  excludedPartId: string | null,
  options: { enabled: boolean },
): DuplicatePrompt {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const duplicates = useDuplicates({ ...details, excluded_part_id: excludedPartId }, options).filter(
    ({ part }) => !dismissedIds.includes(part.id),
  );
  return {
    duplicates,
    dismissedIds,
    dismiss: () => setDismissedIds([...dismissedIds, ...duplicates.map(({ part }) => part.id)]),
  };
}
