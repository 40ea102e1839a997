import { sumMinutes } from "../domain/labour";
import type { Job, JobStatus, LabourEntry, PartLine } from "../types/api";
import { groupBy } from "../utils/groupBy";
import {
  selectJsonValues,
  type WithPendingState,
} from "./database/expressions";
import { sql } from "./database/kysely";
import { matchJobSearchText } from "./jobSearch";
import type { ShopServices } from "./shopServices";

export interface JobFilter {
  searchText: string;
  assignedMemberId: string | null;
}

export interface JobSummary extends WithPendingState<Job> {
  registration: string;
  make: string | null;
  model: string | null;
  customerName: string;
  partLines: Pick<PartLine, "qty" | "unitPrice">[];
  labourMinutes: number;
  runningTimers: Pick<LabourEntry, "id" | "memberId" | "startedAt">[];
}

const SORT_COLUMNS = {
  open: "jobs.createdAt",
  complete: "jobs.completedAt",
  invoiced: "jobs.invoicedAt",
} as const;

function selectMatchingJobs(
  { database }: ShopServices,
  { searchText, assignedMemberId }: JobFilter,
) {
  return database
    .selectFrom("jobs")
    .where("jobs.deletedAt", "is", null)
    .$if(assignedMemberId !== null, (query) =>
      query.where("jobs.assignedMemberId", "=", assignedMemberId),
    )
    .$if(searchText.trim() !== "", (query) =>
      query.where((builder) => matchJobSearchText(builder, searchText)),
    );
}

export async function countJobsByStatus(
  services: ShopServices,
  filter: JobFilter,
): Promise<Record<JobStatus, number>> {
  const rows = await selectMatchingJobs(services, filter)
    .select(({ fn }) => ["status", fn.countAll<number>().as("jobCount")])
    .groupBy("status")
    .execute();
  const counts = { open: 0, complete: 0, invoiced: 0 };
  for (const { status, jobCount } of rows) counts[status] = jobCount;
  return counts;
}

/** Sorts ids alone, so that only one page of jobs is joined to other tables. */
function selectNewestJobIds(
  services: ShopServices,
  status: JobStatus,
  filter: JobFilter,
  limit: number,
) {
  // Unary plus disables `jobsByStatus`, through which a search would read every job.
  const statusColumn = filter.searchText.trim() ? sql`+status` : sql`status`;
  return selectMatchingJobs(services, filter)
    .select("jobs.id")
    .where(statusColumn, "=", status)
    .orderBy(SORT_COLUMNS[status], "desc")
    .orderBy("jobs.id")
    .limit(limit);
}

/** Lists the newest `limit` jobs that have `status` and match `filter`. */
export async function listJobSummaries(
  services: ShopServices,
  status: JobStatus,
  filter: JobFilter,
  limit: number,
): Promise<JobSummary[]> {
  const { database } = services;
  const jobs = await database
    .selectFrom("jobs")
    .innerJoin("vehicles", "vehicles.id", "jobs.vehicleId")
    .innerJoin("customers", "customers.id", "jobs.customerId")
    .selectAll("jobs")
    .select(["registration", "make", "model", "customers.name as customerName"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("serverCopies")
          .select("recordId")
          .whereRef("jobId", "=", "jobs.id"),
      )
        .$castTo<boolean>()
        .as("isPending"),
    )
    .where("jobs.id", "in", selectNewestJobIds(services, status, filter, limit))
    .orderBy(SORT_COLUMNS[status], "desc")
    .orderBy("jobs.id")
    .execute();

  // An invoiced job's figures are in its lockedTotals.
  const jobIds = selectJsonValues(
    status === "invoiced" ? [] : jobs.map(({ id }) => id),
  );
  const partLines = await database
    .selectFrom("partLines")
    .select(["jobId", "qty", "unitPrice"])
    .where("jobId", "in", jobIds)
    .where("deletedAt", "is", null)
    .execute();
  const labourEntries = await database
    .selectFrom("labourEntries")
    .select(["id", "jobId", "memberId", "startedAt", "endedAt", "minutes"])
    .where("jobId", "in", jobIds)
    .where("deletedAt", "is", null)
    .orderBy("startedAt")
    .execute();

  const partLinesByJobId = groupBy(partLines, ({ jobId }) => jobId);
  const labourEntriesByJobId = groupBy(labourEntries, ({ jobId }) => jobId);
  return jobs.map((job) => {
    const entries = labourEntriesByJobId.get(job.id) ?? [];
    return {
      ...job,
      partLines: partLinesByJobId.get(job.id) ?? [],
      labourMinutes: sumMinutes(entries),
      runningTimers: entries.filter(({ endedAt }) => endedAt === null),
    };
  });
}
