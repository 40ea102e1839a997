import type { Invoice, LabourEntry, Member, Shop } from "../types/api";
import type { PageLayout } from "../types/pdf";
import { LONG_TIMER_THRESHOLD_MS } from "./labour";
import { MINUTE_MS } from "./localDate";
import { hasRole } from "./permissions";

const STALE_SYNC_THRESHOLD_MS = 10 * 60_000;

const A4: PageLayout = { width: 595, height: 842, margin: 38 };
const LETTER: PageLayout = { width: 612, height: 792, margin: 38 };
const LETTER_COUNTRIES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

const TAX_NUMBER_LABELS: Record<string, string> = {
  AU: "ABN",
  IN: "GSTIN",
  US: "Tax ID",
};

export function canInvoice(member: Member): boolean {
  return hasRole(member, "front_desk");
}

/** An invoice that was issued on Pro keeps its PDF after a downgrade. */
export function isPdfIncluded(invoice: Invoice, shop: Shop): boolean {
  return shop.plan === "pro" || invoice.snapshot.shop.plan === "pro";
}

/** True if a member's device may hold edits that the server has not received. */
export function isSyncStale(
  lastSyncedAt: string | null,
  nowMs: number,
): boolean {
  return (
    lastSyncedAt === null ||
    nowMs - Date.parse(lastSyncedAt) >= STALE_SYNC_THRESHOLD_MS
  );
}

/** True for a stopped, uncorrected timer that exceeded `LONG_TIMER_THRESHOLD_MS`. */
export function isLongTimerEntry({ source, minutes }: LabourEntry): boolean {
  return source === "timer" && minutes * MINUTE_MS > LONG_TIMER_THRESHOLD_MS;
}

export function getPageLayout(country: string): PageLayout {
  return LETTER_COUNTRIES.includes(country) ? LETTER : A4;
}

export function getTaxNumberLabel({
  country,
  taxName,
}: Pick<Shop, "country" | "taxName">): string {
  return TAX_NUMBER_LABELS[country] ?? `${taxName} no.`;
}

/** Replaces the characters of a prefix that are special in a path or URI. */
export function getInvoiceFileName(invoiceNo: string): string {
  const words = invoiceNo.split(/[#./ -]+/).filter(Boolean);
  return `${words.join("-")}.pdf`;
}
