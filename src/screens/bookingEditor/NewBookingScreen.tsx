import { useFeedback } from "../../context/FeedbackProvider";
import { useFormatters } from "../../context/ShopProvider";
import { useBookingActions } from "../../hooks/useBookings";
import type { BookingInput } from "../../services/bookings/bookingService";
import type { ScreenProps } from "../../types/navigation";
import { BookingEditor } from "./BookingEditor";

export function NewBookingScreen({
  navigation,
  route,
}: ScreenProps<"NewBooking">) {
  const { createBooking } = useBookingActions();
  const { showToast } = useFeedback();
  const { formatDayAndTime } = useFormatters();

  async function saveBooking(input: BookingInput): Promise<void> {
    await createBooking(input);
    navigation.goBack();
    showToast({ message: `Booked for ${formatDayAndTime(input.start)}` });
  }

  return (
    <BookingEditor slot={route.params} details={null} onSave={saveBooking} />
  );
}
