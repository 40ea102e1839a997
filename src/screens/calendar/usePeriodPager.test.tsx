import { act, renderHook } from "@testing-library/react-native";

import type { LocalDate } from "../../domain/localDate";
import { usePeriodPager } from "./usePeriodPager";

function renderDayPager(initialToday: LocalDate) {
  return renderHook((today: LocalDate) => usePeriodPager("day", today), {
    initialProps: initialToday,
  });
}

test("a pager that shows today advances at midnight", () => {
  const { result, rerender } = renderDayPager("2026-03-10");

  rerender("2026-03-11");

  expect(result.current.anchorDate).toBe("2026-03-11");
});

test("a pager that shows another day is unchanged at midnight", () => {
  const { result, rerender } = renderDayPager("2026-03-10");
  act(() => result.current.showDate("2026-03-20"));

  rerender("2026-03-11");

  expect(result.current.anchorDate).toBe("2026-03-20");
});
