import { createYScale, selectChartRuns } from "./chartLayout";

const band = { top: 10, bottom: 50 };

test("a narrow chart keeps the first run and the latest runs", () => {
  expect(selectChartRuns([1, 2, 3, 4, 5, 6], 288)).toEqual([1, 4, 5, 6]);
});

test("the minimum and maximum values span the band", () => {
  const getY = createYScale([100, 200], band);

  expect([getY(100), getY(200)]).toEqual([50, 10]);
});

test("equal values are centred in the band", () => {
  expect(createYScale([168, 168], band)(168)).toBe(30);
});
