import { type MenuItem, MenuSheet } from "../../components/sheet/MenuSheet";
import type { LocalDate } from "../../domain/localDate";
import type { Recurrence } from "../../domain/recurrence";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { EditScope } from "../../services/bookings/bookingService";
import { describeRecurrence } from "../../utils/formatBooking";

interface Props {
  recurrence: Recurrence;
  /** The edited occurrence's new date. */
  startDate: LocalDate;
  onSelect(scope: EditScope): void;
  onClose(): void;
}

export function EditScopeSheet({
  recurrence,
  startDate,
  onSelect,
  onClose,
}: Props) {
  const formatters = useCalendarFormatters();
  const recurrenceText = describeRecurrence(recurrence, startDate, formatters);
  const items: MenuItem[] = [
    {
      icon: "calendar-outline",
      label: "This one",
      description: "Other bookings stay as they are.",
      onPress: () => onSelect("occurrence"),
    },
    {
      icon: "repeat",
      label: "All following",
      description: `${recurrenceText}. Replaces this one and every later one that has no job.`,
      onPress: () => onSelect("following"),
    },
  ];
  return <MenuSheet title="Save changes to" items={items} onClose={onClose} />;
}
