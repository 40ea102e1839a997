import type { Invoice, Schemas } from "../../types/api";
import type { HttpClient } from "./httpClient";

const UPLOAD_TIMEOUT_MS = 60_000;

export interface InvoiceEmailRequest {
  /** The idempotency key. */
  emailId: string;
  recipient: string;
}

export async function requestInvoice(
  http: HttpClient,
  jobId: string,
  request: Schemas["IssueInvoiceRequest"],
): Promise<Invoice> {
  const { data } = await http.post<Invoice>(`/jobs/${jobId}/invoice`, request);
  return data;
}

export async function requestReopen(
  http: HttpClient,
  invoice: Invoice,
): Promise<Invoice> {
  const request: Schemas["ReopenInvoicedJobRequest"] = {
    invoiceId: invoice.id,
  };
  const { data } = await http.post<Invoice>(
    `/jobs/${invoice.jobId}/reopen`,
    request,
  );
  return data;
}

export async function requestInvoiceEmail(
  http: HttpClient,
  invoiceId: string,
  fields: InvoiceEmailRequest & { fileName: string; file: Blob },
): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await http.post(`/invoices/${invoiceId}/send`, form, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export async function fetchMemberSyncStatus(
  http: HttpClient,
  memberId: string,
): Promise<Schemas["MemberSyncStatus"]> {
  const { data } = await http.get<Schemas["MemberSyncStatus"]>(
    `/members/${memberId}/sync-status`,
  );
  return data;
}
