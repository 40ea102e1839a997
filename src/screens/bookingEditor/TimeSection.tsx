import { useFormikContext } from "formik";

import { FieldLayout, FieldRow } from "../../components/form/FieldLayout";
import { TextField } from "../../components/form/TextField";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useAdapters } from "../../context/AdaptersContext";
import { useShop } from "../../context/ShopProvider";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { formatTimeRange } from "../../utils/formatBooking";
import { type BookingValues, parseBookingWindow } from "./bookingForm";

export function TimeSection() {
  const { DateTimePicker } = useAdapters();
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();
  const { values, setFieldValue } = useFormikContext<BookingValues>();
  const window = parseBookingWindow(values);
  const pickerProps = {
    timeZone,
    value: new Date(values.start),
    onChange: (start: Date) => setFieldValue("start", start.toISOString()),
  };
  return (
    <SectionCard
      icon="time"
      title="When"
      summary={
        window ? formatTimeRange(window, timeZone, formatters) : undefined
      }
    >
      <SectionContent>
        <FieldRow>
          <FieldLayout label="Date">
            <DateTimePicker
              accessibilityLabel="Date"
              mode="date"
              {...pickerProps}
            />
          </FieldLayout>
          <FieldLayout label="Start time">
            <DateTimePicker
              accessibilityLabel="Start time"
              mode="time"
              {...pickerProps}
            />
          </FieldLayout>
        </FieldRow>
        <FieldRow>
          <TextField
            name="hours"
            label="Duration (hours)"
            inputMode="numeric"
            selectTextOnFocus
          />
          <TextField
            name="minutes"
            label="Minutes"
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldRow>
      </SectionContent>
    </SectionCard>
  );
}
