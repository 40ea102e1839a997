import { type Colord, colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from "./palette";

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
// Below this, darkening a colour enough for white text would make it unrecognisable.
const MIN_CONTRAST_FOR_WHITE_TEXT = 3;

export type ColorScheme = "light" | "dark";

interface BrandColors {
  /** The fill of buttons and the start of the header gradient. */
  brand: string;
  brandGradientEnd: string;
  highlight: string;
  /** Text and icons on `brand`, `brandGradientEnd` and `brandOverlay`. */
  onBrand: string;
  /** A translucent fill for controls on the header. */
  brandOverlay: string;
  tint: string;
  /** Text and icons on `tint` and on every neutral background. */
  link: string;
}

export type Colors = typeof FIXED_COLORS & typeof LIGHT_COLORS & BrandColors;
export type ColorName = keyof Colors;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The status bar style that is legible on the header. */
  statusBarStyle: "light" | "dark";
}

/** Lightens or darkens `color` until it has `minContrast` against `against`. */
function ensureContrast(
  color: Colord,
  against: string,
  minContrast = MIN_TEXT_CONTRAST,
): string {
  const direction = colord(against).isDark() ? 1 : -1;
  let hex = color.toHex();
  for (
    let step = 1;
    colord(hex).contrast(against) < minContrast && step <= 100;
    step++
  ) {
    hex = color.lighten((direction * step) / 100).toHex();
  }
  return hex;
}

function createTint(color: Colord, colorScheme: ColorScheme): string {
  const { h, s } = color.toHsl();
  const tint =
    colorScheme === "light"
      ? { h, s: s * 0.72, l: 94 }
      : { h, s: s * 0.62, l: 18.5 };
  return colord(tint).toHex();
}

function createBrandColors(
  brandColor: string,
  colorScheme: ColorScheme,
): BrandColors {
  const color = colord(brandColor);
  const { white, black } = FIXED_COLORS;
  const { inset } = colorScheme === "light" ? LIGHT_COLORS : DARK_COLORS;
  const hasWhiteText = color.contrast(white) >= MIN_CONTRAST_FOR_WHITE_TEXT;
  const onBrand = hasWhiteText ? white : LIGHT_COLORS.text;
  const brand = colord(ensureContrast(color, onBrand));
  // Shadows lean towards blue in cool colours and towards red in warm ones.
  const hueShift = brand.hue() > 90 && brand.hue() < 240 ? 12 : -4;
  const highlight = brand.rotate(-hueShift).lighten(hueShift > 0 ? 0.07 : 0.16);
  const tint = createTint(color, colorScheme);
  const linkContrast = colorScheme === "light" ? 5 : 6.5;
  return {
    brand: brand.toHex(),
    brandGradientEnd: ensureContrast(
      brand.rotate(hueShift).darken(0.09),
      onBrand,
    ),
    highlight: highlight.toHex(),
    onBrand,
    brandOverlay: (hasWhiteText
      ? colord(black).alpha(0.24)
      : colord(white).alpha(0.5)
    ).toRgbString(),
    tint,
    link: ensureContrast(
      colord(ensureContrast(color, tint, linkContrast)),
      inset,
    ),
  };
}

/** Derives every colour from the shop's, keeping 4.5:1 text contrast for any `brandColor`. */
export function createTheme(
  brandColor: string,
  colorScheme: ColorScheme,
): Theme {
  const brandColors = createBrandColors(brandColor, colorScheme);
  return {
    colorScheme,
    colors: {
      ...FIXED_COLORS,
      ...(colorScheme === "light" ? LIGHT_COLORS : DARK_COLORS),
      ...brandColors,
    },
    statusBarStyle:
      brandColors.onBrand === FIXED_COLORS.white ? "light" : "dark",
  };
}
