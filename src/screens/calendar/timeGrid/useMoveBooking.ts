import { useFeedback } from "../../../context/FeedbackProvider";
import { useMembers, useShop } from "../../../context/ShopProvider";
import {
  calculateMovedStart,
  type DaySegment,
  type GridColumn,
} from "../../../domain/calendarLayout";
import { convertToLocalTime } from "../../../domain/timeZone";
import { useBookingActions } from "../../../hooks/useBookings";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { formatLocalTime } from "../../../utils/formatBooking";
import { getFirstName, joinDetails } from "../../../utils/formatText";

/** Returns a function that moves a segment's occurrence, then offers Undo. */
export function useMoveBooking(): (
  segment: DaySegment,
  column: GridColumn,
  minuteOfDay: number,
) => Promise<void> {
  const { timeZone } = useShop();
  const members = useMembers();
  const formatters = useCalendarFormatters();
  const { moveOccurrence } = useBookingActions();
  const { showToast, showError } = useFeedback();

  return async (segment, column, minuteOfDay) => {
    const { occurrence } = segment;
    const { date, memberId = occurrence.memberId } = column;
    const start = calculateMovedStart(segment, { date, minuteOfDay }, timeZone);
    const isReassigned = memberId !== occurrence.memberId;
    if (start === occurrence.start && !isReassigned) return;

    const undoMove = await moveOccurrence(occurrence, { start, memberId });
    const memberName =
      members.find(({ id }) => id === memberId)?.name ?? "Unassigned";
    const startText = formatLocalTime(
      convertToLocalTime(Date.parse(start), timeZone),
      formatters,
    );
    showToast({
      message: joinDetails(
        `Moved to ${startText}`,
        isReassigned && getFirstName(memberName),
      ),
      action: { label: "Undo", onPress: () => undoMove().catch(showError) },
    });
  };
}
