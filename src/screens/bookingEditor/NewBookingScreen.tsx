import { useFeedback } from "../../context/FeedbackProvider";
import { useShop } from "../../context/ShopProvider";
import { convertToLocalTime } from "../../domain/timeZone";
import { useBookingActions } from "../../hooks/useBookings";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { BookingInput } from "../../services/bookings/bookingService";
import type { ScreenProps } from "../../types/navigation";
import { formatLocalTime } from "../../utils/formatBooking";
import { BookingEditor } from "./BookingEditor";

export function NewBookingScreen({
  navigation,
  route,
}: ScreenProps<"NewBooking">) {
  const { createBooking } = useBookingActions();
  const { showToast } = useFeedback();
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();

  async function saveBooking(input: BookingInput): Promise<void> {
    await createBooking(input);
    const localStart = convertToLocalTime(Date.parse(input.start), timeZone);
    navigation.popTo("Tabs", {
      screen: "Calendar",
      params: { date: localStart.date },
    });
    showToast({
      message: `Booked for ${formatLocalTime(localStart, formatters)}`,
    });
  }

  return (
    <BookingEditor slot={route.params} details={null} onSave={saveBooking} />
  );
}
