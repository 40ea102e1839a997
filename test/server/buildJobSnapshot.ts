import { sumMinutes } from "../../src/domain/labour";
import { calculateLineAmount, calculateTotals } from "../../src/domain/totals";
import type {
  Invoice,
  Job,
  PartLine,
  Schemas,
  Shop,
} from "../../src/types/api";
import { ApiError } from "./http";
import type { RecordStore } from "./RecordStore";

function buildLineSnapshot(
  line: PartLine,
  currencyDigits: number,
): Schemas["PartLineSnapshot"] {
  const { description, partNo, qty, unitPrice } = line;
  const amount = calculateLineAmount(line, currencyDigits);
  if (unitPrice === null || amount === null)
    throw new ApiError(409, "parts_unpriced");
  return { description, partNo, qty, unitPrice, amount };
}

/** Copies the job card. Throws if a part is unpriced or a timer is running. */
export function buildJobSnapshot(
  records: RecordStore,
  shop: Shop,
  job: Job,
): Invoice["snapshot"] {
  const isJobLine = (line: Pick<PartLine, "jobId" | "deletedAt">) =>
    line.jobId === job.id && !line.deletedAt;
  const partLines = records
    .listRecords("partLines")
    .filter(isJobLine)
    .map((line) => buildLineSnapshot(line, shop.currencyDigits));
  const labourEntries = records.listRecords("labourEntries").filter(isJobLine);
  if (labourEntries.some(({ endedAt }) => endedAt === null))
    throw new ApiError(409, "timer_running");
  const minutes = sumMinutes(labourEntries);
  const descriptions = new Set(labourEntries.flatMap(({ note }) => note ?? []));
  return {
    shop,
    customer: records.requireRecord("customers", job.customerId),
    vehicle: records.requireRecord("vehicles", job.vehicleId),
    job,
    partLines,
    labour: { minutes, descriptions: [...descriptions] },
    totals: calculateTotals(shop, partLines, minutes),
  };
}
