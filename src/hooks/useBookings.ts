import type { UseQueryResult } from "@tanstack/react-query";

import { useShop } from "../context/ShopProvider";
import type { CalendarDay } from "../domain/calendarLayout";
import type { CalendarPeriod } from "../domain/calendarPeriod";
import type {
  OccurrenceReference,
  OccurrenceSummary,
} from "../domain/occurrences";
import type { Recurrence, TimeWindow } from "../domain/recurrence";
import {
  type BookingDetails,
  findBookingDetails,
  findJobBooking,
  type SeriesPosition,
} from "../services/bookings/bookingDetailsService";
import { moveDraftToSlot } from "../services/bookings/bookingDraftService";
import {
  convertToJob,
  convertToJobWithVehicle,
} from "../services/bookings/bookingJobService";
import {
  createBooking,
  deleteFollowingOccurrences,
  deleteOccurrence,
  loadSeriesTail,
  moveOccurrence,
  updateBooking,
} from "../services/bookings/bookingService";
import {
  hasAnyBooking,
  listOccurrences,
  loadCalendarDays,
} from "../services/bookings/calendarService";
import { findSplitConflict } from "../services/bookings/findSplitConflict";
import type { Booking } from "../types/api";
import type { SplitConflict } from "../types/SeriesSplitError";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const SUMMARY_TABLE_NAMES = ["bookings", "vehicles", "customers"] as const;

/** A null `memberId` includes every booking. */
export function useCalendarDays(
  period: CalendarPeriod,
  memberId: string | null,
): UseQueryResult<CalendarDay[]> {
  const filter = { timeZone: useShop().timeZone, memberId };
  return useLocalQuery({
    queryKey: ["calendarDays", period, filter],
    tableNames: SUMMARY_TABLE_NAMES,
    queryFn: (services) => loadCalendarDays(services, period, filter),
  });
}

/** Lists the member's occurrences that overlap `window`; none if either argument is null. */
export function useMemberOccurrences(
  memberId: string | null,
  window: TimeWindow | null,
): OccurrenceSummary[] {
  const filter = { timeZone: useShop().timeZone, memberId };
  const { data = [] } = useLocalQuery({
    queryKey: ["memberOccurrences", window, filter],
    tableNames: SUMMARY_TABLE_NAMES,
    queryFn: async (services) =>
      memberId && window ? listOccurrences(services, window, filter) : [],
    keepsPreviousData: true,
  });
  return data;
}

export function useHasAnyBooking(): UseQueryResult<boolean> {
  return useLocalQuery({
    queryKey: ["hasAnyBooking"],
    tableNames: ["bookings"],
    queryFn: hasAnyBooking,
  });
}

export function useBookingDetails(
  reference: OccurrenceReference,
): UseQueryResult<BookingDetails | null> {
  const { timeZone } = useShop();
  return useLocalQuery({
    queryKey: ["bookingDetails", reference, timeZone],
    tableNames: [...SUMMARY_TABLE_NAMES, "jobs"],
    queryFn: (services) => findBookingDetails(services, reference, timeZone),
  });
}

/** Null while loading, which is safe because `updateBooking` repeats the check. */
export function useSplitConflict(
  position: SeriesPosition | null,
  start: string,
  recurrence: Recurrence | null,
): SplitConflict | null {
  const { data: tail } = useLocalQuery({
    queryKey: ["seriesTail", position],
    tableNames: ["bookings"],
    queryFn: async (services) => position && loadSeriesTail(services, position),
  });
  return tail && recurrence ? findSplitConflict(tail, start, recurrence) : null;
}

export function useJobBooking(jobId: string): Booking | null | undefined {
  return useLocalQuery({
    queryKey: ["jobBooking", jobId],
    tableNames: ["bookings"],
    queryFn: (services) => findJobBooking(services, jobId),
  }).data;
}

interface BookingActions {
  createBooking: Bound<typeof createBooking>;
  updateBooking: Bound<typeof updateBooking>;
  moveOccurrence: Bound<typeof moveOccurrence>;
  moveDraftToSlot: Bound<typeof moveDraftToSlot>;
  deleteOccurrence: Bound<typeof deleteOccurrence>;
  deleteFollowingOccurrences: Bound<typeof deleteFollowingOccurrences>;
  convertToJob: Bound<typeof convertToJob>;
  convertToJobWithVehicle: Bound<typeof convertToJobWithVehicle>;
}

export function useBookingActions(): BookingActions {
  return {
    createBooking: useServiceFunction(createBooking),
    updateBooking: useServiceFunction(updateBooking),
    moveOccurrence: useServiceFunction(moveOccurrence),
    moveDraftToSlot: useServiceFunction(moveDraftToSlot),
    deleteOccurrence: useServiceFunction(deleteOccurrence),
    deleteFollowingOccurrences: useServiceFunction(deleteFollowingOccurrences),
    convertToJob: useServiceFunction(convertToJob),
    convertToJobWithVehicle: useServiceFunction(convertToJobWithVehicle),
  };
}
