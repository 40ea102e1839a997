import { type MenuItem, MenuSheet } from "../../components/sheet/MenuSheet";
import { getLocalDate } from "../../domain/timeZone";
import { useSplitConflict } from "../../hooks/useBookings";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { SeriesPosition } from "../../services/bookings/bookingDetailsService";
import type { EditScope } from "../../services/bookings/bookingService";
import { SPLIT_CONFLICT_MESSAGES } from "../../utils/errorMessages";
import { describeRecurrence } from "../../utils/formatBooking";

interface Props {
  position: SeriesPosition;
  /** The edited occurrence's new start. */
  start: string;
  onSelect(scope: EditScope): void;
  onClose(): void;
}

export function EditScopeSheet({ position, start, onSelect, onClose }: Props) {
  const { remainingRecurrence, timeZone } = position;
  const formatters = useCalendarFormatters();
  const conflict = useSplitConflict(position, start, remainingRecurrence);
  const recurrenceText = describeRecurrence(
    remainingRecurrence,
    getLocalDate(start, timeZone),
    formatters,
  );
  const items: MenuItem[] = [
    {
      icon: "calendar-outline",
      label: "This one",
      description: "Other bookings stay as they are.",
      onPress: () => onSelect("occurrence"),
    },
    conflict
      ? {
          icon: "lock-closed",
          label: "All following can’t change",
          description: SPLIT_CONFLICT_MESSAGES[conflict],
        }
      : {
          icon: "repeat",
          label: "All following",
          description: `${recurrenceText}. Replaces this one and every later one that has no job.`,
          onPress: () => onSelect("following"),
        },
  ];
  return <MenuSheet title="Save changes to" items={items} onClose={onClose} />;
}
