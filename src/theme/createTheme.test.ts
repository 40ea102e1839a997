import { colord } from "colord";
import { assert, constantFrom, integer, oneof, property } from "fast-check";

import { type ColorName, type Colors, createTheme } from "./createTheme";
import { BRAND_SWATCHES, DEFAULT_BRAND_COLOR, MEMBER_COLORS } from "./palette";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const RUN_OPTIONS = { numRuns: 1000, seed: 1 };

const ROW_TEXT_COLORS: ColorName[] = [
  "text",
  "muted",
  "link",
  "success",
  "warning",
  "danger",
];
const TEXT_COLORS: [background: ColorName, foregrounds: ColorName[]][] = [
  ["background", ROW_TEXT_COLORS],
  ["surface", ROW_TEXT_COLORS],
  ["inset", ROW_TEXT_COLORS],
  ["tint", ROW_TEXT_COLORS],
  ["brand", ["onBrand"]],
  ["successBackground", ["success", "text"]],
  ["warningBackground", ["warning", "text", "muted"]],
  ["dangerBackground", ["danger", "text"]],
  ["inverse", ["white"]],
  ["timerStart", ["white"]],
  ["timerEnd", ["white"]],
  ["white", ["registrationText", "timerEnd"]],
];

const brandColors = oneof(
  {
    weight: 1,
    arbitrary: constantFrom(...BRAND_SWATCHES.map(({ color }) => color)),
  },
  {
    weight: 19,
    arbitrary: integer({ min: 0, max: 0xffffff }).map(
      (value) => `#${value.toString(16).padStart(6, "0")}`,
    ),
  },
);
const fractions = integer({ min: 0, max: 100 }).map((percent) => percent / 100);

/** Returns the colour of `layer` drawn over `base`, blended in sRGB as a screen does. */
function compositeColors(
  base: string,
  layer: string,
  opacity = colord(layer).alpha(),
): string {
  const mixChannel = (channel: "r" | "g" | "b") =>
    colord(base).toRgb()[channel] * (1 - opacity) +
    colord(layer).toRgb()[channel] * opacity;
  return colord({
    r: mixChannel("r"),
    g: mixChannel("g"),
    b: mixChannel("b"),
  }).toHex();
}

function getHeaderColor(
  colors: Colors,
  gradientOffset: number,
  glowOpacity: number,
): string {
  const gradient = compositeColors(
    colors.brand,
    colors.brandGradientEnd,
    gradientOffset,
  );
  return compositeColors(gradient, colors.brandGlow, glowOpacity);
}

function isLegible(foreground: string, background: string): boolean {
  return colord(foreground).contrast(background) >= MIN_TEXT_CONTRAST;
}

function listIllegiblePairs(colors: Colors): string[] {
  return TEXT_COLORS.flatMap(([background, foregrounds]) =>
    foregrounds
      .filter((name) => !isLegible(colors[name], colors[background]))
      .map((name) => `${name} on ${background}`),
  );
}

describe.each(["light", "dark"] as const)(
  "for any brandColor, the %s theme",
  (colorScheme) => {
    const createColors = (brandColor: string) =>
      createTheme(brandColor, colorScheme).colors;

    test("keeps text legible on every solid background", () => {
      const hasLegibleText = property(brandColors, (brandColor) => {
        expect(listIllegiblePairs(createColors(brandColor))).toEqual([]);
      });

      assert(hasLegibleText, RUN_OPTIONS);
    });

    test("keeps text legible anywhere on the header's gradient and glow", () => {
      const hasLegibleText = property(
        brandColors,
        fractions,
        fractions,
        (brandColor, gradientOffset, glowOpacity) => {
          const colors = createColors(brandColor);
          return isLegible(
            colors.onBrand,
            getHeaderColor(colors, gradientOffset, glowOpacity),
          );
        },
      );

      assert(hasLegibleText, RUN_OPTIONS);
    });

    test("keeps text legible on an overlay anywhere on the header", () => {
      const hasLegibleText = property(
        brandColors,
        fractions,
        fractions,
        (brandColor, gradientOffset, glowOpacity) => {
          const colors = createColors(brandColor);
          const header = getHeaderColor(colors, gradientOffset, glowOpacity);
          return isLegible(
            colors.onBrand,
            compositeColors(header, colors.brandOverlay),
          );
        },
      );

      // Near-black yellow has the brightest glow under a white overlay.
      assert(hasLegibleText, { ...RUN_OPTIONS, examples: [["#1e1e00", 0, 1]] });
    });

    test.each(["surface", "background"] as const)(
      "outlines a primary button on %s",
      (background) => {
        const hasVisibleOutline = property(brandColors, (brandColor) => {
          const colors = createColors(brandColor);
          return (
            colord(colors.brandBorder).contrast(colors[background]) >=
            MIN_OUTLINE_CONTRAST
          );
        });

        assert(hasVisibleOutline, RUN_OPTIONS);
      },
    );
  },
);

test.each(BRAND_SWATCHES)("the $name swatch is used unchanged", ({ color }) => {
  expect(createTheme(color, "light").colors.brand).toBe(color.toLowerCase());
});

test("a button that stands out has no separate outline", () => {
  const { colors } = createTheme(DEFAULT_BRAND_COLOR, "light");

  expect(colors.brandBorder).toBe(colors.brand);
});

test.each(MEMBER_COLORS)("white initials are legible on %s", (color) => {
  expect(isLegible("#ffffff", color)).toBe(true);
});
