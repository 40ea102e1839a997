import type { Invoice, Job, Schemas } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";
import { buildLabourEntry, buildPartLine } from "./jobLines";
import { buildInvoicedFields, buildJobCard } from "./jobs";
import { MEMBERS } from "./members";
import { buildShop } from "./shops";

type Snapshot = Invoice["snapshot"];

export function buildPartLineSnapshot(
  overrides: Partial<Schemas["PartLineSnapshot"]> = {},
): Schemas["PartLineSnapshot"] {
  return {
    description: "Brake pads",
    partNo: null,
    qty: "1",
    unitPrice: "100.00",
    amount: "100.00",
    ...overrides,
  };
}

/** Parts of 100.00 and 60 minutes at 80, with 10% tax: a total of 198.00. */
export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    shop: buildShop(),
    customer: { name: "Priya Shah", email: null, address: null },
    vehicle: {
      registration: "AB12CD",
      make: "Toyota",
      model: "Hilux",
      year: 2018,
    },
    job: { description: "Front brakes squeal", odometer: null },
    partLines: [buildPartLineSnapshot()],
    labour: { minutes: 60, descriptions: [] },
    totals: {
      parts: "100.00",
      labour: "80.00",
      subtotal: "180.00",
      tax: "18.00",
      total: "198.00",
    },
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    ...buildCommonFields(),
    createdBy: MEMBERS.front_desk.id,
    jobId: buildJobCard().job.id,
    invoiceNo: "INV-1",
    sequenceNo: 1,
    issueDate: "2026-03-10",
    replacedInvoiceNo: null,
    supersededAt: null,
    snapshot: buildSnapshot(),
    ...overrides,
  };
}

/** Builds a complete job with the lines of `buildSnapshot`. */
export function buildPricedJobCard(overrides: Partial<Job> = {}) {
  const jobCard = buildJobCard({
    customer: { email: null },
    job: { status: "complete", ...overrides },
  });
  const partLines = [buildPartLine(jobCard.job, { unitPrice: "100.00" })];
  const labourEntries = [buildLabourEntry(jobCard.job, { minutes: 60 })];
  return {
    ...jobCard,
    records: { ...jobCard.records, partLines, labourEntries },
  };
}

export function buildInvoicedJobCard(overrides: Partial<Snapshot> = {}) {
  const jobCard = buildPricedJobCard(buildInvoicedFields());
  const invoice = buildInvoice({
    jobId: jobCard.job.id,
    snapshot: buildSnapshot(overrides),
  });
  return {
    ...jobCard,
    invoice,
    records: { ...jobCard.records, invoices: [invoice] },
  };
}
