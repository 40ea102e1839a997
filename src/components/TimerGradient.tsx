import { LinearGradient } from "expo-linear-gradient";
import type { ViewProps } from "react-native";

import { FIXED_COLORS } from "../theme/palette";

/** The green of a running timer, which is the same in every theme. */
export function TimerGradient(viewProps: ViewProps) {
  return (
    <LinearGradient
      colors={[FIXED_COLORS.timerStart, FIXED_COLORS.timerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
