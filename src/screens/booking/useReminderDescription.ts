import { useServices } from "../../context/ServicesProvider";
import {
  useCurrentMember,
  useFormatters,
  useShop,
} from "../../context/ShopProvider";
import { getOccurrenceId } from "../../domain/occurrences";
import { canUseInbox, isSmsEnabled } from "../../domain/sms";
import { useReminderState } from "../../hooks/useSms";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import { formatCount } from "../../utils/formatText";

interface ReminderDescription {
  title: string;
  subtitle?: string;
  isFailed?: boolean;
}

/** Null while loading, and for a booking that was not reminded in a shop without texts. */
export function useReminderDescription({
  occurrence,
  customer,
}: BookingDetails): ReminderDescription | null {
  const shop = useShop();
  const member = useCurrentMember();
  const { clock } = useServices();
  const { formatDay, formatTime } = useFormatters();
  const state = useReminderState(
    getOccurrenceId(occurrence),
    customer?.phone ?? null,
  );
  if (!state) return null;

  const { reminder, isOptedOut } = state;
  const sentAt = reminder?.reminderSentAt;
  if (sentAt)
    return {
      title: "Reminded",
      subtitle: `${formatDay(sentAt)}, ${formatTime(sentAt)}`,
    };
  if (reminder?.status === "failed")
    return {
      title: "Reminder failed",
      subtitle: "Check the number, or call them",
      isFailed: true,
    };
  if (reminder) return { title: "Sending reminder" };
  if (!isSmsEnabled(shop)) return null;

  const title = "Not reminded";
  if (!customer?.phone) return { title, subtitle: "No number to text" };
  if (isOptedOut) return { title, subtitle: "Opted out of texts" };
  // A mechanic's device has no messages, so it cannot rule out an opt-out.
  if (!canUseInbox(member) || Date.parse(occurrence.start) < clock.getTimeMs())
    return { title };
  return {
    title: "Not reminded yet",
    subtitle: `Sends ${formatCount(shop.reminderHours, "hour")} before`,
  };
}
