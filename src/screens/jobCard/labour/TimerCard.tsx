import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ElapsedTime } from "../../../components/ElapsedTime";
import { TimerGradient } from "../../../components/TimerGradient";
import { useFormatters } from "../../../context/ShopProvider";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useRunningTimer, useTimerActions } from "../../../hooks/useTimer";
import { fonts, radii, spacing } from "../../../theme/tokens";
import { formatElapsedTime } from "../../../utils/formatText";

/** The signed-in member's own timer for this job. */
export const TimerCard = memo(function TimerCard({
  jobId,
  canStart,
  isCompact,
}: {
  jobId: string;
  canStart: boolean;
  /** Reduces an idle timer to its start button. */
  isCompact?: boolean;
}) {
  const { formatDayAndTime } = useFormatters();
  const timer = useRunningTimer();
  const { startTimer, stopTimer } = useTimerActions();
  const isNarrow = useIsNarrowLayout();
  const timeStyle = [styles.time, isNarrow && styles.narrowTime];

  if (timer?.jobId === jobId) {
    return (
      <TimerGradient style={styles.card}>
        <View style={styles.readout}>
          <AppText variant="captionStrong" color="white">
            {isNarrow ? "Since" : "Your timer · since"}{" "}
            {formatDayAndTime(timer.startedAt)}
          </AppText>
          <ElapsedTime
            timer={timer}
            color="white"
            maxFontSizeMultiplier={1.1}
            style={timeStyle}
          />
        </View>
        <Button
          variant="onTimer"
          icon="stop"
          label="Stop"
          accessibilityLabel="Stop timer"
          onPress={() => stopTimer(timer)}
          style={styles.button}
        />
      </TimerGradient>
    );
  }
  if (!canStart) return null;
  if (isCompact) {
    return (
      <Button
        variant="secondary"
        icon="play"
        label={
          timer ? `Move your timer from ${timer.registration}` : "Start timer"
        }
        onPress={() => startTimer(jobId)}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <AppText variant="captionStrong" color="muted">
          {timer ? `Stops your timer on ${timer.registration}` : "Your timer"}
        </AppText>
        <AppText
          aria-hidden
          color="muted"
          isTabular
          maxFontSizeMultiplier={1.1}
          style={timeStyle}
        >
          {formatElapsedTime(0)}
        </AppText>
      </View>
      <Button
        variant="timer"
        icon="play"
        label="Start"
        accessibilityLabel="Start timer"
        onPress={() => startTimer(jobId)}
        style={styles.button}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  readout: { flex: 1 },
  time: {
    fontFamily: fonts.condensed,
    fontSize: 42,
    lineHeight: 48,
    letterSpacing: 1,
  },
  // Fits a two-digit hour beside the button.
  narrowTime: { fontSize: 34, lineHeight: 40 },
  button: { minWidth: 108, minHeight: 58 },
});
