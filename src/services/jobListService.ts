import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { sumMinutes } from "../domain/labour";
import { normaliseRegistration } from "../domain/registration";
import { normaliseSearchText } from "../domain/searchText";
import type { Job, JobStatus, LabourEntry, PartLine } from "../types/api";
import { groupBy } from "../utils/groupBy";
import {
  matchPrefix,
  matchSubstring,
  selectJsonValues,
  type WithPendingState,
} from "./database/expressions";
import { sql } from "./database/kysely";
import type { DatabaseSchema } from "./database/schema";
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

type JobExpressionBuilder = ExpressionBuilder<DatabaseSchema, "jobs">;

/** Matches part of a current or superseded number, ignoring case, spaces and dashes. */
function matchInvoiceNo(
  builder: JobExpressionBuilder,
  text: string,
): Expression<SqlBool> {
  const normaliseText = (value: Expression<string>) =>
    sql`upper(replace(replace(${value}, '-', ''), ' ', ''))`;
  const invoiceNo = normaliseText(sql.ref("invoices.invoiceNo"));
  const jobIds = builder
    .selectFrom("invoices")
    .select("invoices.jobId")
    .where(
      sql<boolean>`instr(${invoiceNo}, ${normaliseText(sql.val(text))}) > 0`,
    );
  return builder("jobs.id", "in", jobIds);
}

function matchSearchText(
  builder: JobExpressionBuilder,
  text: string,
): Expression<SqlBool> {
  const customerIds = builder
    .selectFrom("customers")
    .select("customers.id")
    .where(matchSubstring("searchText", normaliseSearchText(text)));
  const matches: Expression<SqlBool>[] = [
    builder("jobs.customerId", "in", customerIds),
  ];
  const registration = normaliseRegistration(text);
  if (registration) {
    const vehicleIds = builder
      .selectFrom("vehicles")
      .select("vehicles.id")
      .where(matchPrefix("registration", registration));
    matches.push(builder("jobs.vehicleId", "in", vehicleIds));
  }
  // Without a digit, a name such as "Ines" would start by matching the prefix "INV-".
  if (/\d/.test(text)) matches.push(matchInvoiceNo(builder, text));
  return builder.or(matches);
}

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
      query.where((builder) => matchSearchText(builder, searchText)),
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

/** Lists the newest `limit` jobs that have `status` and match `filter`. */
export async function listJobSummaries(
  services: ShopServices,
  status: JobStatus,
  filter: JobFilter,
  limit: number,
): Promise<JobSummary[]> {
  const { database } = services;
  const jobs = await selectMatchingJobs(services, filter)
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
    .where("jobs.status", "=", status)
    .orderBy(SORT_COLUMNS[status], "desc")
    .orderBy("jobs.id")
    .limit(limit)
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
