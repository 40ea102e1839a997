import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";
import { useColorScheme } from "react-native";

import { fonts } from "../../src/theme/tokens";
import type { DateTimePickerProps } from "../../src/types/adapters";
import { useSystemColors } from "../useSystemColors";

dayjs.extend(utc);
dayjs.extend(timezone);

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
  const zonedValue = dayjs(value).tz(timeZone);
  const fields = {
    date: zonedValue.format("YYYY-MM-DD"),
    time: zonedValue.format("HH:mm"),
  };

  function handleChange(input: HTMLInputElement) {
    if (!input.validity.valid) return;
    const date = mode === "date" ? input.value : fields.date;
    const time = mode === "time" ? input.value : fields.time;
    onChange(dayjs.tz(`${date}T${time}`, timeZone).toDate());
  }

  return (
    <input
      required
      type={mode}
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
