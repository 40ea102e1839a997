import { useField, useFormikContext } from "formik";

import { FieldLayout } from "../../components/form/FieldLayout";
import { SelectField } from "../../components/form/SelectField";
import { TextField } from "../../components/form/TextField";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useAdapters } from "../../context/AdaptersContext";
import { useShop } from "../../context/ShopProvider";
import { type LocalDate, MINUTES_PER_DAY } from "../../domain/localDate";
import { convertToTimeMs, getLocalDate } from "../../domain/timeZone";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import type { BookingValues } from "./bookingForm";
import { RecurrenceSummary } from "./RecurrenceSummary";

const REPEAT_OPTIONS: { value: BookingValues["repeatKind"]; label: string }[] =
  [
    { value: "none", label: "Doesn’t repeat" },
    { value: "weekly", label: "Every week" },
    { value: "everyNWeeks", label: "Every few weeks" },
    { value: "monthly", label: "Every month" },
  ];
const END_OPTIONS: { value: BookingValues["endKind"]; label: string }[] = [
  { value: "never", label: "Never" },
  { value: "date", label: "On a date" },
  { value: "count", label: "After a number of visits" },
];

interface Props {
  /** Null for a new booking. */
  original: BookingDetails | null;
}

export function RecurrenceSection({ original }: Props) {
  const { repeatKind, endKind } = useFormikContext<BookingValues>().values;
  return (
    <SectionCard icon="repeat" title="Repeat">
      <SectionContent>
        <SelectField
          name="repeatKind"
          label="Repeats"
          options={REPEAT_OPTIONS}
        />
        {repeatKind === "everyNWeeks" && (
          <TextField
            name="interval"
            label="Weeks between visits"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
        {repeatKind !== "none" && (
          <>
            <SelectField name="endKind" label="Ends" options={END_OPTIONS} />
            {endKind === "date" && <EndDateField />}
            {endKind === "count" && (
              <TextField
                name="occurrenceCount"
                label="Number of visits"
                hint="Including this one"
                inputMode="numeric"
                selectTextOnFocus
              />
            )}
          </>
        )}
        <RecurrenceSummary original={original} />
      </SectionContent>
    </SectionCard>
  );
}

function EndDateField() {
  const { DateTimePicker } = useAdapters();
  const { timeZone } = useShop();
  const [{ value }, { error }, { setValue }] = useField<LocalDate>("endDate");
  const noon = { date: value, minuteOfDay: MINUTES_PER_DAY / 2 };
  return (
    <FieldLayout label="End date" error={error}>
      <DateTimePicker
        accessibilityLabel="End date"
        mode="date"
        timeZone={timeZone}
        value={new Date(convertToTimeMs(noon, timeZone))}
        onChange={(date) =>
          setValue(getLocalDate(date.toISOString(), timeZone))
        }
      />
    </FieldLayout>
  );
}
