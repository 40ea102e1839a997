import Big from "big.js";
import { useField } from "formik";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "../../../components/form/AppTextInput";
import { FieldLayout } from "../../../components/form/FieldLayout";
import { IconButton } from "../../../components/IconButton";
import { useAdapters } from "../../../context/AdaptersContext";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import {
  formatDecimalInput,
  parseDecimalInput,
} from "../../../domain/decimalInput";
import { fonts, radii } from "../../../theme/tokens";

/** A quantity that can be stepped by one or typed, such as 4.5. */
export function QuantityField({ name }: { name: string }) {
  const styles = useStyles();
  const { device, haptics } = useAdapters();
  const [{ value }, meta, { setValue }] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;

  function stepQuantity(step: number): void {
    const quantity = Big(parseDecimalInput(value, device.locale) ?? 0).plus(
      step,
    );
    if (quantity.lte(0)) return;
    haptics.playFeedback("selection");
    void setValue(formatDecimalInput(quantity.toFixed(), device.locale));
  }

  return (
    <FieldLayout label="Quantity" error={error}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          color="link"
          accessibilityLabel="One fewer"
          onPress={() => stepQuantity(-1)}
          style={styles.stepButton}
        />
        <AppTextInput
          accessibilityLabel="Quantity"
          value={value}
          onChangeText={setValue}
          inputMode="decimal"
          selectTextOnFocus
          isInvalid={error !== undefined}
          maxFontSizeMultiplier={1.2}
          style={styles.input}
        />
        <IconButton
          icon="add"
          color="link"
          accessibilityLabel="One more"
          onPress={() => stepQuantity(1)}
          style={styles.stepButton}
        />
      </View>
    </FieldLayout>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: 2 },
    stepButton: {
      width: 52,
      borderRadius: radii.button,
      backgroundColor: colors.tint,
    },
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      borderColor: colors.surface,
      textAlign: "center",
      fontFamily: fonts.bold,
      fontSize: 20,
    },
  }),
);
