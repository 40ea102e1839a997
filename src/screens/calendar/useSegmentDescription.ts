import type { IconName } from "../../components/Icon";
import type { DaySegment } from "../../domain/calendarLayout";
import { MINUTES_PER_DAY } from "../../domain/localDate";
import type { Occurrence } from "../../domain/occurrences";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useMember } from "../../hooks/useMembers";
import { getBookingLabels } from "../../utils/formatBooking";
import { getFirstName } from "../../utils/formatText";

interface SegmentDescription {
  title: string;
  subtitle: string | null;
  /** "All day" for a segment that fills its day, which then has no `endTime`. */
  startTime: string;
  endTime: string | null;
  memberName: string;
  icon: IconName | undefined;
  accessibilityLabel: string;
}

function getOccurrenceIcon({
  jobId,
  seriesId,
}: Occurrence): IconName | undefined {
  if (jobId) return "clipboard";
  return seriesId ? "repeat" : undefined;
}

export function useSegmentDescription({
  occurrence,
  date,
  startMinute,
  endMinute,
}: DaySegment): SegmentDescription {
  const { formatLongDate, formatTimeOfDay } = useCalendarFormatters();
  const member = useMember(occurrence.memberId);
  const { title, subtitle } = getBookingLabels(occurrence);
  const isAllDay = endMinute - startMinute === MINUTES_PER_DAY;
  const startTime = isAllDay ? "All day" : formatTimeOfDay(startMinute);
  const endTime = isAllDay ? null : formatTimeOfDay(endMinute);
  const memberName = member ? getFirstName(member.name) : "Unassigned";
  return {
    title,
    subtitle,
    startTime,
    endTime,
    memberName,
    icon: getOccurrenceIcon(occurrence),
    accessibilityLabel: [
      title,
      subtitle,
      formatLongDate(date),
      endTime ? `${startTime} to ${endTime}` : startTime,
      memberName,
    ]
      .filter(Boolean)
      .join(", "),
  };
}
