import { countPendingUploads } from "../services/pendingUploadService";
import { formatCount } from "../utils/formatText";
import { useLocalQuery } from "./useLocalQuery";
import { useSyncStatus } from "./useSync";

/** Describes unsent work, such as "2 changes and 1 photo". Null if there is none. */
export function useUnsentSummary(): string | null {
  const mutationCount = useSyncStatus("pendingCount");
  const { data: uploadCount = 0 } = useLocalQuery({
    queryKey: ["pendingUploadCount"],
    tableNames: ["photos"],
    queryFn: countPendingUploads,
  });
  const phrases = [
    mutationCount > 0 && formatCount(mutationCount, "change"),
    uploadCount > 0 && formatCount(uploadCount, "photo"),
  ].filter(Boolean);
  return phrases.length > 0 ? phrases.join(" and ") : null;
}
