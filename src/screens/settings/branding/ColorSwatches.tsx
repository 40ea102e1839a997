import { useField } from "formik";
import { StyleSheet, View } from "react-native";

import { FieldLayout } from "../../../components/form/FieldLayout";
import { useIsFormReadOnly } from "../../../components/form/ReadOnlyFormContext";
import { Touchable } from "../../../components/Touchable";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { parseHexColor } from "../../../domain/hexColor";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { BRAND_SWATCHES } from "../../../theme/palette";
import { radii, sizes } from "../../../theme/tokens";
import { ColorDot } from "./ColorDot";

export function ColorSwatches() {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isReadOnly = useIsFormReadOnly();
  const [{ value }, , { setValue }] = useField<string>("brandColor");
  const selectedColor = parseHexColor(value);
  return (
    <FieldLayout label="Shop colour">
      <View
        role="radiogroup"
        accessibilityLabel="Shop colour"
        style={styles.grid}
      >
        {BRAND_SWATCHES.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            accessibilityLabel={name}
            aria-checked={color === selectedColor}
            disabled={isReadOnly}
            onPress={() => setValue(color)}
            style={[styles.cell, isNarrow && styles.narrowCell]}
          >
            <View
              style={[
                styles.ring,
                color === selectedColor && styles.selectedRing,
              ]}
            >
              <ColorDot color={color} size={38} />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldLayout>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { width: "16.6%", minWidth: sizes.touchTarget, alignItems: "center" },
    narrowCell: { width: "25%" },
    ring: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.surface,
    },
    selectedRing: { borderColor: colors.text },
  }),
);
