import Slider from "@react-native-community/slider";
import { LinearGradient, type LinearGradientProps } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { useIsFormReadOnly } from "../../../components/form/ReadOnlyFormContext";
import {
  createStylesHook,
  useBrandTheme,
} from "../../../context/BrandThemeProvider";
import { radii, sizes, spacing } from "../../../theme/tokens";

const TRACK_HEIGHT = 12;

interface Props {
  label: string;
  trackColors: LinearGradientProps["colors"];
  value: number;
  maxValue: number;
  onChange(value: number): void;
}

export function GradientSlider({
  label,
  trackColors,
  value,
  maxValue,
  onChange,
}: Props) {
  const styles = useStyles();
  const { colors } = useBrandTheme();
  const isReadOnly = useIsFormReadOnly();
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="captionStrong"
        color="muted"
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.control}>
        <LinearGradient
          colors={trackColors}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={0}
          aria-valuemax={maxValue}
          aria-valuenow={value}
          value={value}
          maximumValue={maxValue}
          step={1}
          disabled={isReadOnly}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          onValueChange={(newValue) => newValue !== value && onChange(newValue)}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    label: { minWidth: 72 },
    control: { flex: 1 },
    track: {
      position: "absolute",
      top: (sizes.touchTarget - TRACK_HEIGHT) / 2,
      left: spacing.xs,
      right: spacing.xs,
      height: TRACK_HEIGHT,
      borderWidth: 1,
      borderRadius: radii.pill,
      borderColor: colors.fieldBorder,
    },
    slider: { height: sizes.touchTarget },
  }),
);
