import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "../../../components/AppText";
import { useAdapters } from "../../../context/AdaptersContext";
import type { GridColumn } from "../../../domain/calendarLayout";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { fonts, radii, shadows, spacing } from "../../../theme/tokens";
import { getBookingLabels } from "../../../utils/formatBooking";
import { useBookingColors } from "../useBookingColors";
import {
  type DragPointer,
  getDropCell,
  type GridCell,
  MINUTE_HEIGHT,
} from "./gridGeometry";
import type { DragSource } from "./useBookingDrag";
import { type GridViewport, useEdgeScrolling } from "./useEdgeScrolling";

const MIN_PREVIEW_WIDTH = 112;
const MIN_PREVIEW_HEIGHT = 48;

interface Props {
  source: DragSource;
  pointer: SharedValue<DragPointer>;
  columns: readonly GridColumn[];
  columnWidth: number;
  viewport: GridViewport;
}

/** The block under the finger, labelled with its target time, and the slot it will take. */
export function DragPreview({
  source: { segment, frame },
  pointer,
  columns,
  columnWidth,
  viewport,
}: Props) {
  const { haptics } = useAdapters();
  const { formatShortWeekday, formatTimeOfDay } = useCalendarFormatters();
  const [target, setTarget] = useState<GridCell | null>(null);
  const { date = segment.date, memberId = segment.occurrence.memberId } =
    (target && columns[target.columnIndex]) ?? {};
  const colors = useBookingColors(memberId);
  const { title, subtitle } = getBookingLabels(segment.occurrence);
  const { width: pageWidth, scrollOffset, columnOffset } = viewport;
  const columnCount = columns.length;
  const width = Math.max(frame.width, MIN_PREVIEW_WIDTH);
  const height = Math.max(frame.height, MIN_PREVIEW_HEIGHT);

  function changeTarget(cell: GridCell): void {
    haptics.playFeedback("selection");
    setTarget(cell);
  }

  useEdgeScrolling(pointer, viewport);
  const dropCell = useDerivedValue(() =>
    getDropCell(
      pointer.get(),
      { x: columnOffset.get(), y: scrollOffset.get() },
      columnWidth,
      columnCount,
    ),
  );
  useAnimatedReaction(
    () => dropCell.get(),
    (cell, previousCell) => {
      if (
        cell.columnIndex !== previousCell?.columnIndex ||
        cell.minuteOfDay !== previousCell.minuteOfDay
      ) {
        scheduleOnRN(changeTarget, cell);
      }
    },
  );
  const slotStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          dropCell.get().columnIndex * columnWidth - columnOffset.get(),
      },
      {
        translateY:
          dropCell.get().minuteOfDay * MINUTE_HEIGHT - scrollOffset.get(),
      },
    ],
  }));
  const blockStyle = useAnimatedStyle(() => {
    const { x, y, offsetX, offsetY } = pointer.get();
    return {
      transform: [
        { translateX: clamp(x - offsetX, 0, pageWidth - width) },
        { translateY: Math.max(0, y - offsetY) },
      ],
    };
  });

  return (
    <>
      <Animated.View
        style={[
          styles.slot,
          {
            width: columnWidth,
            height: frame.height,
            borderColor: colors.foreground,
          },
          slotStyle,
        ]}
      />
      <Animated.View
        style={[
          styles.block,
          { width, height, backgroundColor: colors.solid },
          blockStyle,
        ]}
      >
        <AppText
          variant="captionStrong"
          color="white"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {formatShortWeekday(date)}{" "}
          {formatTimeOfDay(target?.minuteOfDay ?? segment.startMinute)}
        </AppText>
        <AppText
          color="white"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="white"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {subtitle}
        </AppText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: "absolute",
    borderWidth: 2,
    borderRadius: radii.tile,
    opacity: 0.5,
  },
  block: {
    position: "absolute",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    boxShadow: shadows.floating,
    overflow: "hidden",
  },
  title: {
    fontFamily: fonts.condensedBold,
    lineHeight: 20,
    letterSpacing: 0.5,
  },
});
