import { getPageLayout } from "../../domain/invoices";
import type { Invoice } from "../../types/api";
import { buildInvoiceCss } from "./buildInvoiceCss";
import {
  formatInvoice,
  type FormattedInvoice,
  type FormattedLine,
  type FormattedParty,
  type FormattedTable,
} from "./formatInvoice";

const SUPERSEDED_NOTICE = `<div class="superseded"><b>Superseded.</b> This invoice is no longer valid. Do not pay it.</div>`;

function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** All user text passes through here. Null renders nothing. */
function renderText(
  tagName: string,
  text: string | null,
  className = "",
): string {
  if (text === null) return "";
  return `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}

function renderParty(
  label: string | null,
  { name, details }: FormattedParty,
): string {
  return `<div class="party">
    ${renderText("h2", label)}
    ${renderText("p", name, "name")}
    ${renderText("p", details.join("\n"), "muted")}
  </div>`;
}

function renderHeader(
  invoice: FormattedInvoice,
  logoDataUri: string | null,
): string {
  const { replacedInvoiceNo } = invoice;
  return `<header>
    ${logoDataUri ? `<img alt="" src="${escapeHtml(logoDataUri)}">` : ""}
    ${renderParty(null, invoice.shop)}
    <div class="reference">
      <h1>Tax invoice</h1>
      ${renderText("div", invoice.invoiceNo, "name")}
      ${renderText("div", invoice.issueDate, "muted")}
      ${renderText("div", replacedInvoiceNo && `Replaces ${replacedInvoiceNo}`, "muted")}
    </div>
  </header>`;
}

function renderLine(line: FormattedLine): string {
  return `<tr>
    <td>${renderText("span", line.description)} ${renderText("span", line.partNo, "muted")}</td>
    ${renderText("td", line.quantity)}
    ${renderText("td", line.unitPrice)}
    ${renderText("td", line.amount)}
  </tr>`;
}

function renderTable(table: FormattedTable): string {
  const labels = [
    table.title,
    table.quantityLabel,
    table.unitPriceLabel,
    "Amount",
  ];
  return `<table>
    <thead><tr>${labels.map((label) => renderText("th", label)).join("")}</tr></thead>
    <tbody>${table.lines.map(renderLine).join("")}</tbody>
  </table>`;
}

function renderTotals({ subtotals, total }: FormattedInvoice): string {
  const rows = subtotals.map(
    ({ label, amount }) =>
      `<div class="amount">${renderText("span", label, "muted")}${renderText("span", amount)}</div>`,
  );
  return `<section class="totals">
    ${rows.join("")}
    <div class="amount total">${renderText("span", total.label)}${renderText("span", total.amount)}</div>
  </section>`;
}

function renderFooter({ paymentInstructions }: FormattedInvoice): string {
  if (!paymentInstructions) return "";
  return `<footer><h2>Payment</h2>${renderText("p", paymentInstructions, "muted")}</footer>`;
}

/** Builds a self-contained document. The PDF adapter sets its page size and margins. */
export function buildInvoiceHtml(
  record: Invoice,
  logoDataUri: string | null,
): string {
  const invoice = formatInvoice(record);
  const { brandColor, country } = record.snapshot.shop;
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${renderText("title", invoice.invoiceNo)}
  <style>${buildInvoiceCss(brandColor, getPageLayout(country))}</style>
</head>
<body>
<main>
  <div class="brand-bar"></div>
  ${invoice.isSuperseded ? SUPERSEDED_NOTICE : ""}
  ${renderHeader(invoice, logoDataUri)}
  <section class="panels">
    <div class="panel">${renderParty("Bill to", invoice.customer)}</div>
    <div class="panel">
      ${renderParty("Vehicle", invoice.vehicle)}
      ${renderText("div", invoice.registration, "registration")}
    </div>
  </section>
  <h2>Job</h2>
  ${renderText("p", invoice.jobDescription)}
  ${invoice.tables.map(renderTable).join("")}
  ${renderTotals(invoice)}
</main>
${renderFooter(invoice)}
</body>
</html>`;
}
