import type { UseQueryResult } from "@tanstack/react-query";

import {
  dismissRejectedMutations,
  listRejectedMutations,
  type RejectedMutationDetails,
  retryRejectedMutations,
} from "../services/rejectedMutationService";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function useRejectedMutations(): UseQueryResult<
  RejectedMutationDetails[]
> {
  return useLocalQuery({
    queryKey: ["rejectedMutations"],
    tableNames: ["rejectedMutations", "vehicles"],
    queryFn: listRejectedMutations,
  });
}

interface RejectedMutationActions {
  dismissRejectedMutations: Bound<typeof dismissRejectedMutations>;
  retryRejectedMutations: Bound<typeof retryRejectedMutations>;
}

export function useRejectedMutationActions(): RejectedMutationActions {
  return {
    dismissRejectedMutations: useServiceFunction(dismissRejectedMutations),
    retryRejectedMutations: useServiceFunction(retryRejectedMutations),
  };
}
