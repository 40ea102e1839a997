import Big from "big.js";
import dayjs from "dayjs";

import {
  convertToDisplayUnit,
  type DisplayUnit,
  DYNO_UNITS,
} from "../domain/dyno";
import { resolveTimeZoneName } from "../domain/timeZoneAliases";
import type { Shop } from "../types/api";

export interface Formatters {
  formatMoney(amount: string): string;
  formatNumber(value: string | number): string;
  formatPercent(fraction: string): string;
  formatDistance(reading: number): string;
  formatPower(powerKw: string): string;
  formatTorque(torqueNm: string): string;
  formatTime(timestamp: string): string;
  formatDate(timestamp: string): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(timestamp: string): string;
  /** The time, preceded by the day unless that is today. */
  formatDayAndTime(timestamp: string): string;
}

interface FormatterOptions extends Pick<
  Shop,
  "currency" | "currencyDigits" | "distanceUnit" | "powerUnit" | "timeZone"
> {
  locale: string;
  getTimeMs(): number;
}

/** Formats in the device's locale, with the shop's currency, units and time zone. */
export function createFormatters(options: FormatterOptions): Formatters {
  const { locale } = options;
  const timeZone = resolveTimeZoneName(options.timeZone);
  const dynoUnits = DYNO_UNITS[options.powerUnit];
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 3,
  });
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    currency: options.currency,
    minimumFractionDigits: options.currencyDigits,
    // A unit price may be finer than the currency's minor unit.
    maximumFractionDigits: Math.max(3, options.currencyDigits),
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: "numeric",
    month: "short",
    year: "numeric",
  });

  function formatInUnit(storedValue: string, unit: DisplayUnit): string {
    const value = Number(convertToDisplayUnit(storedValue, unit));
    return `${numberFormat.format(value)} ${unit.symbol}`;
  }

  function formatTime(timestamp: string): string {
    return timeFormat.format(new Date(timestamp));
  }

  function formatDate(timestamp: string): string {
    return dateFormat.format(new Date(timestamp));
  }

  function formatDay(timestamp: string): string {
    const now = dayjs(options.getTimeMs());
    const date = formatDate(timestamp);
    if (date === dateFormat.format(now.toDate())) return "Today";
    if (date === dateFormat.format(now.subtract(1, "day").toDate()))
      return "Yesterday";
    return date;
  }

  function formatDayAndTime(timestamp: string): string {
    const day = formatDay(timestamp);
    return day === "Today"
      ? formatTime(timestamp)
      : `${day}, ${formatTime(timestamp)}`;
  }

  return {
    formatMoney: (amount) => moneyFormat.format(Number(amount)),
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatPercent: (fraction) =>
      `${numberFormat.format(Big(fraction).times(100).toNumber())}%`,
    formatDistance: (reading) =>
      `${numberFormat.format(reading)} ${options.distanceUnit}`,
    formatPower: (powerKw) => formatInUnit(powerKw, dynoUnits.power),
    formatTorque: (torqueNm) => formatInUnit(torqueNm, dynoUnits.torque),
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
  };
}
