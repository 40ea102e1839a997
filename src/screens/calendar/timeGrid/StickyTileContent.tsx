import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { spacing } from "../../../theme/tokens";
import { calculateLabelOffset, type Frame, HOUR_HEIGHT } from "./gridGeometry";

interface Props {
  frame: Frame;
  scrollOffset: SharedValue<number>;
  backgroundColor: string;
  children: ReactNode;
}

/** Keeps a block's label in view while the block's top is scrolled out of it. */
export function StickyTileContent(props: Props) {
  // A short block has no room to move its label, so it needs no animated style.
  if (props.frame.height <= HOUR_HEIGHT) return props.children;
  return <AnimatedTileContent {...props} />;
}

function AnimatedTileContent({
  frame,
  scrollOffset,
  backgroundColor,
  children,
}: Props) {
  const { top, height } = frame;
  // A derived value notifies only on change, so most blocks skip most scroll frames.
  const labelOffset = useDerivedValue(() =>
    calculateLabelOffset({ top, height }, scrollOffset.get()),
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: labelOffset.get() }],
  }));
  return (
    <View style={[styles.container, { backgroundColor }]}>
      <Animated.View style={[styles.content, offsetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: spacing.sm, overflow: "hidden" },
  content: { flex: 1 },
});
