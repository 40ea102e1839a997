/**
 * The only module that converts between instants and wall-clock times. It needs just
 * `Intl.DateTimeFormat.format`; the dayjs timezone plugin is unreliable on Hermes.
 */
import { DAY_MS, getUtcDate, type LocalDate, MINUTE_MS } from "./localDate";
import { resolveTimeZoneName } from "./timeZoneAliases";

export interface LocalTime {
  date: LocalDate;
  minuteOfDay: number;
}

interface ZoneCache {
  format: Intl.DateTimeFormat;
  /** The zone's offset at UTC midnight, by days since the epoch. */
  midnightOffsetsMs: Map<number, number>;
}

const cachesByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const existingCache = cachesByTimeZone.get(timeZone);
  if (existingCache) return existingCache;
  const format = new Intl.DateTimeFormat("en-US", {
    timeZone: resolveTimeZoneName(timeZone),
    hour12: false,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
  });
  const cache: ZoneCache = { format, midnightOffsetsMs: new Map() };
  cachesByTimeZone.set(timeZone, cache);
  return cache;
}

function calculateOffsetMs(timeMs: number, timeZone: string): number {
  const text = getZoneCache(timeZone).format.format(timeMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour) % 24,
    Number(minute),
  );
  return wallClockMs - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function getMidnightOffsetMs(epochDay: number, timeZone: string): number {
  const { midnightOffsetsMs } = getZoneCache(timeZone);
  const offsetMs =
    midnightOffsetsMs.get(epochDay) ??
    calculateOffsetMs(epochDay * DAY_MS, timeZone);
  midnightOffsetsMs.set(epochDay, offsetMs);
  return offsetMs;
}

/** Formatting is slow, so only a day on which the offset changes bypasses the cache. */
function getOffsetMs(timeMs: number, timeZone: string): number {
  const epochDay = Math.floor(timeMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  return offsetMs === getMidnightOffsetMs(epochDay + 1, timeZone)
    ? offsetMs
    : calculateOffsetMs(timeMs, timeZone);
}

export function convertToLocalTime(
  timeMs: number,
  timeZone: string,
): LocalTime {
  const wallClockMs = timeMs + getOffsetMs(timeMs, timeZone);
  return {
    date: getUtcDate(wallClockMs),
    minuteOfDay: Math.floor((wallClockMs % DAY_MS) / MINUTE_MS),
  };
}

/** A nonexistent time moves forward by the gap; a repeated one takes its first instance. */
export function convertToTimeMs(
  { date, minuteOfDay }: LocalTime,
  timeZone: string,
): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

export function convertToTimestamp(
  localTime: LocalTime,
  timeZone: string,
): string {
  return new Date(convertToTimeMs(localTime, timeZone)).toISOString();
}

export function getLocalDate(timestamp: string, timeZone: string): LocalDate {
  return convertToLocalTime(Date.parse(timestamp), timeZone).date;
}
