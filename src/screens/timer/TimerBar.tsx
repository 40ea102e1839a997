import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ElapsedTime } from "../../components/ElapsedTime";
import { Icon } from "../../components/Icon";
import { TimerGradient } from "../../components/TimerGradient";
import { Touchable } from "../../components/Touchable";
import { useRunningTimer, useTimerActions } from "../../hooks/useTimer";
import { useToastClearance } from "../../hooks/useToastClearance";
import { sizes, spacing } from "../../theme/tokens";

const VERTICAL_PADDING = 6;
const BAR_HEIGHT = sizes.touchTarget + 2 * VERTICAL_PADDING;

/** The member's running timer, above the tab bar. */
export function TimerBar() {
  const navigation = useNavigation();
  const timer = useRunningTimer();
  const { stopTimer } = useTimerActions();
  useToastClearance(timer ? BAR_HEIGHT : 0);
  if (!timer) return null;
  return (
    <TimerGradient style={styles.bar}>
      <Touchable
        accessibilityLabel={`Timer running on ${timer.registration}`}
        accessibilityHint="Opens the job"
        onPress={() => navigation.navigate("JobCard", { jobId: timer.jobId })}
        style={styles.job}
      >
        <Icon name="stopwatch" color="white" />
        <AppText
          variant="bodyStrong"
          color="white"
          numberOfLines={1}
          style={styles.registration}
        >
          {timer.registration}
        </AppText>
        <ElapsedTime timer={timer} variant="bodyStrong" color="white" />
      </Touchable>
      <Button
        variant="onTimer"
        label="Stop"
        accessibilityLabel="Stop timer"
        onPress={() => stopTimer(timer)}
        style={styles.stopButton}
      />
    </TimerGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_PADDING,
  },
  job: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  registration: { flexShrink: 1 },
  stopButton: { minHeight: sizes.touchTarget, paddingHorizontal: 20 },
});
