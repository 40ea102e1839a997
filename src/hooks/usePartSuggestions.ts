import {
  findLastPrice,
  listPartSuggestions,
  type Part,
  type PartSuggestion,
} from "../services/partSuggestionService";
import { useLocalQuery } from "./useLocalQuery";

const SUGGESTION_LIMIT = 4;

export function usePartSuggestions(
  jobId: string,
  searchText: string,
): PartSuggestion[] {
  const search = { jobId, searchText, limit: SUGGESTION_LIMIT };
  const { data = [] } = useLocalQuery({
    queryKey: ["partSuggestions", search],
    tableNames: ["partLines", "jobs", "vehicles"],
    queryFn: (services) => listPartSuggestions(services, search),
    keepsPreviousData: true,
  });
  return data;
}

/** Returns null for a part that has no earlier price, and for a null `part`. */
export function useLastPrice(part: Part | null): string | null {
  const { data = null } = useLocalQuery({
    queryKey: ["lastPrice", part?.description, part?.partNo],
    tableNames: ["partLines"],
    queryFn: async (services) => part && findLastPrice(services, part),
  });
  return data;
}
