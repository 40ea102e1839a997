import { type LocalDate, MINUTE_MS } from "../domain/localDate";

type DateFormatter = (date: LocalDate) => string;
type TimeFormatter = (minuteOfDay: number) => string;

export interface CalendarFormatters {
  /** "Tue" */
  formatShortWeekday: DateFormatter;
  /** "Tuesday" */
  formatWeekday: DateFormatter;
  /** "Jan" */
  formatShortMonth: DateFormatter;
  /** "January" */
  formatMonth: DateFormatter;
  /** "Jan 2027" */
  formatMonthAndYear: DateFormatter;
  /** "Tue 12 Jan" */
  formatShortDate: DateFormatter;
  /** "Tuesday 12 January" */
  formatLongDate: DateFormatter;
  /** "12 Jan 2027" */
  formatDateWithYear: DateFormatter;
  /** "8 am" */
  formatHour: TimeFormatter;
  /** "8:15 am" */
  formatTimeOfDay: TimeFormatter;
}

/** The bookings on screen share a few dates and times, and each `Intl` call is slow. */
function memoizeFormatter<Value>(
  formatValue: (value: Value) => string,
): (value: Value) => string {
  const textsByValue = new Map<Value, string>();
  return (value) => {
    const text = textsByValue.get(value) ?? formatValue(value);
    textsByValue.set(value, text);
    return text;
  };
}

/** Formats wall-clock values. They have no time zone, so each is treated as UTC. */
export function createCalendarFormatters(locale: string): CalendarFormatters {
  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): DateFormatter {
    // The grid is Gregorian, whichever calendar the locale prefers.
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
    return memoizeFormatter((date) => format.format(new Date(date)));
  }

  function createTimeFormatter(
    options: Intl.DateTimeFormatOptions,
  ): TimeFormatter {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: "UTC",
    });
    return memoizeFormatter((minuteOfDay) =>
      format.format(new Date(minuteOfDay * MINUTE_MS)),
    );
  }

  return {
    formatShortWeekday: createDateFormatter({ weekday: "short" }),
    formatWeekday: createDateFormatter({ weekday: "long" }),
    formatShortMonth: createDateFormatter({ month: "short" }),
    formatMonth: createDateFormatter({ month: "long" }),
    formatMonthAndYear: createDateFormatter({
      month: "short",
      year: "numeric",
    }),
    formatShortDate: createDateFormatter({
      weekday: "short",
      day: "numeric",
      month: "short",
    }),
    formatLongDate: createDateFormatter({
      weekday: "long",
      day: "numeric",
      month: "long",
    }),
    formatDateWithYear: createDateFormatter({
      day: "numeric",
      month: "short",
      year: "numeric",
    }),
    formatHour: createTimeFormatter({ hour: "numeric" }),
    formatTimeOfDay: createTimeFormatter({
      hour: "numeric",
      minute: "2-digit",
    }),
  };
}
