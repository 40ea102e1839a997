import { useFormikContext } from "formik";
import { StyleSheet, View } from "react-native";

import { FilterPill } from "../../../components/FilterPill";
import { useAdapters } from "../../../context/AdaptersContext";
import { spacing } from "../../../theme/tokens";
import { formatDuration } from "../../../utils/formatText";
import { getDurationValues, type LabourEntryValues } from "./labourEntryForm";

const DURATIONS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 180];

/** Fills the hours and minutes fields in one tap. */
export function QuickDurations() {
  const { haptics } = useAdapters();
  const { values, setValues } = useFormikContext<LabourEntryValues>();

  function isSelected(totalMinutes: number): boolean {
    const { hours, minutes } = getDurationValues(totalMinutes);
    return values.hours === hours && values.minutes === minutes;
  }

  function selectDuration(totalMinutes: number): void {
    haptics.playFeedback("selection");
    void setValues({ ...values, ...getDurationValues(totalMinutes) });
  }

  return (
    <View role="radiogroup" aria-label="Quick durations" style={styles.row}>
      {DURATIONS_IN_MINUTES.map((totalMinutes) => (
        <FilterPill
          key={totalMinutes}
          role="radio"
          label={formatDuration(totalMinutes)}
          isSelected={isSelected(totalMinutes)}
          onPress={() => selectDuration(totalMinutes)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
