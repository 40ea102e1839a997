import { LinearGradient, type LinearGradientProps } from "expo-linear-gradient";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useBrandTheme } from "../context/BrandThemeProvider";

const GLOW_WIDTH = 220;

interface Props extends Partial<LinearGradientProps> {
  glowHeight?: number;
  /** Use `highlight` only where no text reaches the corner. */
  glowColor?: "brandGlow" | "highlight";
}

/** The shop colour's gradient, with a glow in its top right corner. */
export function BrandGradient({
  glowHeight = 72,
  glowColor = "brandGlow",
  children,
  ...viewProps
}: Props) {
  const { colors } = useBrandTheme();
  const glowId = useId();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandGradientEnd]}
      {...viewProps}
    >
      <View style={styles.glow} aria-hidden>
        <Svg
          width={GLOW_WIDTH}
          height={glowHeight}
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <RadialGradient
              id={glowId}
              cx={100}
              cy={0}
              r={100}
              gradientUnits="userSpaceOnUse"
            >
              <Stop
                offset={0}
                stopColor={colors[glowColor]}
                stopOpacity={0.7}
              />
              <Stop offset={1} stopColor={colors[glowColor]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${glowId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
