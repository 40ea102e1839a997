import { sumMinutes } from "../../../src/domain/labour";
import { calculateTotals } from "../../../src/domain/totals";
import {
  issueInvoice,
  reopenInvoicedJob,
} from "../../../src/services/invoiceService";
import { findJobDetails } from "../../../src/services/jobService";
import { listLabourEntries } from "../../../src/services/labourService";
import {
  listPartLines,
  updatePartLine,
} from "../../../src/services/partLineService";
import { stopTimer } from "../../../src/services/timerService";
import {
  type Action,
  type ActionContext,
  FRONT_DESK_ROLES,
  withEditableJob,
  withRecord,
} from "./Action";

/** Prices the job's parts and stops its timers, as the front desk must before invoicing. */
async function prepareJob(
  jobId: string,
  { services, random }: ActionContext,
): Promise<void> {
  for (const { id, unitPrice } of await listPartLines(services, jobId)) {
    if (unitPrice === null)
      await updatePartLine(services, id, {
        unitPrice: random.generateAmount(),
      });
  }
  for (const entry of await listLabourEntries(services, jobId)) {
    if (!entry.endedAt) await stopTimer(services, entry);
  }
  await services.syncEngine.syncNow();
}

const invoiceJob = withEditableJob(async ({ id }, context) => {
  const { services, random } = context;
  await prepareJob(id, context);
  const details = await findJobDetails(services, id);
  const shop = await services.database
    .selectFrom("shops")
    .selectAll()
    .executeTakeFirst();
  if (!details || !shop) return;
  const partLines = await listPartLines(services, id);
  const minutes = sumMinutes(await listLabourEntries(services, id));
  await issueInvoice(services, id, {
    invoiceId: random.generateUuid(),
    expectedJobVersion: details.job.version,
    expectedTotal: calculateTotals(shop, partLines, minutes).total,
  });
});

const reopenInvoice = withRecord(
  "invoices",
  (invoice, { services }) => reopenInvoicedJob(services, invoice),
  (invoice) => !invoice.supersededAt,
);

export const INVOICE_ACTIONS: Action[] = [
  { weight: 7, roles: FRONT_DESK_ROLES, run: invoiceJob },
  { weight: 7, roles: FRONT_DESK_ROLES, run: reopenInvoice },
];
