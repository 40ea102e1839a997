import type { Occurrence } from "../../domain/occurrences";
import type { PeriodPager } from "./usePeriodPager";

/** Text in a grid cell cannot grow with its cell. The agenda scales fully. */
export const MAX_GRID_FONT_SCALE = 1.2;

export interface CalendarViewProps {
  pager: PeriodPager;
  /** The mechanic filter; null shows everyone. */
  memberId: string | null;
  onOpenBooking(occurrence: Occurrence): void;
}
