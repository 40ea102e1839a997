import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { ValidationError } from "yup";

import { AppTextInput } from "../../../components/form/AppTextInput";
import { useAdapters } from "../../../context/AdaptersContext";
import {
  createStylesHook,
  useBrandTheme,
} from "../../../context/BrandThemeProvider";
import { useFeedback } from "../../../context/FeedbackProvider";
import { useFormatters } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { createMoneySchema } from "../../../domain/fieldSchemas";
import { usePartLineActions } from "../../../hooks/usePartLines";
import { fonts, sizes } from "../../../theme/tokens";
import type { PartLine } from "../../../types/api";

interface Props {
  line: PartLine;
  isInvalid: boolean;
  onErrorChange(message: string | null): void;
}

/** Edits a line's price in place, and saves it when the user leaves the field. */
export function UnitPriceInput({ line, isInvalid, onErrorChange }: Props) {
  const styles = useStyles();
  const { colors } = useBrandTheme();
  const { locale } = useAdapters().device;
  const { formatMoney } = useFormatters();
  const { showError } = useFeedback();
  const { updatePartLine } = usePartLineActions();
  const [isFocused, setIsFocused] = useState(false);
  // Null until the user types, so that visiting the field never writes a stale price.
  const [typedText, setTypedText] = useState<string | null>(null);

  async function savePrice(): Promise<void> {
    if (typedText === null) return;
    try {
      await updatePartLine(line.id, {
        unitPrice: createMoneySchema(locale).validateSync(typedText),
      });
      setTypedText(null);
      onErrorChange(null);
    } catch (error) {
      if (error instanceof ValidationError) onErrorChange(error.message);
      else showError(error);
    }
  }

  // Leaving the screen removes the field without a blur event.
  const saveOnUnmount = useEffectEvent(() => {
    if (isFocused) void savePrice();
  });
  useEffect(() => () => saveOnUnmount(), []);

  function getSavedText(): string {
    if (line.unitPrice === null) return "";
    return isFocused
      ? formatDecimalInput(line.unitPrice, locale)
      : formatMoney(line.unitPrice);
  }

  const text = typedText ?? getSavedText();
  return (
    <AppTextInput
      accessibilityLabel={`Unit price of ${line.description}`}
      value={text}
      placeholder={isFocused ? "" : "Set price"}
      placeholderTextColor={colors.warning}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      isInvalid={isInvalid}
      onChangeText={setTypedText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        void savePrice();
      }}
      maxFontSizeMultiplier={1.2}
      style={[
        styles.input,
        text.length > 8 && styles.wideInput,
        text === "" && !isFocused && styles.unpricedInput,
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    input: {
      width: 96,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 6,
      textAlign: "center",
      fontFamily: fonts.semiBold,
      fontSize: 15,
      fontVariant: ["tabular-nums"],
    },
    wideInput: { width: 132 },
    unpricedInput: {
      borderColor: colors.warningBorder,
      backgroundColor: colors.warningBackground,
    },
  }),
);
