/** Every invoice that these routes issue has the default snapshot of `buildInvoice`. */
import type { Schemas } from "../../../src/types/api";
import { buildCommonFields } from "../../builders/commonFields";
import { buildInvoice } from "../../builders/invoices";
import { getTimestamp } from "../../clock";
import type { FakeServer } from "../FakeServer";
import {
  ApiError,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from "../http";

function invoiceJob(
  server: FakeServer,
  request: FakeRequest,
  [jobId = ""]: string[],
): FakeResponse {
  const { records } = server;
  const member = server.requireMember(request);
  const { invoiceId, expectedJobVersion } =
    request.body as Schemas["IssueInvoiceRequest"];
  const existingInvoice = records.findRecord("invoices", invoiceId);
  if (existingInvoice) return { status: 200, body: existingInvoice };
  const shop = records.findRecord("shops", member.shopId);
  const job = records.findRecord("jobs", jobId);
  if (!shop || !job) throw new ApiError(404, "not_found");
  if (job.status === "invoiced") throw new ApiError(409, "job_invoiced");
  if (job.version !== expectedJobVersion)
    throw new ApiError(409, "job_changed");

  const sequenceNo = shop.nextInvoiceNo;
  const invoiceNo = `${shop.invoicePrefix}${sequenceNo}`;
  const invoice = buildInvoice({
    id: invoiceId,
    jobId,
    invoiceNo,
    sequenceNo,
    createdBy: member.id,
  });
  records.saveRecords({
    invoices: [invoice],
    shops: [{ ...shop, nextInvoiceNo: sequenceNo + 1 }],
    jobs: [
      {
        ...job,
        status: "invoiced",
        invoiceNo,
        invoicedAt: getTimestamp(),
        lockedTotals: invoice.snapshot.totals,
      },
    ],
  });
  return { status: 200, body: invoice };
}

function reopenJob(
  server: FakeServer,
  request: FakeRequest,
  [jobId = ""]: string[],
): FakeResponse {
  const { records } = server;
  server.requireMember(request);
  const { invoiceId } = request.body as Schemas["ReopenInvoicedJobRequest"];
  const invoice = records.findRecord("invoices", invoiceId);
  const job = records.findRecord("jobs", jobId);
  if (!invoice || !job) throw new ApiError(404, "not_found");
  const supersededInvoice = { ...invoice, supersededAt: getTimestamp() };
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
  server.requireMember(request);
  const form = request.body as Map<string, string>;
  const email: Schemas["InvoiceEmailRecord"] = {
    ...buildCommonFields(),
    id: String(form.get("emailId")),
    invoiceId,
    recipient: String(form.get("recipient")),
    mailStatus: "queued",
  };
  server.records.saveRecord("invoiceEmails", email);
  return { status: 202, body: email };
}

export const invoiceRoutes: Route[] = [
  { method: "POST", path: "/jobs/:id/invoice", handleRequest: invoiceJob },
  { method: "POST", path: "/jobs/:id/reopen", handleRequest: reopenJob },
  { method: "POST", path: "/invoices/:id/send", handleRequest: sendInvoice },
  {
    method: "GET",
    path: "/members/:id/sync-status",
    handleRequest: () => ({ status: 200, body: { lastSyncedAt: null } }),
  },
];
