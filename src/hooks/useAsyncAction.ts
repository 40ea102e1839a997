import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { logUnexpectedError } from "../services/logUnexpectedError";

type AsyncAction = () => Promise<unknown>;

/** One pending and error state for several actions. Pass the action to `mutate`. */
export function useAsyncAction(): UseMutationResult<
  unknown,
  Error,
  AsyncAction
> {
  return useMutation<unknown, Error, AsyncAction>({
    mutationFn: (runAction) => runAction(),
    onError: logUnexpectedError,
  });
}
