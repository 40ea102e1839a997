import { isPdfIncluded } from "../../../src/domain/invoices";
import type { Invoice, Job, Schemas } from "../../../src/types/api";
import { buildCommonFields } from "../../builders/commonFields";
import { buildInvoice } from "../../builders/invoices";
import { getTimestamp } from "../../clock";
import { recordActivity } from "../activity";
import { buildJobSnapshot } from "../buildJobSnapshot";
import type { FakeServer } from "../FakeServer";
import {
  ApiError,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from "../http";

function requireCurrentInvoice(invoice: Invoice): void {
  if (invoice.supersededAt) throw new ApiError(409, "invoice_superseded");
}

function invoiceJob(
  server: FakeServer,
  request: FakeRequest,
  [jobId = ""]: string[],
): FakeResponse {
  const { records } = server;
  const { id: actorId, shopId } = server.requireRole(request, "front_desk");
  const { invoiceId, expectedJobVersion, expectedTotal } =
    request.body as Schemas["IssueInvoiceRequest"];
  const existingInvoice = records.findRecord("invoices", invoiceId);
  if (existingInvoice) return { status: 200, body: existingInvoice };
  const shop = records.requireRecord("shops", shopId);
  const job = records.requireRecord("jobs", jobId);
  if (job.status === "invoiced") throw new ApiError(409, "job_invoiced");
  const snapshot = buildJobSnapshot(records, shop, job);
  const { totals } = snapshot;
  if (job.version !== expectedJobVersion || totals.total !== expectedTotal)
    throw new ApiError(409, "job_changed");

  const sequenceNo = shop.nextInvoiceNo;
  const invoiceNo = `${shop.invoicePrefix}${sequenceNo}`;
  const replacedInvoice = records
    .listRecords("invoices")
    .findLast((invoice) => invoice.jobId === jobId);
  const invoice = buildInvoice({
    id: invoiceId,
    jobId,
    invoiceNo,
    sequenceNo,
    replacedInvoiceNo: replacedInvoice?.invoiceNo ?? null,
    snapshot,
    createdBy: actorId,
  });
  const lockedJob: Job = {
    ...job,
    status: "invoiced",
    completedAt: job.completedAt ?? getTimestamp(),
    invoiceNo,
    invoicedAt: getTimestamp(),
    lockedTotals: totals,
  };
  recordActivity(server, {
    jobId,
    actorId,
    action: "job.invoice",
    record: lockedJob,
  });
  records.saveRecords({
    invoices: [invoice],
    shops: [{ ...shop, nextInvoiceNo: sequenceNo + 1 }],
    jobs: [lockedJob],
  });
  return { status: 200, body: invoice };
}

function reopenJob(
  server: FakeServer,
  request: FakeRequest,
  [jobId = ""]: string[],
): FakeResponse {
  const { records } = server;
  const { id: actorId } = server.requireRole(request, "front_desk");
  const { invoiceId } = request.body as Schemas["ReopenInvoicedJobRequest"];
  const invoice = records.requireRecord("invoices", invoiceId);
  const job = records.requireRecord("jobs", jobId);
  if (job.status !== "invoiced") return { status: 200, body: invoice };
  requireCurrentInvoice(invoice);

  const supersededInvoice = { ...invoice, supersededAt: getTimestamp() };
  recordActivity(server, { jobId, actorId, action: "job.reopen", record: job });
  records.saveRecords({
    invoices: [supersededInvoice],
    jobs: [
      {
        ...job,
        status: "open",
        completedAt: null,
        invoiceNo: null,
        invoicedAt: null,
        lockedTotals: null,
      },
    ],
  });
  return { status: 200, body: supersededInvoice };
}

function sendInvoice(
  server: FakeServer,
  request: FakeRequest,
  [invoiceId = ""]: string[],
): FakeResponse {
  const { records } = server;
  const { shopId } = server.requireRole(request, "front_desk");
  const form = request.body as Map<string, string>;
  const emailId = String(form.get("emailId"));
  const existingEmail = records.findRecord("invoiceEmails", emailId);
  if (existingEmail) return { status: 202, body: existingEmail };
  const invoice = records.requireRecord("invoices", invoiceId);
  requireCurrentInvoice(invoice);
  if (!isPdfIncluded(invoice, records.requireRecord("shops", shopId)))
    throw new ApiError(402, "pro_plan_required");

  const email: Schemas["InvoiceEmailRecord"] = {
    ...buildCommonFields(),
    id: emailId,
    invoiceId,
    recipient: String(form.get("recipient")),
    mailStatus: "queued",
  };
  records.saveRecord("invoiceEmails", email);
  return { status: 202, body: email };
}

function getSyncStatus(
  server: FakeServer,
  request: FakeRequest,
  [memberId = ""]: string[],
): FakeResponse {
  server.requireRole(request, "front_desk");
  const lastSyncedAt = server.lastSyncedAtByMemberId.get(memberId) ?? null;
  return { status: 200, body: { lastSyncedAt } };
}

export const invoiceRoutes: Route[] = [
  { method: "POST", path: "/jobs/:id/invoice", handleRequest: invoiceJob },
  { method: "POST", path: "/jobs/:id/reopen", handleRequest: reopenJob },
  { method: "POST", path: "/invoices/:id/send", handleRequest: sendInvoice },
  {
    method: "GET",
    path: "/members/:id/sync-status",
    handleRequest: getSyncStatus,
  },
];
