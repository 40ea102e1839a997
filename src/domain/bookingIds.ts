/** Ids that every device derives alike, so that concurrent offline edits converge. */
import { v5 as deriveUuid } from "uuid";

import type { LocalDate } from "./localDate";

export function deriveOccurrenceId(
  seriesId: string,
  originalDate: LocalDate,
): string {
  return deriveUuid(originalDate, seriesId);
}

/** A deleted job keeps its id, so its replacement derives from `deletedJobId`. */
export function deriveJobId(
  bookingId: string,
  deletedJobId: string | null,
): string {
  return deriveUuid("job", deletedJobId ?? bookingId);
}
