import { type MenuItem, MenuSheet } from "../../components/sheet/MenuSheet";
import { useFeedback } from "../../context/FeedbackProvider";
import { useBookingActions } from "../../hooks/useBookings";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import type { UndoAction } from "../../services/bookings/bookingService";

interface Props {
  details: BookingDetails;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteBookingSheet({
  details: { occurrence, seriesPosition, job },
  onDeleted,
  onClose,
}: Props) {
  const { deleteOccurrence, deleteFollowingOccurrences } = useBookingActions();
  const { showToast, showError } = useFeedback();

  function reportDeletion(
    deletion: Promise<UndoAction>,
    message: string,
  ): void {
    onClose();
    deletion.then((undoDeletion) => {
      onDeleted();
      showToast({
        message,
        action: {
          label: "Undo",
          onPress: () => undoDeletion().catch(showError),
        },
      });
    }, showError);
  }

  const items: MenuItem[] = [
    {
      icon: "trash-outline",
      label: seriesPosition ? "This one" : "Delete this booking",
      description: job
        ? "Its job is kept."
        : "Other bookings stay as they are.",
      isDestructive: true,
      onPress: () =>
        reportDeletion(deleteOccurrence(occurrence), "Booking deleted"),
    },
  ];
  if (seriesPosition) {
    items.push({
      icon: "repeat",
      label: "All following",
      description: "This one and every later one that has no job.",
      isDestructive: true,
      onPress: () =>
        reportDeletion(
          deleteFollowingOccurrences(occurrence, seriesPosition),
          "Bookings deleted",
        ),
    });
  }
  return <MenuSheet title="Delete booking" items={items} onClose={onClose} />;
}
