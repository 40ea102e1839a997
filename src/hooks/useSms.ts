import type { UseQueryResult } from "@tanstack/react-query";

import { useShop } from "../context/ShopProvider";
import type { OccurrenceSummary } from "../domain/occurrences";
import {
  countUnreadMessages,
  listSmsThreads,
  type SmsThreadSummary,
} from "../services/sms/inboxService";
import {
  findNextBooking,
  loadReminderState,
  type ReminderState,
} from "../services/sms/reminderService";
import {
  loadSmsThread,
  markThreadRead,
  retryMessage,
  sendReply,
  type SmsThread,
} from "../services/sms/smsThreadService";
import type { Customer } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function useSmsThreads(
  searchText: string,
  limit: number,
): UseQueryResult<SmsThreadSummary[]> {
  return useLocalQuery({
    queryKey: ["smsThreads", searchText, limit],
    tableNames: ["smsMessages", "customers"],
    queryFn: (services) => listSmsThreads(services, searchText, limit),
    keepsPreviousData: true,
  });
}

export function useUnreadMessageCount(): number {
  const { data = 0 } = useLocalQuery({
    queryKey: ["unreadMessageCount"],
    tableNames: ["smsMessages"],
    queryFn: countUnreadMessages,
  });
  return data;
}

export function useSmsThread(customerPhone: string): UseQueryResult<SmsThread> {
  return useLocalQuery({
    queryKey: ["smsThread", customerPhone],
    tableNames: ["smsMessages", "customers"],
    queryFn: (services) => loadSmsThread(services, customerPhone),
  });
}

export function useNextBooking(
  customers: readonly Customer[],
): OccurrenceSummary | null | undefined {
  const { timeZone } = useShop();
  const customerIds = customers.map(({ id }) => id);
  return useLocalQuery({
    queryKey: ["nextBooking", customerIds, timeZone],
    tableNames: ["bookings", "vehicles"],
    queryFn: (services) => findNextBooking(services, customerIds, timeZone),
  }).data;
}

export function useReminderState(
  occurrenceId: string,
  customerPhone: string | null,
): ReminderState | undefined {
  return useLocalQuery({
    queryKey: ["reminderState", occurrenceId, customerPhone],
    tableNames: ["bookingReminders", "smsMessages"],
    queryFn: (services) =>
      loadReminderState(services, occurrenceId, customerPhone),
  }).data;
}

interface SmsActions {
  markThreadRead: Bound<typeof markThreadRead>;
  retryMessage: Bound<typeof retryMessage>;
  sendReply: Bound<typeof sendReply>;
}

export function useSmsActions(): SmsActions {
  return {
    markThreadRead: useServiceFunction(markThreadRead),
    retryMessage: useServiceFunction(retryMessage),
    sendReply: useServiceFunction(sendReply),
  };
}
