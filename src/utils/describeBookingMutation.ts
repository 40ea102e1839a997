import type { MutationOf, SyncedRecord } from "../types/api";
import type { Formatters } from "./createFormatters";
import { formatDuration, joinDetails } from "./formatText";

const LABELS: Record<MutationOf<"booking">["type"], string> = {
  "booking.create": "Booking",
  "booking.delete": "Delete booking",
  "booking.detach": "One of a repeating booking",
  "booking.linkJob": "Link booking to its job",
  "booking.restore": "Restore booking",
  "booking.update": "Booking",
};

export function describeBookingMutation(
  mutation: MutationOf<"booking">,
  record: SyncedRecord | null,
  formatters: Formatters,
): string {
  const label = LABELS[mutation.type];
  if (!record || !("durationMin" in record)) return label;
  const details = joinDetails(
    formatters.formatDayAndTime(record.start),
    formatDuration(record.durationMin),
    record.notes,
  );
  return `${label}: ${details}`;
}
