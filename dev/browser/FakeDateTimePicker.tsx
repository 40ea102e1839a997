import { useColorScheme } from "react-native";

import { MINUTE_MS } from "../../src/domain/localDate";
import { convertToLocalTime, convertToTimeMs } from "../../src/domain/timeZone";
import { fonts } from "../../src/theme/tokens";
import type { DateTimePickerProps } from "../../src/types/adapters";
import { useSystemColors } from "../useSystemColors";

// The range of timestamps that the server accepts.
const DATE_LIMITS = { min: "1970-01-02", max: "2999-12-30" };

/** The browser's own date or time input. */
export function FakeDateTimePicker({
  accessibilityLabel,
  mode,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps) {
  const colors = useSystemColors();
  const colorScheme = useColorScheme();
  const localTime = convertToLocalTime(value.getTime(), timeZone);
  const fields = {
    date: localTime.date,
    time: new Date(localTime.minuteOfDay * MINUTE_MS)
      .toISOString()
      .slice(11, 16),
  };

  function handleChange(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const change =
      mode === "date"
        ? { date: input.value }
        : { minuteOfDay: input.valueAsNumber / MINUTE_MS };
    onChange(new Date(convertToTimeMs({ ...localTime, ...change }, timeZone)));
  }

  return (
    <input
      required
      type={mode}
      {...(mode === "date" && DATE_LIMITS)}
      aria-label={accessibilityLabel}
      value={fields[mode]}
      onChange={(event) => handleChange(event.target)}
      style={{
        boxSizing: "border-box",
        minWidth: 0,
        minHeight: 52,
        padding: "0 12px",
        border: `1px solid ${colors.border}`,
        borderRadius: 12,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme,
        fontFamily: fonts.regular,
        fontSize: 16,
      }}
    />
  );
}
