import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import { LoadErrorState } from "../../../components/EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import type { CalendarView } from "../../../domain/calendarPeriod";
import type { BookingSlot } from "../../../services/bookings/bookingService";
import type { CalendarViewProps } from "../calendarViewProps";
import { PeriodPages } from "../PeriodPages";
import { useLayoutSize } from "../useLayoutSize";
import { ColumnHeadings } from "./ColumnHeadings";
import { DragPreview } from "./DragPreview";
import { EmptyPeriodHint } from "./EmptyPeriodHint";
import {
  getDropCell,
  GRID_HEIGHT,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
} from "./gridGeometry";
import { GridPage } from "./GridPage";
import { GridSkeleton } from "./GridSkeleton";
import { HourLines } from "./HourLines";
import { useBookingDrag } from "./useBookingDrag";
import { useGridColumns } from "./useGridColumns";
import { useMoveBooking } from "./useMoveBooking";

const INITIAL_SCROLL_OFFSET = 7.5 * HOUR_HEIGHT;

interface Props extends CalendarViewProps {
  view: CalendarView;
  canDrag: boolean;
  onDraggingChange(isDragging: boolean): void;
  onPressSlot?(slot: BookingSlot): void;
}

/** The day, 3-day, work-week and week views. */
export function TimeGrid({
  view,
  pager,
  memberId,
  canDrag,
  onDraggingChange,
  onOpenBooking,
  onPressSlot,
}: Props) {
  const styles = useStyles();
  const moveBooking = useMoveBooking();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const pageWidth = width - GUTTER_WIDTH;
  const pageOptions = { view, memberId, pageWidth };
  const { columns, columnWidth, overflowWidth, query } = useGridColumns({
    ...pageOptions,
    anchorDate: pager.anchorDate,
  });
  const { columnOffset, maxColumnOffset } = pager;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(INITIAL_SCROLL_OFFSET);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  const hasScrolledRef = useRef(false);

  useEffect(() => {
    maxColumnOffset.set(overflowWidth);
    columnOffset.set(Math.min(columnOffset.get(), overflowWidth));
    return () => maxColumnOffset.set(0);
  }, [columnOffset, maxColumnOffset, overflowWidth]);

  const drag = useBookingDrag({
    isEnabled: canDrag,
    pageIndex: pager.pageIndex,
    scrollOffset,
    columnOffset,
    async onDrop(segment, pointer) {
      const cell = getDropCell(
        pointer,
        { x: columnOffset.get(), y: scrollOffset.get() },
        columnWidth,
        columns.length,
      );
      const column = columns[cell.columnIndex];
      if (column) await moveBooking(segment, column, cell.minuteOfDay);
      // Otherwise the block shows at its previous time for a frame after the preview ends.
      await query.refetch({ cancelRefetch: false });
    },
  });

  const isDragging = drag.source !== null;
  useEffect(() => {
    onDraggingChange(isDragging);
    return () => onDraggingChange(false);
  }, [isDragging, onDraggingChange]);

  function scrollToMorning(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: INITIAL_SCROLL_OFFSET, animated: false });
  }

  const isEmpty = query.data?.every(({ segments }) => segments.length === 0);
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
  return (
    <>
      <View style={styles.headings}>
        <PeriodPages
          pager={pager}
          pageWidth={pageWidth}
          renderPage={(anchorDate) => (
            <ColumnHeadings
              {...pageOptions}
              anchorDate={anchorDate}
              columnOffset={columnOffset}
            />
          )}
        />
      </View>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          scrollEnabled={!drag.source}
          showsVerticalScrollIndicator={false}
          onScroll={handleScroll}
          onContentSizeChange={scrollToMorning}
          contentContainerStyle={styles.content}
        >
          <HourLines />
          <PeriodPages
            pager={pager}
            pageWidth={pageWidth}
            pinnedPageIndex={drag.source?.pageIndex}
            renderPage={(anchorDate, isVisible) => (
              <GridPage
                {...pageOptions}
                anchorDate={anchorDate}
                isVisible={isVisible}
                columnOffset={columnOffset}
                scrollOffset={scrollOffset}
                drag={drag}
                onOpenBooking={onOpenBooking}
                onPressSlot={onPressSlot}
              />
            )}
          />
        </Animated.ScrollView>
        <GridSkeleton
          isLoading={query.isPending}
          columnCount={columns.length}
          columnWidth={columnWidth}
        />
        {isEmpty && !isDragging && (
          <EmptyPeriodHint memberId={memberId} canBook={canDrag} />
        )}
        {drag.source && (
          <View testID="drag-preview" style={styles.dragLayer}>
            <DragPreview
              source={drag.source}
              pointer={drag.pointer}
              columns={columns}
              columnWidth={columnWidth}
              viewport={{
                width: pageWidth,
                height,
                scrollRef,
                scrollOffset,
                columnOffset,
                overflowWidth,
                scrollByPages: pager.scrollByPages,
              }}
            />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    headings: {
      height: 60,
      paddingLeft: GUTTER_WIDTH,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    viewport: { flex: 1, backgroundColor: colors.surface },
    content: {
      height: GRID_HEIGHT + FLOATING_BUTTON_CLEARANCE,
      paddingLeft: GUTTER_WIDTH,
    },
    dragLayer: {
      position: "absolute",
      top: 0,
      bottom: 0,
      left: GUTTER_WIDTH,
      right: 0,
      overflow: "hidden",
      pointerEvents: "none",
    },
  }),
);
