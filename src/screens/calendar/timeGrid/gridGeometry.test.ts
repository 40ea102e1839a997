import { buildBooking } from "../../../../test/builders/bookings";
import {
  type GridColumn,
  layOutDateColumn,
} from "../../../domain/calendarLayout";
import {
  calculateColumnWidth,
  calculateLabelOffset,
  getDropCell,
  HOUR_HEIGHT,
} from "./gridGeometry";

const DATE = "2026-03-10";
const PAGE_WIDTH = 350;

function buildColumn(
  memberId: GridColumn["memberId"],
  overlapCount = 0,
): GridColumn {
  const segments = Array.from({ length: overlapCount }, () => ({
    occurrence: { ...buildBooking(), registration: null, customerName: null },
    date: DATE,
    startMinute: 480,
    endMinute: 540,
  }));
  return { ...layOutDateColumn({ date: DATE, segments }), memberId };
}

test("a week always fits the page", () => {
  const columns = Array(7).fill(buildColumn(undefined, 6));

  expect(calculateColumnWidth(columns, PAGE_WIDTH)).toBe(50);
});

test("a small team fills the page", () => {
  const columns = Array(2).fill(buildColumn("member-id"));

  expect(calculateColumnWidth(columns, PAGE_WIDTH)).toBe(175);
});

test("a large team shows three and a half columns", () => {
  const columns = Array(10).fill(buildColumn("member-id"));

  expect(calculateColumnWidth(columns, PAGE_WIDTH)).toBe(100);
});

test("six overlapping bookings widen the day's columns", () => {
  const columns = [
    ...Array(3).fill(buildColumn("member-id")),
    buildColumn(null, 6),
  ];

  expect(calculateColumnWidth(columns, PAGE_WIDTH)).toBe(PAGE_WIDTH / 1.5);
});

test("a drop accounts for both scroll offsets", () => {
  const pointer = { x: 10, y: 20, offsetX: 5, offsetY: 20, hasMoved: true };

  expect(getDropCell(pointer, { x: 160, y: 8 * HOUR_HEIGHT }, 80, 10)).toEqual({
    columnIndex: 2,
    minuteOfDay: 480,
  });
});

test.each([
  {
    name: "stays at the top of a block in view",
    scrollOffset: 50,
    expected: 0,
  },
  { name: "follows the scroll position", scrollOffset: 180, expected: 80 },
  { name: "stops before its block's end", scrollOffset: 900, expected: 240 },
])("a label $name", ({ scrollOffset, expected }) => {
  expect(calculateLabelOffset({ top: 100, height: 300 }, scrollOffset)).toBe(
    expected,
  );
});
