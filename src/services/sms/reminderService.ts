import dayjs from "dayjs";

import type { OccurrenceSummary } from "../../domain/occurrences";
import type { BookingReminder } from "../../types/api";
import { listOccurrences } from "../bookings/calendarService";
import type { ShopServices } from "../shopServices";
import { isOptedOut } from "./smsThreadService";

export interface ReminderState {
  /** Null until the server queues the reminder. */
  reminder: BookingReminder | null;
  isOptedOut: boolean;
}

export async function loadReminderState(
  services: ShopServices,
  occurrenceId: string,
  customerPhone: string | null,
): Promise<ReminderState> {
  const reminder = await services.database
    .selectFrom("bookingReminders")
    .selectAll()
    .where("occurrenceId", "=", occurrenceId)
    .executeTakeFirst();
  return {
    reminder: reminder ?? null,
    isOptedOut:
      customerPhone !== null && (await isOptedOut(services, customerPhone)),
  };
}

/** Finds the customers' first booking that starts in the next year. */
export async function findNextBooking(
  services: ShopServices,
  customerIds: string[],
  timeZone: string,
): Promise<OccurrenceSummary | null> {
  const startMs = services.clock.getTimeMs();
  const occurrences = await listOccurrences(
    services,
    { startMs, endMs: dayjs(startMs).add(1, "year").valueOf() },
    { timeZone, memberId: null, customerIds },
  );
  return occurrences.find(({ start }) => Date.parse(start) >= startMs) ?? null;
}
