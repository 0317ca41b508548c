import type { PartRecord } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import {
  draftPartFromSearch,
  toPartFormValues,
  type PartFormValues,
  type SearchContext,
} from "@domain/catalog/partForm";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { readCandidateBrands } from "./brands";

async function readDraft(search: SearchContext, record: PartRecord | undefined): Promise<PartFormValues> {
  if (!record) return draftPartFromSearch(search, await readCandidateBrands(search.text));
  // A record does not copy its part's URL.
  const part = record.part_id === null ? null : await readDoc<Part>(paths.part(record.part_id));
  return toPartFormValues(part ?? record);
}

/** The initial values of the custom part form: from `record` if there is one, otherwise from `search`. */
export function usePartDraft(
  search: SearchContext,
  record: PartRecord | undefined,
): Loadable<PartFormValues> {
  return useQuery({
    queryKey: ["part-draft", search, record?.id],
    queryFn: () => readDraft(search, record),
    staleTime: Infinity,
    gcTime: 0,
  });
}
