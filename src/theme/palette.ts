/** The colours that do not depend on the shop colour. */

export const DEFAULT_BRAND_COLOR = "#0077B6";

export const BRAND_SWATCHES = [
  { name: "Blue", color: DEFAULT_BRAND_COLOR },
  { name: "Navy", color: "#1E3A8A" },
  { name: "Teal", color: "#0F766E" },
  { name: "Green", color: "#15803D" },
  { name: "Lime", color: "#A3E635" },
  { name: "Yellow", color: "#FACC15" },
  { name: "Orange", color: "#C2410C" },
  { name: "Red", color: "#C81E1E" },
  { name: "Pink", color: "#BE185D" },
  { name: "Purple", color: "#6D28D9" },
  { name: "Black", color: "#000000" },
  { name: "White", color: "#FFFFFF" },
] as const;

/** Every 60 degrees of hue, from red back to red. */
export const HUE_SPECTRUM = [
  "#F22424",
  "#F2F224",
  "#24F224",
  "#24F2F2",
  "#2424F2",
  "#F224F2",
  "#F22424",
] as const;

export const FIXED_COLORS = {
  white: "#FFFFFF",
  black: "#000000",
  backdrop: "rgba(11, 18, 32, 0.55)",
  registrationText: "#111827",
  onlineIndicator: "#4ADE80",
  timerStart: "#047857",
  timerEnd: "#064E3B",
};

export const LIGHT_COLORS = {
  background: "#F4F7FA",
  surface: "#FFFFFF",
  inset: "#EEF2F6",
  inverse: "#1F2937",
  text: "#111827",
  muted: "#5B6575",
  border: "#E5E7EB",
  fieldBorder: "#CFD6DF",
  success: "#047857",
  successBackground: "#DCFCE7",
  warning: "#92400E",
  warningBackground: "#FEF3C7",
  warningBorder: "#F59E0B",
  danger: "#B91C1C",
  dangerBackground: "#FEE2E2",
  chartPower: "#006AA3",
  chartTorque: "#C2410C",
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: "#0B1220",
  surface: "#162032",
  inset: "#212D42",
  inverse: "#334159",
  text: "#F1F5F9",
  muted: "#9AA8BC",
  border: "#27344A",
  fieldBorder: "#3A4A66",
  success: "#6EE7B7",
  successBackground: "#0E3A2E",
  warning: "#FCD34D",
  warningBackground: "#3F2F0B",
  warningBorder: "#B45309",
  danger: "#FCA5A5",
  dangerBackground: "#471A1A",
  chartPower: "#5CC4F2",
  chartTorque: "#FDBA74",
};

/** Each has 4.5:1 contrast with white. */
export const MEMBER_COLORS = [
  "#1D4ED8",
  "#B45309",
  "#7C3AED",
  "#0E7490",
  "#BE185D",
  "#15803D",
  "#B91C1C",
  "#4338CA",
  "#4D7C0F",
  "#A21CAF",
] as const;
