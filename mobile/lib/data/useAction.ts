import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { toastProblem } from "@utils/toast";
import { describeProblem } from "./problems";

/** A write behind a single tap, outside any form. Its failure shows as a toast. */
export function useAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => act(input),
    onError: (error) => toastProblem(describeProblem(error)),
  });
}
