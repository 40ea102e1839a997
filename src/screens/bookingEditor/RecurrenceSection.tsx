import { useField, useFormikContext } from "formik";

import { Banner } from "../../components/Banner";
import { FieldLayout } from "../../components/form/FieldLayout";
import { SelectField } from "../../components/form/SelectField";
import { TextField } from "../../components/form/TextField";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useAdapters } from "../../context/AdaptersContext";
import { useShop } from "../../context/ShopProvider";
import { type LocalDate, MINUTES_PER_DAY } from "../../domain/localDate";
import { convertToTimeMs, getLocalDate } from "../../domain/timeZone";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { SeriesPosition } from "../../services/bookings/bookingDetailsService";
import { pickChangedFields } from "../../utils/changedFields";
import { describeRecurrence } from "../../utils/formatBooking";
import type { BookingValues } from "./bookingForm";
import { buildRecurrence, createRecurrenceSchema } from "./recurrenceForm";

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
  /** Null unless the edited booking is already in a series. */
  seriesPosition: SeriesPosition | null;
}

export function RecurrenceSection({ seriesPosition }: Props) {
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
        <RecurrenceSummary seriesPosition={seriesPosition} />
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

/** States the recurrence in words, and which occurrences saving will change. */
function RecurrenceSummary({ seriesPosition }: Props) {
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();
  const { values } = useFormikContext<BookingValues>();
  const schema = createRecurrenceSchema(
    timeZone,
    seriesPosition?.remainingRecurrence ?? null,
  );
  const { start } = values;
  if (!schema.isValidSync(values)) return null;

  const recurrence = buildRecurrence(schema.cast(values));
  if (!recurrence) {
    return (
      seriesPosition && (
        <Banner
          tone="warning"
          icon="repeat"
          title="This will be the last visit"
          message="Later bookings that have no job are deleted."
        />
      )
    );
  }
  const isUnchanged =
    seriesPosition &&
    !pickChangedFields(seriesPosition.remainingRecurrence, recurrence);
  const firstDate = getLocalDate(
    isUnchanged ? seriesPosition.series.start : start,
    timeZone,
  );
  const scope = isUnchanged
    ? "Saving changes this booking only."
    : "Saving changes this and all following bookings.";
  return (
    <Banner
      tone="brand"
      icon="repeat"
      title={describeRecurrence(recurrence, firstDate, formatters)}
      message={seriesPosition ? scope : undefined}
    />
  );
}
