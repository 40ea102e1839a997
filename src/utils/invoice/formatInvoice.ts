import { getTaxNumberLabel } from "../../domain/invoices";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import type { Invoice } from "../../types/api";
import { createFormatters, type Formatters } from "../createFormatters";
import { formatDuration, formatVehicleName, joinDetails } from "../formatText";

export interface FormattedParty {
  name: string;
  details: string[];
}

export interface FormattedLine {
  description: string;
  partNo: string | null;
  quantity: string;
  unitPrice: string;
  amount: string;
}

export interface FormattedTable {
  title: string;
  quantityLabel: string;
  unitPriceLabel: string;
  lines: FormattedLine[];
}

interface FormattedAmount {
  label: string;
  amount: string;
}

/** An invoice's text, which the preview and the PDF share. */
export interface FormattedInvoice {
  invoiceNo: string;
  issueDate: string;
  replacedInvoiceNo: string | null;
  isSuperseded: boolean;
  shop: FormattedParty;
  customer: FormattedParty;
  vehicle: FormattedParty;
  registration: string;
  jobDescription: string;
  tables: FormattedTable[];
  subtotals: FormattedAmount[];
  total: FormattedAmount;
  paymentInstructions: string | null;
}

function buildParty(
  name: string,
  ...details: (string | false | null)[]
): FormattedParty {
  return {
    name,
    details: details.filter((detail): detail is string => Boolean(detail)),
  };
}

function formatTables(
  { shop, partLines, labour, totals }: Invoice["snapshot"],
  { formatMoney, formatNumber }: Formatters,
): FormattedTable[] {
  const tables: FormattedTable[] = [];
  if (partLines.length > 0) {
    const lines = partLines.map((line) => ({
      description: line.description,
      partNo: line.partNo,
      quantity: formatNumber(line.qty),
      unitPrice: formatMoney(line.unitPrice),
      amount: formatMoney(line.amount),
    }));
    tables.push({
      title: "Parts",
      quantityLabel: "Qty",
      unitPriceLabel: "Unit price",
      lines,
    });
  }
  if (labour.minutes > 0) {
    const line = {
      description: labour.descriptions.join("; ") || "Workshop labour",
      partNo: null,
      quantity: formatDuration(labour.minutes),
      unitPrice: formatMoney(shop.labourRate),
      amount: formatMoney(totals.labour),
    };
    tables.push({
      title: "Labour",
      quantityLabel: "Time",
      unitPriceLabel: "Per hour",
      lines: [line],
    });
  }
  return tables;
}

/** Uses the locale of the shop's country, so that every device renders the same text. */
export function formatInvoice(invoice: Invoice): FormattedInvoice {
  const { shop, customer, vehicle, job, totals } = invoice.snapshot;
  const locale = `en-${shop.country}`;
  // issueDate is already local to the shop, and parses as midnight UTC.
  const timeZone = "UTC";
  const dateFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: "numeric",
    month: "long",
    year: "numeric",
  });
  const formatters = createFormatters({
    ...shop,
    locale,
    timeZone,
    // An invoice prints no power and no relative day.
    powerUnit: "kw",
    getTimeMs: () => Date.parse(invoice.createdAt),
  });
  const { formatDistance, formatMoney, formatPercent } = formatters;
  return {
    invoiceNo: invoice.invoiceNo,
    issueDate: dateFormat.format(new Date(invoice.issueDate)),
    replacedInvoiceNo: invoice.replacedInvoiceNo,
    isSuperseded: invoice.supersededAt !== null,
    shop: buildParty(
      shop.name,
      shop.address,
      joinDetails(
        shop.phone && formatPhoneNumber(shop.phone, shop.country),
        shop.email,
      ),
      shop.taxNumber && `${getTaxNumberLabel(shop)} ${shop.taxNumber}`,
    ),
    customer: buildParty(customer.name, customer.address, customer.email),
    vehicle: buildParty(
      formatVehicleName(vehicle) || vehicle.registration,
      job.odometer !== null && formatDistance(job.odometer),
    ),
    registration: vehicle.registration,
    jobDescription: job.description,
    tables: formatTables(invoice.snapshot, formatters),
    subtotals: [
      { label: "Parts", amount: formatMoney(totals.parts) },
      { label: "Labour", amount: formatMoney(totals.labour) },
      { label: "Subtotal", amount: formatMoney(totals.subtotal) },
      {
        label: `${shop.taxName} ${formatPercent(shop.taxRate)}`,
        amount: formatMoney(totals.tax),
      },
    ],
    total: {
      label: `Total ${shop.currency}`,
      amount: formatMoney(totals.total),
    },
    paymentInstructions: shop.paymentInstructions,
  };
}
