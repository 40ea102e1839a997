import type { Recurrence } from "../../domain/recurrence";
import { useSeriesTail } from "../../hooks/useBookings";
import type { SeriesPosition } from "../../services/bookings/bookingDetailsService";
import { findSplitConflict } from "../../services/bookings/findSplitConflict";
import type { SplitConflict } from "../../types/SeriesSplitError";

/** Null while loading, which is safe because `updateBooking` repeats the check. */
export function useSplitConflict(
  position: SeriesPosition | null,
  start: string,
  recurrence: Recurrence | null,
): SplitConflict | null {
  const tail = useSeriesTail(position);
  return tail && recurrence ? findSplitConflict(tail, start, recurrence) : null;
}
