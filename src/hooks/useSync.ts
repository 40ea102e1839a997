import { useState, useSyncExternalStore } from "react";

import { useFeedback } from "../context/FeedbackProvider";
import { useServices } from "../context/ServicesProvider";
import type { SyncStatus } from "../services/sync/SyncEngine";

/** Subscribes to one field of the sync status. */
export function useSyncStatus<Name extends keyof SyncStatus>(
  name: Name,
): SyncStatus[Name] {
  const { statusChanges, getStatus } = useServices().syncEngine;
  return useSyncExternalStore(
    statusChanges.addListener,
    () => getStatus()[name],
  );
}

/** A sync that the user asked for, such as by pulling to refresh. */
export function useManualSync(): { isSyncing: boolean; syncNow(): void } {
  const { syncEngine } = useServices();
  const { showError } = useFeedback();
  const [isSyncing, setIsSyncing] = useState(false);

  function syncNow(): void {
    setIsSyncing(true);
    syncEngine
      .syncNow()
      .catch(showError)
      .finally(() => setIsSyncing(false));
  }

  return { isSyncing, syncNow };
}
