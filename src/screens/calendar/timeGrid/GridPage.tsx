import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useShop } from "../../../context/ShopProvider";
import { getSegmentKey } from "../../../domain/calendarLayout";
import type { Occurrence } from "../../../domain/occurrences";
import { convertToTimestamp } from "../../../domain/timeZone";
import { useMinuteOfDay, useToday } from "../../../hooks/useShopTime";
import type { BookingSlot } from "../../../services/bookings/bookingService";
import { radii } from "../../../theme/tokens";
import { BookingBlock } from "./BookingBlock";
import {
  getSegmentFrame,
  getTappedCell,
  GRID_HEIGHT,
  MINUTE_HEIGHT,
} from "./gridGeometry";
import { ScrolledColumns } from "./ScrolledColumns";
import type { BookingDrag } from "./useBookingDrag";
import { type GridPageOptions, useGridColumns } from "./useGridColumns";

const MAX_TAP_DISTANCE = 10;

interface Props extends GridPageOptions {
  isVisible: boolean;
  columnOffset: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  drag: BookingDrag;
  onOpenBooking(occurrence: Occurrence): void;
  onPressSlot?(slot: BookingSlot): void;
}

/** The columns and bookings of one period. */
export function GridPage({
  isVisible,
  columnOffset,
  scrollOffset,
  drag,
  onOpenBooking,
  onPressSlot,
  ...options
}: Props) {
  const styles = useStyles();
  const { timeZone } = useShop();
  const today = useToday();
  const { columns, columnWidth, overflowWidth } = useGridColumns(options);
  const isDayView = options.view === "day";
  const todayIndex = columns.findIndex(({ date }) => date === today);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const { columnIndex, minuteOfDay } = getTappedCell(x, y, columnWidth);
      const column = columns[columnIndex];
      if (!column) return;
      onPressSlot?.({
        start: convertToTimestamp({ date: column.date, minuteOfDay }, timeZone),
        memberId: column.memberId ?? options.memberId,
      });
    });

  return (
    <ScrolledColumns columnOffset={columnOffset} overflowWidth={overflowWidth}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.columns}>
          {columns.map((_, index) => (
            <View key={index} style={styles.column} />
          ))}
        </View>
      </GestureDetector>
      {isVisible &&
        columns.flatMap(({ segments }, columnIndex) =>
          segments.map((segment) => (
            <BookingBlock
              key={getSegmentKey(segment)}
              segment={segment}
              frame={getSegmentFrame(segment, columnIndex, columnWidth)}
              scrollOffset={scrollOffset}
              isInMemberColumn={isDayView}
              drag={drag}
              onPress={() => onOpenBooking(segment.occurrence)}
            />
          )),
        )}
      {todayIndex >= 0 && (
        <CurrentTimeLine
          left={todayIndex * columnWidth}
          width={isDayView ? columns.length * columnWidth : columnWidth}
        />
      )}
    </ScrolledColumns>
  );
}

function CurrentTimeLine({ left, width }: { left: number; width: number }) {
  const styles = useStyles();
  const top = useMinuteOfDay() * MINUTE_HEIGHT;
  return (
    <View style={[styles.timeLine, { top, left, width }]}>
      <View style={styles.timeDot} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    columns: { flex: 1, height: GRID_HEIGHT, flexDirection: "row" },
    column: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
    timeLine: {
      position: "absolute",
      height: 2,
      backgroundColor: colors.danger,
      pointerEvents: "none",
    },
    timeDot: {
      width: 8,
      height: 8,
      marginTop: -3,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
  }),
);
