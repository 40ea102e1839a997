import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useDelayedFlag } from "../../../hooks/useDelayedFlag";
import { spacing } from "../../../theme/tokens";
import { BLOCK_GAP, GUTTER_WIDTH, HOUR_HEIGHT } from "./gridGeometry";

// Most periods load sooner than this, and would show the blocks only as a flicker.
const DELAY_MS = 150;
const STAGGERED_COLUMN_COUNT = 3;

interface Props {
  isLoading: boolean;
  columnCount: number;
  columnWidth: number;
}

/** Overlays placeholder blocks on a loading time grid. Touches pass through to the grid. */
export function GridSkeleton({ isLoading, columnCount, columnWidth }: Props) {
  const styles = useStyles();
  const isVisible = useDelayedFlag(isLoading, DELAY_MS);
  if (!isVisible) return null;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={styles.overlay}
    >
      {Array.from({ length: columnCount }, (_, index) => (
        <View
          key={index}
          style={{
            width: columnWidth,
            paddingTop: (index % STAGGERED_COLUMN_COUNT) * HOUR_HEIGHT,
          }}
        >
          <View style={[styles.block, styles.longBlock]} />
          <View style={styles.block} />
          <View style={[styles.block, styles.longBlock]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    overlay: {
      position: "absolute",
      inset: 0,
      paddingLeft: GUTTER_WIDTH,
      flexDirection: "row",
      overflow: "hidden",
      pointerEvents: "none",
    },
    block: {
      height: HOUR_HEIGHT,
      marginTop: HOUR_HEIGHT / 2,
      marginHorizontal: BLOCK_GAP,
      borderRadius: spacing.sm,
      backgroundColor: colors.inset,
    },
    longBlock: { height: 1.5 * HOUR_HEIGHT },
  }),
);
