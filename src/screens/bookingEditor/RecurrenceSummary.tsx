import { useFormikContext } from "formik";

import { Banner } from "../../components/Banner";
import { useShop } from "../../context/ShopProvider";
import { differsOnlyInEnd, type Recurrence } from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";
import { useSplitConflict } from "../../hooks/useBookings";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import { pickChangedFields } from "../../utils/changedFields";
import { SPLIT_CONFLICT_MESSAGES } from "../../utils/errorMessages";
import { describeRecurrence } from "../../utils/formatBooking";
import {
  type BookingValues,
  canChooseEditScope,
  hasOccurrenceEdits,
} from "./bookingForm";
import { buildRecurrence, createRecurrenceSchema } from "./recurrenceForm";

interface Props {
  /** Null for a new booking. */
  original: BookingDetails | null;
}

interface SaveEffect {
  /** The start from which the series repeats once it is saved. */
  seriesStart: string;
  message?: string;
  /** Whether saving starts a new series without asking for a scope. */
  isSplit?: boolean;
}

/** Has the same cases as `updateBooking`. */
function describeSaveEffect(
  values: BookingValues,
  recurrence: Recurrence,
  original: BookingDetails | null,
): SaveEffect {
  if (!original?.seriesPosition) return { seriesStart: values.start };
  const { series, remainingRecurrence, originalDate, timeZone } =
    original.seriesPosition;
  if (!pickChangedFields(remainingRecurrence, recurrence)) {
    return {
      seriesStart: series.start,
      message: canChooseEditScope(values, recurrence, original)
        ? "When you save, choose this one or all following."
        : undefined,
    };
  }
  if (
    differsOnlyInEnd(remainingRecurrence, recurrence, originalDate) &&
    !hasOccurrenceEdits(values, original, timeZone)
  ) {
    return {
      seriesStart: series.start,
      message: "Saving changes only when the repeat ends.",
    };
  }
  return {
    seriesStart: values.start,
    message: "Saving changes this and all following bookings.",
    isSplit: true,
  };
}

/** States the recurrence in words, and which occurrences saving will change. */
export function RecurrenceSummary({ original }: Props) {
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();
  const { values } = useFormikContext<BookingValues>();
  const position = original?.seriesPosition ?? null;
  const originalRecurrence = position?.remainingRecurrence ?? null;
  const schema = createRecurrenceSchema(timeZone, originalRecurrence);
  const isValid = schema.isValidSync(values);
  const recurrence = isValid ? buildRecurrence(schema.cast(values)) : null;
  const conflict = useSplitConflict(position, values.start, recurrence);
  if (!isValid) return null;

  if (!recurrence) {
    return (
      originalRecurrence && (
        <Banner
          tone="warning"
          icon="repeat"
          title="This will be the last visit"
          message="Later bookings that have no job are deleted."
        />
      )
    );
  }
  const { seriesStart, message, isSplit } = describeSaveEffect(
    values,
    recurrence,
    original,
  );
  if (isSplit && conflict) {
    return (
      <Banner
        tone="warning"
        icon="repeat"
        title="The following bookings can’t change"
        message={SPLIT_CONFLICT_MESSAGES[conflict]}
      />
    );
  }
  const firstDate = getLocalDate(seriesStart, timeZone);
  return (
    <Banner
      tone="brand"
      icon="repeat"
      title={describeRecurrence(recurrence, firstDate, formatters)}
      message={message}
    />
  );
}
