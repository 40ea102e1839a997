/** Arranges occurrences into days, columns and lanes, in the shop's wall-clock time. */
import type { Member } from "../types/api";
import { groupBy } from "../utils/groupBy";
import type { CalendarPeriod } from "./calendarPeriod";
import {
  addDays,
  countDaysBetween,
  listDates,
  type LocalDate,
  MINUTES_PER_DAY,
} from "./localDate";
import {
  getBookingWindow,
  getOccurrenceKey,
  type OccurrenceSummary,
} from "./occurrences";
import {
  convertToLocalTime,
  convertToTimestamp,
  type LocalTime,
} from "./timeZone";

/** A shorter segment is drawn this long, so that its label fits. */
const MIN_SEGMENT_MINUTES = 30;

/** The part of an occurrence that falls on one day. */
export interface DaySegment {
  occurrence: OccurrenceSummary;
  date: LocalDate;
  startMinute: number;
  endMinute: number;
}

export interface CalendarDay {
  date: LocalDate;
  /** In order of `startMinute`. */
  segments: DaySegment[];
}

export interface LaneSegment extends DaySegment {
  laneIndex: number;
  laneCount: number;
}

export interface GridColumn {
  date: LocalDate;
  /** Set in the day view only, where null is the column of unassigned bookings. */
  memberId?: string | null;
  segments: LaneSegment[];
}

function splitAtMidnight(
  occurrence: OccurrenceSummary,
  timeZone: string,
): DaySegment[] {
  const { startMs, endMs } = getBookingWindow(occurrence);
  const start = convertToLocalTime(startMs, timeZone);
  const end = convertToLocalTime(endMs, timeZone);
  const segments: DaySegment[] = [];
  let { date, minuteOfDay: startMinute } = start;
  while (date < end.date) {
    segments.push({
      occurrence,
      date,
      startMinute,
      endMinute: MINUTES_PER_DAY,
    });
    date = addDays(date, 1);
    startMinute = 0;
  }
  if (end.minuteOfDay > 0 || segments.length === 0) {
    segments.push({
      occurrence,
      date,
      startMinute,
      endMinute: end.minuteOfDay,
    });
  }
  return segments;
}

export function groupOccurrencesByDay(
  occurrences: readonly OccurrenceSummary[],
  { firstDate, dayCount }: CalendarPeriod,
  timeZone: string,
): CalendarDay[] {
  const segmentsByDate = groupBy(
    occurrences.flatMap((occurrence) => splitAtMidnight(occurrence, timeZone)),
    ({ date }) => date,
  );
  return listDates(firstDate, dayCount).map((date) => ({
    date,
    segments: segmentsByDate.get(date) ?? [],
  }));
}

export function getSegmentKey({ occurrence, date }: DaySegment): string {
  return `${getOccurrenceKey(occurrence)}/${date}`;
}

export function getDisplayEndMinute({
  startMinute,
  endMinute,
}: DaySegment): number {
  return Math.max(endMinute, startMinute + MIN_SEGMENT_MINUTES);
}

/** Gives each segment the first free lane of its cluster of overlapping segments. */
function assignLanes(segments: readonly DaySegment[]): LaneSegment[] {
  let laneEndMinutes: number[] = [];
  const assignments = segments.map((segment) => {
    const isLaneFree = (endMinute: number) => endMinute <= segment.startMinute;
    if (laneEndMinutes.every(isLaneFree)) laneEndMinutes = [];
    const freeIndex = laneEndMinutes.findIndex(isLaneFree);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = getDisplayEndMinute(segment);
    return { segment, laneIndex, clusterLanes: laneEndMinutes };
  });
  // A cluster's lane count is known only after its last segment.
  return assignments.map(({ segment, laneIndex, clusterLanes }) => ({
    ...segment,
    laneIndex,
    laneCount: clusterLanes.length,
  }));
}

export function layOutDateColumn({ date, segments }: CalendarDay): GridColumn {
  return { date, segments: assignLanes(segments) };
}

/** Gives a column to each active mechanic, and to anyone else who has a booking. */
export function layOutMemberColumns(
  { date, segments }: CalendarDay,
  members: readonly Member[],
): GridColumn[] {
  const segmentsByMemberId = groupBy(
    segments,
    ({ occurrence }) => occurrence.memberId,
  );
  const memberIds: (string | null)[] = members
    .filter(
      ({ id, role, status }) =>
        (role === "mechanic" && status === "active") ||
        segmentsByMemberId.has(id),
    )
    .map(({ id }) => id);
  if (segmentsByMemberId.has(null) || memberIds.length === 0)
    memberIds.push(null);
  return memberIds.map((memberId) => ({
    date,
    memberId,
    segments: assignLanes(segmentsByMemberId.get(memberId) ?? []),
  }));
}

/** Returns the occurrence's start once `segment`, perhaps a later day of it, is at `target`. */
export function calculateMovedStart(
  segment: DaySegment,
  target: LocalTime,
  timeZone: string,
): string {
  const start = convertToLocalTime(
    Date.parse(segment.occurrence.start),
    timeZone,
  );
  return convertToTimestamp(
    {
      date: addDays(start.date, countDaysBetween(segment.date, target.date)),
      minuteOfDay: start.minuteOfDay + target.minuteOfDay - segment.startMinute,
    },
    timeZone,
  );
}
