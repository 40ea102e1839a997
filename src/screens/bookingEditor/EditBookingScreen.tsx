import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useBookingActions } from "../../hooks/useBookings";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import type {
  BookingInput,
  EditScope,
} from "../../services/bookings/bookingService";
import type { ScreenProps } from "../../types/navigation";
import { BookingLoader } from "../booking/BookingLoader";
import { BookingEditor } from "./BookingEditor";

export function EditBookingScreen({ route }: ScreenProps<"EditBooking">) {
  return (
    <BookingLoader reference={route.params}>
      {(details) => <ExistingBookingEditor details={details} />}
    </BookingLoader>
  );
}

function ExistingBookingEditor({ details }: { details: BookingDetails }) {
  const navigation = useNavigation();
  const { updateBooking } = useBookingActions();
  // Comparing with the booking as it was opened preserves a colleague's concurrent edits.
  const [original] = useState(details);

  async function saveBooking(
    input: BookingInput,
    scope: EditScope,
  ): Promise<void> {
    const reference = await updateBooking(original, input, scope);
    navigation.navigate("Booking", reference, { pop: true });
  }

  return (
    <BookingEditor
      slot={original.occurrence}
      details={original}
      onSave={saveBooking}
    />
  );
}
