import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

interface Props {
  columnOffset: SharedValue<number>;
  overflowWidth: number;
  children: ReactNode;
}

/** Shows the part of a page's columns that starts at `columnOffset`. */
export function ScrolledColumns({
  columnOffset,
  overflowWidth,
  children,
}: Props) {
  // The pages share one offset, although one may have fewer columns than the next.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.min(columnOffset.get(), overflowWidth) }],
  }));
  return (
    <View style={styles.viewport}>
      <Animated.View
        style={[styles.content, { marginRight: -overflowWidth }, offsetStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1, flexDirection: "row" },
});
