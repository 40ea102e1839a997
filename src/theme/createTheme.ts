import { type Colord, colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from "./palette";

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const MIN_DECORATION_CONTRAST = 1.5;
// Below this, darkening a colour enough for white text would make it unrecognisable.
const MIN_CONTRAST_FOR_WHITE_TEXT = 3;
// The largest spread of RGB channels at which a colour still looks grey.
const MAX_NEUTRAL_CHROMA = 24;

export type ColorScheme = "light" | "dark";

interface BrandColors {
  /** The fill of buttons and the start of the header gradient. */
  brand: string;
  brandGradientEnd: string;
  /** The top right corner of the header. */
  brandGlow: string;
  /** Outlines a `brand` fill. It equals `brand` unless that blends into the page. */
  brandBorder: string;
  /** A brighter `brand`, for decoration that has no text on it. */
  highlight: string;
  registrationStripe: string;
  /** Text and icons on `brand`, `brandGradientEnd`, `brandGlow` and `brandOverlay`. */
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

function getSchemeColors(colorScheme: ColorScheme): typeof LIGHT_COLORS {
  return colorScheme === "light" ? LIGHT_COLORS : DARK_COLORS;
}

function isNeutral(color: Colord): boolean {
  const { r, g, b } = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) <= MAX_NEUTRAL_CHROMA;
}

function isNearBlack(color: Colord): boolean {
  return color.luminance() < 0.015;
}

/** Shadows lean towards blue in cool colours and towards red in warm ones. */
function getShadowHueShift(color: Colord): number {
  return color.hue() > 90 && color.hue() < 240 ? 12 : -4;
}

function createTint(color: Colord, colorScheme: ColorScheme): string {
  const { border, muted, success } = getSchemeColors(colorScheme);
  const { h, s } = color.toHsl();
  const tint =
    colorScheme === "light"
      ? { h, s: s * 0.72, l: 94 }
      : { h: h + getShadowHueShift(color) / 3, s: s * 0.62, l: 18.5 };
  // A selected or changed row is tinted, and can hold text of any colour.
  const lowestContrastText = colorScheme === "light" ? success : muted;
  return ensureContrast(
    colord(isNeutral(color) ? border : tint),
    lowestContrastText,
  );
}

function createLink(
  color: Colord,
  tint: string,
  colorScheme: ColorScheme,
): string {
  const { inset, text } = getSchemeColors(colorScheme);
  // A grey link would look like muted or disabled text.
  if (isNeutral(color)) return text;
  const tintContrast = colorScheme === "light" ? 5 : 6.5;
  return ensureContrast(
    colord(ensureContrast(color, tint, tintContrast)),
    inset,
  );
}

function createBorder(brand: Colord, colorScheme: ColorScheme): string {
  const { background, muted, surface } = getSchemeColors(colorScheme);
  const page = colorScheme === "light" ? background : surface;
  if (brand.contrast(page) >= MIN_OUTLINE_CONTRAST) return brand.toHex();
  return isNeutral(brand)
    ? muted
    : ensureContrast(brand, page, MIN_OUTLINE_CONTRAST);
}

/** It adds text contrast, except near black or white, where that would be invisible. */
function createOverlay(brand: Colord, hasWhiteText: boolean): Colord {
  const { white, black } = FIXED_COLORS;
  if (isNearBlack(brand)) return colord(white).alpha(0.14);
  if (brand.luminance() > 0.85) return colord(black).alpha(0.07);
  return hasWhiteText ? colord(black).alpha(0.24) : colord(white).alpha(0.5);
}

function ensureVisibleOnPlate(color: Colord): string {
  const { registrationText, white } = FIXED_COLORS;
  const adjacentColor = color.luminance() < 0.1 ? registrationText : white;
  return ensureContrast(color, adjacentColor, MIN_DECORATION_CONTRAST);
}

function createBrandColors(
  brandColor: string,
  colorScheme: ColorScheme,
): BrandColors {
  const color = colord(brandColor);
  const { white } = FIXED_COLORS;
  const hasWhiteText = color.contrast(white) >= MIN_CONTRAST_FOR_WHITE_TEXT;
  const onBrand = hasWhiteText ? white : LIGHT_COLORS.text;
  const brand = colord(ensureContrast(color, onBrand));
  const hueShift = getShadowHueShift(brand);
  const highlight = brand.rotate(-hueShift).lighten(hueShift > 0 ? 0.07 : 0.16);
  const tint = createTint(color, colorScheme);
  // Leaves room for the white overlay of a near-black header.
  const glowContrast = isNearBlack(brand) ? 7 : MIN_TEXT_CONTRAST;
  return {
    brand: brand.toHex(),
    brandGradientEnd: ensureContrast(
      brand.rotate(hueShift).darken(0.09),
      onBrand,
    ),
    brandGlow: ensureContrast(brand.lighten(0.16), onBrand, glowContrast),
    brandBorder: createBorder(brand, colorScheme),
    highlight: ensureVisibleOnPlate(highlight),
    registrationStripe: ensureVisibleOnPlate(brand),
    onBrand,
    brandOverlay: createOverlay(brand, hasWhiteText).toRgbString(),
    tint,
    link: createLink(color, tint, colorScheme),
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
