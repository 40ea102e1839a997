import type { TextStyle } from "react-native";

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  tile: 10,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  /** The smallest target for a gloved thumb. */
  touchTarget: 48,
  mainAction: 54,
  maxContentWidth: 640,
} as const;

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  condensed: "BarlowSemiCondensed_600SemiBold",
  condensedBold: "BarlowSemiCondensed_700Bold",
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 36,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: "0 1px 6px rgba(15, 23, 42, 0.07)",
  floating: "0 6px 18px rgba(15, 23, 42, 0.28)",
} as const;
