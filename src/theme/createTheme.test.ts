import { colord } from "colord";

import { type ColorName, createTheme, type Theme } from "./createTheme";
import { MEMBER_COLORS } from "./palette";

const MIN_TEXT_CONTRAST = 4.5;
const CHANNEL_VALUES = ["00", "33", "66", "99", "cc", "ff"];
const BRAND_COLORS = CHANNEL_VALUES.flatMap((red) =>
  CHANNEL_VALUES.flatMap((green) =>
    CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`),
  ),
);
const COLOR_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ["onBrand", "brand"],
  ["onBrand", "brandGradientEnd"],
  ["link", "tint"],
  ["link", "surface"],
  ["link", "background"],
  ["link", "inset"],
  ["text", "surface"],
  ["text", "tint"],
  ["muted", "surface"],
  ["muted", "background"],
  ["muted", "inset"],
  ["success", "successBackground"],
  ["warning", "warningBackground"],
  ["danger", "dangerBackground"],
  ["danger", "surface"],
  ["white", "inverse"],
  ["white", "timerStart"],
];

describe.each(["light", "dark"] as const)("the %s theme", (colorScheme) => {
  const themes = BRAND_COLORS.map((color) => createTheme(color, colorScheme));

  test.each(COLOR_PAIRS)(
    "keeps %s legible on %s for any brandColor",
    (foreground, background) => {
      const getContrast = ({ colors }: Theme) =>
        colord(colors[foreground]).contrast(colors[background]);

      expect(Math.min(...themes.map(getContrast))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

test.each(MEMBER_COLORS)("white initials are legible on %s", (color) => {
  expect(colord(color).contrast("#ffffff")).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
