import {
  type CalendarDay,
  groupOccurrencesByDay,
} from "../../domain/calendarLayout";
import type { CalendarPeriod } from "../../domain/calendarPeriod";
import {
  expandBookings,
  getDateWindow,
  getOccurrenceKey,
  getStartWindow,
  type OccurrenceSummary,
} from "../../domain/occurrences";
import type { TimeWindow } from "../../domain/recurrence";
import { convertToLocalTime } from "../../domain/timeZone";
import type { Database } from "../database/schema";
import type { ShopServices } from "../shopServices";

interface CalendarFilter {
  timeZone: string;
  /** Null includes every booking. */
  memberId: string | null;
  customerIds?: readonly string[];
}

/** Lists the single bookings that start in `startWindow`, and every series begun by its end. */
function listBookingSummaries(
  database: Database,
  startWindow: TimeWindow,
  { memberId, customerIds }: CalendarFilter,
): Promise<OccurrenceSummary[]> {
  const query = database
    .selectFrom("bookings")
    .leftJoin("vehicles", "vehicles.id", "bookings.vehicleId")
    .leftJoin("customers", "customers.id", "bookings.customerId")
    .select([
      "bookings.id",
      "vehicleId",
      "bookings.customerId",
      "memberId",
      "start",
      "durationMin",
      "bookings.notes",
      "recurrenceRule",
      "seriesId",
      "originalDate",
      "jobId",
      "registration",
      "customers.name as customerName",
    ])
    .where("bookings.deletedAt", "is", null)
    .where("start", "<", new Date(startWindow.endMs).toISOString())
    .$if(memberId !== null, (builder) =>
      builder.where("memberId", "=", memberId),
    )
    .$if(customerIds !== undefined, (builder) =>
      builder.where("bookings.customerId", "in", customerIds ?? []),
    );
  return query
    .where("recurrenceRule", "is", null)
    .where("start", ">=", new Date(startWindow.startMs).toISOString())
    .unionAll(query.where("recurrenceRule", "is not", null))
    .execute();
}

/** Includes deleted rows, because a tombstone cancels its occurrence. */
async function loadDetachedKeys(
  database: Database,
  { startMs, endMs }: TimeWindow,
  timeZone: string,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom("bookings")
    .select(["id", "seriesId", "originalDate"])
    .where("originalDate", ">=", convertToLocalTime(startMs, timeZone).date)
    .where("originalDate", "<=", convertToLocalTime(endMs, timeZone).date)
    .execute();
  return new Set(rows.map(getOccurrenceKey));
}

/** Lists, in order, the occurrences that overlap `window`. */
export async function listOccurrences(
  { database }: Pick<ShopServices, "database">,
  window: TimeWindow,
  filter: CalendarFilter,
): Promise<OccurrenceSummary[]> {
  const { timeZone } = filter;
  const startWindow = getStartWindow(window);
  const bookings = await listBookingSummaries(database, startWindow, filter);
  const detachedKeys = await loadDetachedKeys(database, startWindow, timeZone);
  return expandBookings(bookings, detachedKeys, timeZone, window);
}

export async function loadCalendarDays(
  services: Pick<ShopServices, "database">,
  period: CalendarPeriod,
  filter: CalendarFilter,
): Promise<CalendarDay[]> {
  const { timeZone } = filter;
  const window = getDateWindow(period.firstDate, period.dayCount, timeZone);
  const occurrences = await listOccurrences(services, window, filter);
  return groupOccurrencesByDay(occurrences, period, timeZone);
}

export async function hasAnyBooking({
  database,
}: ShopServices): Promise<boolean> {
  const booking = await database
    .selectFrom("bookings")
    .select("id")
    .where("deletedAt", "is", null)
    .limit(1)
    .executeTakeFirst();
  return booking !== undefined;
}
