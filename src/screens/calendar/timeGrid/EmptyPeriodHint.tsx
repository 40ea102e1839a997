import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { radii, spacing } from "../../../theme/tokens";
import { useEmptyPeriodTitle } from "../useEmptyPeriodTitle";
import { GUTTER_WIDTH } from "./gridGeometry";

interface Props {
  memberId: string | null;
  canBook: boolean;
}

/** Overlays a time grid without bookings. Touches pass through to the grid. */
export function EmptyPeriodHint({ memberId, canBook }: Props) {
  const styles = useStyles();
  const title = useEmptyPeriodTitle(memberId);
  return (
    <View style={styles.overlay}>
      <View style={styles.hint}>
        <Icon name="calendar-outline" size={24} color="link" />
        <View style={styles.labels}>
          <AppText variant="detailStrong" color="link">
            {title}
          </AppText>
          <AppText variant="caption" color="link">
            {canBook ? "Tap a time to book it." : "Swipe to see other days."}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    overlay: {
      position: "absolute",
      top: 0,
      bottom: 0,
      left: GUTTER_WIDTH,
      right: 0,
      alignItems: "center",
      justifyContent: "center",
      padding: spacing.lg,
      pointerEvents: "none",
    },
    hint: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.button,
      backgroundColor: colors.tint,
    },
    labels: { flexShrink: 1 },
  }),
);
