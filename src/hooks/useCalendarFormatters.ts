import { useServices } from "../context/ServicesProvider";
import {
  type CalendarFormatters,
  createCalendarFormatters,
} from "../utils/createCalendarFormatters";

// Every booking on screen needs these, and constructing an Intl formatter is slow.
const formattersByLocale = new Map<string, CalendarFormatters>();

export function useCalendarFormatters(): CalendarFormatters {
  const { locale } = useServices().adapters.device;
  return getCalendarFormatters(locale);
}

function getCalendarFormatters(locale: string): CalendarFormatters {
  const formatters =
    formattersByLocale.get(locale) ?? createCalendarFormatters(locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}
