import { useQuery } from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import {
  findStoredActivity,
  refreshActivity,
} from "../services/activityService";
import type { ActivityEntry, Job } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { useSyncStatus } from "./useSync";

interface Activity {
  /** The newest stored entries, whatever the `status`. */
  entries: ActivityEntry[];
  /** True if a higher `limit` would return more entries now. */
  hasMoreEntries: boolean;
  status: "loading" | "current" | "offline" | "failed";
  retryRefresh(): void;
}

/** Reads a job's stored activity, and refreshes it whenever the job's version changes. */
export function useActivity(job: Job, limit: number): Activity {
  const services = useServices();
  const isOffline = useSyncStatus("connection") === "offline";
  const storedQuery = useLocalQuery({
    queryKey: ["storedActivity", job.id],
    tableNames: ["jobActivity"],
    queryFn: () => findStoredActivity(services, job.id),
  });
  const refreshQuery = useQuery({
    queryKey: ["activityRefresh", job.id, job.version, limit],
    queryFn: ({ signal }) => refreshActivity(services, job.id, limit, signal),
    // A job has version 0 until it has reached the server.
    enabled: !isOffline && job.version > 0,
    gcTime: 0,
  });
  // A refresh succeeds before storedQuery has read the entries that it stored.
  const page = storedQuery.data?.entries.length
    ? storedQuery.data
    : refreshQuery.data;
  const entries = page?.entries ?? [];

  function getStatus(): Activity["status"] {
    if (storedQuery.isPending) return "loading";
    if (isOffline) return "offline";
    if (refreshQuery.isPending) return "loading";
    return refreshQuery.isError ? "failed" : "current";
  }

  return {
    entries: entries.slice(0, limit),
    hasMoreEntries:
      entries.length > limit || (!isOffline && Boolean(page?.nextCursor)),
    status: getStatus(),
    retryRefresh: () => void refreshQuery.refetch(),
  };
}
