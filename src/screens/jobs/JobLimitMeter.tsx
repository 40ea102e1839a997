import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { TextButton } from "../../components/TextButton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useActiveJobCount } from "../../hooks/useJobs";
import { radii, sizes, spacing } from "../../theme/tokens";

/** A downgrade can leave `activeJobCount` above the limit. */
function formatJobUsage(activeJobCount: number): string {
  return activeJobCount > FREE_JOB_LIMIT
    ? `${activeJobCount} jobs, limit ${FREE_JOB_LIMIT}`
    : `${activeJobCount} of ${FREE_JOB_LIMIT} open`;
}

export function JobLimitMeter() {
  const styles = useStyles();
  const activeJobCount = useActiveJobCount();
  const { openPaywall } = usePaywall();
  if (useIsReadOnly()) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="detailStrong">{formatJobUsage(activeJobCount)}</AppText>
      <View style={styles.segments}>
        {Array.from({ length: FREE_JOB_LIMIT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < activeJobCount && styles.usedSegment,
            ]}
          />
        ))}
      </View>
      <TextButton label="Go Pro" onPress={() => openPaywall("upgrade")} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      minHeight: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      marginBottom: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    segments: { flex: 1, flexDirection: "row", gap: spacing.xs },
    segment: {
      flex: 1,
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    usedSegment: { backgroundColor: colors.link },
  }),
);
