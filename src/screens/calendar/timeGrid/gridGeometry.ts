/** Converts between the time grid's points and its columns and minutes. */
import {
  getDisplayEndMinute,
  type GridColumn,
  type LaneSegment,
} from "../../../domain/calendarLayout";
import { MINUTES_PER_DAY } from "../../../domain/localDate";

export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const GRID_HEIGHT = MINUTES_PER_DAY * MINUTE_HEIGHT;
export const GUTTER_WIDTH = 46;

const DRAG_STEP_MINUTES = 15;
const TAP_STEP_MINUTES = 30;
export const BLOCK_GAP = 2;
const MIN_LABEL_HEIGHT = 60;
const MIN_MEMBER_COLUMN_WIDTH = 80;
const MIN_MEMBER_LANE_WIDTH = 24;

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface GridCell {
  columnIndex: number;
  minuteOfDay: number;
}

/** The finger, relative to the visible part of the columns. */
export interface DragPointer {
  x: number;
  y: number;
  /** Where the finger is inside the dragged block. */
  offsetX: number;
  offsetY: number;
  /** False until the finger has left the point of the long press. */
  hasMoved: boolean;
}

/** Date columns always fit `pageWidth`. Member columns stay readable, and may overflow it. */
export function calculateColumnWidth(
  columns: readonly GridColumn[],
  pageWidth: number,
): number {
  const minWidths = columns
    .filter(({ memberId }) => memberId !== undefined)
    .flatMap(({ segments }) => [
      MIN_MEMBER_COLUMN_WIDTH,
      ...segments.map(({ laneCount }) => laneCount * MIN_MEMBER_LANE_WIDTH),
    ]);
  const minWidth = Math.max(0, ...minWidths);
  if (minWidth * columns.length <= pageWidth) return pageWidth / columns.length;
  // Half of a column stays visible, to show that the columns scroll.
  const visibleCount = Math.max(1, Math.round(pageWidth / minWidth) - 0.5);
  return pageWidth / visibleCount;
}

export function getSegmentFrame(
  segment: LaneSegment,
  columnIndex: number,
  columnWidth: number,
): Frame {
  const laneWidth = (columnWidth - BLOCK_GAP / 2) / segment.laneCount;
  const minuteCount = getDisplayEndMinute(segment) - segment.startMinute;
  return {
    left: columnIndex * columnWidth + segment.laneIndex * laneWidth + BLOCK_GAP,
    top: segment.startMinute * MINUTE_HEIGHT + BLOCK_GAP / 2,
    width: laneWidth - BLOCK_GAP,
    height: minuteCount * MINUTE_HEIGHT - BLOCK_GAP,
  };
}

/** Returns how far below its block's top a label must start to be in view. */
export function calculateLabelOffset(
  { top, height }: Pick<Frame, "top" | "height">,
  scrollOffset: number,
): number {
  "worklet";
  return Math.max(0, Math.min(scrollOffset - top, height - MIN_LABEL_HEIGHT));
}

export function getTappedCell(
  x: number,
  y: number,
  columnWidth: number,
): GridCell {
  return {
    columnIndex: Math.floor(x / columnWidth),
    minuteOfDay:
      Math.floor(y / MINUTE_HEIGHT / TAP_STEP_MINUTES) * TAP_STEP_MINUTES,
  };
}

/** Returns the column under the finger, and the snapped time of the block's top edge. */
export function getDropCell(
  pointer: DragPointer,
  scrollOffset: { x: number; y: number },
  columnWidth: number,
  columnCount: number,
): GridCell {
  "worklet";
  const columnIndex = Math.floor((pointer.x + scrollOffset.x) / columnWidth);
  const topMinute =
    (pointer.y - pointer.offsetY + scrollOffset.y) / MINUTE_HEIGHT;
  const minuteOfDay =
    Math.round(topMinute / DRAG_STEP_MINUTES) * DRAG_STEP_MINUTES;
  return {
    columnIndex: Math.max(0, Math.min(columnIndex, columnCount - 1)),
    minuteOfDay: Math.max(
      0,
      Math.min(minuteOfDay, MINUTES_PER_DAY - DRAG_STEP_MINUTES),
    ),
  };
}
