import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStylesHook } from "../context/BrandThemeProvider";
import { spacing } from "../theme/tokens";
import { Card } from "./Card";

/** Pulsing cards that stand in for content while it loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded>
          <View style={[styles.bar, styles.titleBar]} />
          <View style={styles.bar} />
          <View style={[styles.bar, styles.shortBar]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    bar: {
      width: "85%",
      height: 16,
      borderRadius: 6,
      backgroundColor: colors.inset,
    },
    titleBar: { width: "55%", height: 28 },
    shortBar: { width: "35%" },
  }),
);
