import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn, type SharedValue } from "react-native-reanimated";

import { Touchable } from "../../../components/Touchable";
import type { DaySegment } from "../../../domain/calendarLayout";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import { spacing } from "../../../theme/tokens";
import { useBookingColors } from "../useBookingColors";
import { useSegmentDescription } from "../useSegmentDescription";
import { BookingTile } from "./BookingTile";
import type { Frame } from "./gridGeometry";
import { StickyTileContent } from "./StickyTileContent";
import type { BookingDrag } from "./useBookingDrag";

interface Props {
  segment: DaySegment;
  frame: Frame;
  scrollOffset: SharedValue<number>;
  /** The column's heading names the mechanic, so the block shows its time instead. */
  isInMemberColumn: boolean;
  drag: BookingDrag;
  onPress(): void;
}

export function BookingBlock({
  segment,
  frame,
  scrollOffset,
  isInMemberColumn,
  drag,
  onPress,
}: Props) {
  const colors = useBookingColors(segment.occurrence.memberId);
  const { title, subtitle, startTime, memberName, icon, accessibilityLabel } =
    useSegmentDescription(segment);
  const changeLabel = useRecentChangeLabel(segment.occurrence.id);
  const { endDrag } = drag;
  const isDragged = drag.isSegmentDragged(segment);

  // A colleague's change can unmount the block, and then its gesture never ends.
  useEffect(() => (isDragged ? endDrag : undefined), [isDragged, endDrag]);

  return (
    <GestureDetector gesture={drag.createGesture(segment, frame)}>
      <Animated.View
        entering={changeLabel ? FadeIn : undefined}
        collapsable={false}
        style={[styles.block, frame, isDragged && styles.dragged]}
      >
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={isDragged ? undefined : onPress}
          style={styles.touchTarget}
        >
          <StickyTileContent
            frame={frame}
            scrollOffset={scrollOffset}
            backgroundColor={colors.background}
          >
            <BookingTile
              title={title}
              subtitle={subtitle}
              caption={
                changeLabel ?? (isInMemberColumn ? startTime : memberName)
              }
              icon={icon}
              width={frame.width}
              height={frame.height}
              colors={colors}
            />
          </StickyTileContent>
        </Touchable>
        {(changeLabel || isDragged) && (
          <View
            style={[
              styles.outline,
              isDragged && styles.draggedOutline,
              { borderColor: colors.foreground },
            ]}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  block: { position: "absolute" },
  dragged: { opacity: 0.4 },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderRadius: spacing.sm,
    pointerEvents: "none",
  },
  draggedOutline: { borderWidth: 1, borderStyle: "dashed" },
  touchTarget: { flex: 1 },
});
