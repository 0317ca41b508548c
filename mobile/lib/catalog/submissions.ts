import {
  findDuplicatePartsCall,
  submitPartCall,
  type DuplicateCheck,
  type Submission,
} from "@domain/catalog/calls";
import type { Duplicate } from "@domain/catalog/duplicates";
import { skipToken, useQuery } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useDebounce } from "use-debounce";
import { refreshRecord } from "../build-log/records";
import { queryClient } from "../data/queryClient";
import { callFunction, sendRead } from "../data/request";
import { invalidateCatalog } from "./cache";

const DUPLICATES_KEY = "duplicate-parts";
const DUPLICATE_CHECK_DEBOUNCE_MS = 600;

/**
 * Checks for duplicates when typing pauses. Empty while `check` is incomplete, and if the request fails:
 * `submitPart` repeats the check.
 */
export function useDuplicates(check: DuplicateCheck, { enabled }: { enabled: boolean }): Duplicate[] {
  const input = findDuplicatePartsCall.input.safeParse(check).data;
  const [debouncedInput] = useDebounce(input, DUPLICATE_CHECK_DEBOUNCE_MS, { equalityFn: isEqual });
  const { data } = useQuery({
    queryKey: [DUPLICATES_KEY, input],
    queryFn:
      input && isEqual(input, debouncedInput)
        ? () => callFunction(findDuplicatePartsCall, input, sendRead)
        : skipToken,
    enabled,
    gcTime: 0,
  });
  return data?.duplicates ?? [];
}

/** Returns false if a duplicate blocked the submission. `useDuplicates` then returns it. */
export async function submitPart(submission: Submission): Promise<boolean> {
  const result = await callFunction(submitPartCall, submission);
  if ("duplicates" in result) {
    queryClient.setQueriesData({ queryKey: [DUPLICATES_KEY] }, result);
    return false;
  }
  await refreshRecord(submission.vehicle_id, submission.record_id);
  invalidateCatalog();
  return true;
}
