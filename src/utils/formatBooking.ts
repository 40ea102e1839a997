import { getDayOfMonth, type LocalDate } from "../domain/localDate";
import type { OccurrenceSummary } from "../domain/occurrences";
import type { Recurrence, TimeWindow } from "../domain/recurrence";
import { convertToLocalTime, type LocalTime } from "../domain/timeZone";
import type { CalendarFormatters } from "./createCalendarFormatters";
import { formatCount, getHeadline } from "./formatText";

const MIN_DAYS_PER_MONTH = 28;

type BookingText = Pick<
  OccurrenceSummary,
  "registration" | "customerName" | "notes"
>;

/** The two most identifying of a booking's registration, notes and customer. */
export function getBookingLabels({
  registration,
  customerName,
  notes,
}: BookingText): { title: string; subtitle: string | null } {
  const headline = notes && getHeadline(notes);
  if (registration)
    return { title: registration, subtitle: headline ?? customerName };
  if (customerName) return { title: customerName, subtitle: headline };
  return { title: headline ?? "Booking", subtitle: null };
}

/** Formats as "Tue 12 Jan, 8:15 am". */
export function formatLocalTime(
  { date, minuteOfDay }: LocalTime,
  formatters: CalendarFormatters,
): string {
  return `${formatters.formatShortDate(date)}, ${formatters.formatTimeOfDay(minuteOfDay)}`;
}

/** Formats as "8:00 am – 9:30 am", with the end's date if that is a later day. */
export function formatTimeRange(
  { startMs, endMs }: TimeWindow,
  timeZone: string,
  formatters: CalendarFormatters,
): string {
  const start = convertToLocalTime(startMs, timeZone);
  const end = convertToLocalTime(endMs, timeZone);
  const endText =
    end.date === start.date
      ? formatters.formatTimeOfDay(end.minuteOfDay)
      : formatLocalTime(end, formatters);
  return `${formatters.formatTimeOfDay(start.minuteOfDay)} – ${endText}`;
}

/** Formats as "Every 2 weeks on Tuesday, 6 times". */
export function describeRecurrence(
  { frequency, interval, occurrenceCount, endDate }: Recurrence,
  firstDate: LocalDate,
  formatters: CalendarFormatters,
): string {
  const unit = frequency === "weekly" ? "week" : "month";
  const period = interval === 1 ? unit : formatCount(interval, unit);
  const day =
    frequency === "weekly"
      ? formatters.formatWeekday(firstDate)
      : describeDayOfMonth(getDayOfMonth(firstDate));
  const summary = `Every ${period} on ${day}`;
  if (occurrenceCount)
    return `${summary}, ${formatCount(occurrenceCount, "time")}`;
  return endDate
    ? `${summary}, until ${formatters.formatDateWithYear(endDate)}`
    : summary;
}

function describeDayOfMonth(dayOfMonth: number): string {
  return dayOfMonth > MIN_DAYS_PER_MONTH
    ? `day ${dayOfMonth} (or the month’s last day)`
    : `day ${dayOfMonth}`;
}
