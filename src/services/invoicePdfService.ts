import { getInvoiceFileName, getPageLayout } from "../domain/invoices";
import type { Invoice } from "../types/api";
import { HttpRequestError } from "../types/HttpRequestError";
import { buildInvoiceHtml } from "../utils/invoice/buildInvoiceHtml";
import {
  type InvoiceEmailRequest,
  requestInvoiceEmail,
} from "./api/invoiceApi";
import { sql } from "./database/kysely";
import { findJobDetails } from "./jobService";
import { getMediaPath } from "./media/mediaPaths";
import { resolveMediaDataUri, resolveMediaUri } from "./media/mediaService";
import { pullAfterRequest } from "./pullAfterRequest";
import type { ShopServices } from "./shopServices";

/** Downloads every logo that an invoice uses, so that any invoice prints offline. */
export async function cacheInvoiceLogos(
  services: ShopServices,
): Promise<string[]> {
  const logoKey = sql<string>`snapshot ->> '$.shop.logoKey'`;
  const rows = await services.database
    .selectFrom("invoices")
    .select(logoKey.as("logoKey"))
    .distinct()
    .where(logoKey, "is not", null)
    .execute();
  return Promise.all(rows.map((row) => resolveMediaUri(services, row.logoKey)));
}

/** An invoice is valid without its logo, so a failed download resolves to null. */
async function findLogoDataUri(
  services: ShopServices,
  logoKey: string | null,
): Promise<string | null> {
  try {
    return logoKey && (await resolveMediaDataUri(services, logoKey));
  } catch (error) {
    if (error instanceof HttpRequestError) return null;
    throw error;
  }
}

async function renderInvoicePdf(
  services: ShopServices,
  invoice: Invoice,
): Promise<{ uri: string; fileName: string }> {
  const { fileStore, pdf } = services.adapters;
  const { country, logoKey } = invoice.snapshot.shop;
  const html = buildInvoiceHtml(
    invoice,
    await findLogoDataUri(services, logoKey),
  );
  // The share sheet names an attachment after its file.
  const fileName = getInvoiceFileName(invoice.invoiceNo);
  const path = getMediaPath(services.memberId, `invoices/${fileName}`);
  const temporaryUri = await pdf.renderHtml(html, getPageLayout(country));
  try {
    return { uri: await fileStore.copyFile(temporaryUri, path), fileName };
  } finally {
    await fileStore.deleteTemporaryFile(temporaryUri);
  }
}

export async function shareInvoice(
  services: ShopServices,
  invoice: Invoice,
): Promise<void> {
  const { uri, fileName } = await renderInvoicePdf(services, invoice);
  await services.adapters.pdf.shareFile(uri, fileName);
}

/** Uploads the PDF for the server to e-mail. Resolves once the server has queued it. */
export async function sendInvoice(
  services: ShopServices,
  invoice: Invoice,
  request: InvoiceEmailRequest,
): Promise<void> {
  const { uri, fileName } = await renderInvoicePdf(services, invoice);
  const file = await services.adapters.fileStore.createFormPart(uri);
  const fields = { ...request, fileName, file };
  await pullAfterRequest(
    services,
    requestInvoiceEmail(services.http, invoice.id, fields),
  );
  await saveMissingCustomerEmail(services, invoice.jobId, request.recipient);
}

async function saveMissingCustomerEmail(
  services: ShopServices,
  jobId: string,
  email: string,
): Promise<void> {
  const details = await findJobDetails(services, jobId);
  if (!details || details.customer.email) return;
  await services.replica.enqueueMutations({
    type: "customer.update",
    recordId: details.customer.id,
    fields: { email },
  });
}
