import { useColorScheme } from "react-native";

const LIGHT_COLORS = {
  background: "#F4F7FA",
  surface: "#FFFFFF",
  inset: "#EEF2F6",
  border: "#E5E7EB",
  text: "#111827",
  muted: "#5B6575",
  tint: "#E3F2FA",
  link: "#006AA3",
};

type SystemColors = typeof LIGHT_COLORS;

const DARK_COLORS: SystemColors = {
  background: "#0B1220",
  surface: "#162032",
  inset: "#212D42",
  border: "#27344A",
  text: "#F1F5F9",
  muted: "#9AA8BC",
  tint: "#12344D",
  link: "#5CC4F2",
};

/** Stand-ins replace system UI, so they follow the system's scheme and not the shop's brand. */
export function useSystemColors(): SystemColors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
