import type { UseQueryResult } from "@tanstack/react-query";

import {
  dismissRejectedMutations,
  listRejectedMutations,
  type RejectedMutationDetails,
  retryRejectedMutations,
} from "../services/rejectedMutationService";
import { useLocalQuery } from "./useLocalQuery";
import { useServiceFunction } from "./useServiceFunction";

export function useRejectedMutations(): UseQueryResult<
  RejectedMutationDetails[]
> {
  return useLocalQuery({
    queryKey: ["rejectedMutations"],
    tableNames: ["rejectedMutations", "vehicles"],
    queryFn: listRejectedMutations,
  });
}

export function useRejectedMutationActions() {
  return {
    dismissRejectedMutations: useServiceFunction(dismissRejectedMutations),
    retryRejectedMutations: useServiceFunction(retryRejectedMutations),
  };
}
