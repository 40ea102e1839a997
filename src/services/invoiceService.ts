/** Invoices are read from the local database, but only the server issues or supersedes one. */
import { isSyncStale } from "../domain/invoices";
import type { Invoice, InvoiceEmail, LabourEntry, Schemas } from "../types/api";
import {
  fetchMemberSyncStatus,
  requestInvoice,
  requestReopen,
} from "./api/invoiceApi";
import { pullAfterRequest } from "./pullAfterRequest";
import type { ShopServices } from "./shopServices";
import { buildStopMutation } from "./timerService";

/** Lists the job's invoices, newest first. */
export function listJobInvoices(
  { database }: ShopServices,
  jobId: string,
): Promise<Invoice[]> {
  return database
    .selectFrom("invoices")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("sequenceNo", "desc")
    .execute();
}

export async function findInvoice(
  { database }: ShopServices,
  invoiceId: string,
): Promise<Invoice | null> {
  const invoice = await database
    .selectFrom("invoices")
    .selectAll()
    .where("id", "=", invoiceId)
    .executeTakeFirst();
  return invoice ?? null;
}

/** Lists the invoice's e-mails, newest first. */
export function listInvoiceEmails(
  { database }: ShopServices,
  invoiceId: string,
): Promise<InvoiceEmail[]> {
  return database
    .selectFrom("invoiceEmails")
    .selectAll()
    .where("invoiceId", "=", invoiceId)
    .orderBy("createdAt", "desc")
    .execute();
}

/** Syncs, then resolves to the assigned member's sync status if it is stale. */
export async function prepareInvoicing(
  { syncEngine, http, clock, memberId }: ShopServices,
  assignedMemberId: string | null,
): Promise<Schemas["MemberSyncStatus"] | null> {
  await syncEngine.syncNow();
  if (assignedMemberId === null || assignedMemberId === memberId) return null;
  const status = await fetchMemberSyncStatus(http, assignedMemberId);
  return isSyncStale(status.lastSyncedAt, clock.getTimeMs()) ? status : null;
}

export async function stopTimersAndSync(
  services: ShopServices,
  timers: readonly LabourEntry[],
): Promise<void> {
  await services.replica.enqueueMutations(
    ...timers.map((timer) => buildStopMutation(services, timer)),
  );
  await services.syncEngine.syncNow();
}

export async function issueInvoice(
  services: ShopServices,
  jobId: string,
  request: Schemas["IssueInvoiceRequest"],
): Promise<void> {
  // The lock would reject any edit that is still in this device's queue.
  await services.syncEngine.syncNow();
  await pullAfterRequest(
    services,
    requestInvoice(services.http, jobId, request),
  );
}

export function reopenInvoicedJob(
  services: ShopServices,
  invoice: Invoice,
): Promise<void> {
  return pullAfterRequest(services, requestReopen(services.http, invoice));
}
