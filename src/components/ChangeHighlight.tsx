import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  FadeIn,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useRecentChange } from "../hooks/useRecentChange";

const TINT_ANIMATION = { duration: 400 };

interface Props {
  /** The id of any synced record. */
  recordId: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fades in a record that a colleague adds, and briefly tints the background of one
 * that they add or edit. `useRecentChangeLabel` names the colleague.
 */
export function ChangeHighlight({ recordId, style, children }: Props) {
  const styles = useStyles();
  const isChanged = useRecentChange(recordId) !== undefined;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChanged ? 1 : 0, TINT_ANIMATION),
  }));
  return (
    <Animated.View entering={isChanged ? FadeIn : undefined} style={style}>
      <Animated.View style={[styles.tint, opacityStyle]} />
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tint: {
      position: "absolute",
      inset: 0,
      backgroundColor: colors.tint,
      pointerEvents: "none",
    },
  }),
);
