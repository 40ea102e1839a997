import { colord } from "colord";

import type { ColorScheme } from "./createTheme";
import { LIGHT_COLORS } from "./palette";

export const UNASSIGNED_BOOKING_COLOR = LIGHT_COLORS.muted;

export interface BookingColors {
  /** A fill for white text. */
  solid: string;
  background: string;
  /** Text on `background`. */
  foreground: string;
}

/** Derives a booking's colours from its mechanic's, with 4.5:1 text contrast. */
export function createBookingColors(
  memberColor: string,
  colorScheme: ColorScheme,
): BookingColors {
  const { h, s } = colord(memberColor).toHsl();
  const isLight = colorScheme === "light";
  return {
    solid: memberColor,
    background: colord(
      isLight ? { h, s, l: 92 } : { h, s: s * 0.6, l: 24 },
    ).toHex(),
    foreground: colord({ h, s, l: isLight ? 25 : 88 }).toHex(),
  };
}
