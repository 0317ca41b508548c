import type { Brand } from "@domain/catalog/brand";
import type { Category } from "@domain/catalog/categories";
import { isSearchable } from "@domain/catalog/search/planSearch";
import type { PartSearch } from "@domain/catalog/search/runSearch";
import { SEARCH_DEBOUNCE_MS } from "@lib/catalog/usePartSearch";
import { useMemo, useState } from "react";
import { useDebounce } from "use-debounce";

interface PickerInput {
  text: string;
  category: Category | null;
  brand: Brand | null;
  model: string | null;
}

export interface PickerState extends PickerInput {
  /** The input with its text debounced. */
  search: PartSearch;
  /** True while there is neither searchable text nor a filter. */
  isIdle: boolean;
  update(changes: Partial<PickerInput>): void;
}

export const NO_FILTERS = { category: null, brand: null, model: null };

export function usePickerState(initialText = ""): PickerState {
  const [input, setInput] = useState<PickerInput>({ text: initialText, ...NO_FILTERS });
  const [text] = useDebounce(isSearchable(input.text) ? input.text.trim() : "", SEARCH_DEBOUNCE_MS);
  const { category, brand, model } = input;
  return {
    ...input,
    search: useMemo(() => ({ text, category, brandId: brand?.id, model }), [text, category, brand, model]),
    isIdle: !(text || category || brand || model),
    update: (changes) => setInput((previous) => ({ ...previous, ...changes })),
  };
}
