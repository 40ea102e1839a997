import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";

import { Button } from "../components/Button";
import { useBrandTheme } from "../context/BrandThemeProvider";
import { resolveTimeZoneName } from "../domain/timeZoneAliases";
import type { DateTimePickerProps } from "../types/adapters";

const DISPLAY_FORMATS = {
  date: { day: "numeric", month: "short", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
} as const;

/** iOS has an inline control; Android has only a dialog, which a button opens. */
export function DateTimePicker({
  accessibilityLabel,
  mode,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps) {
  const { colors, colorScheme } = useBrandTheme();
  const pickerProps = {
    mode,
    value,
    timeZoneName: resolveTimeZoneName(timeZone),
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === "android") {
    const text = value.toLocaleString(undefined, {
      ...DISPLAY_FORMATS[mode],
      timeZone: pickerProps.timeZoneName,
    });
    return (
      <Button
        variant="secondary"
        label={text}
        accessibilityLabel={`${accessibilityLabel}: ${text}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={colors.link}
      themeVariant={colorScheme}
      style={styles.inlinePicker}
    />
  );
}

const styles = StyleSheet.create({
  // A stretched compact picker draws at its trailing edge, away from its label.
  inlinePicker: { alignSelf: "flex-start" },
});
