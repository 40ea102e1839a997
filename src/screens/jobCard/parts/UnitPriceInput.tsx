import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";

import { AppTextInput } from "../../../components/form/AppTextInput";
import { useAdapters } from "../../../context/AdaptersContext";
import {
  createStylesHook,
  useBrandTheme,
} from "../../../context/BrandThemeProvider";
import { useFormatters } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { fonts, sizes } from "../../../theme/tokens";
import type { PartLine } from "../../../types/api";
import type { PriceEditor } from "./usePriceEditor";
import type { PriceFocus } from "./usePriceFocus";

const MAX_REGULAR_TEXT_LENGTH = 8;

interface Props {
  line: PartLine;
  /** The line that the keyboard's Next key moves to. */
  nextLineId: string | undefined;
  editor: PriceEditor;
  priceFocus: PriceFocus;
}

/** Edits a line's price in place, and saves it when the user leaves the field. */
export function UnitPriceInput({
  line,
  nextLineId,
  editor,
  priceFocus,
}: Props) {
  const styles = useStyles();
  const { colors } = useBrandTheme();
  const { locale } = useAdapters().device;
  const { formatMoney } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    priceFocus.reportFocus(line.id);
  }

  function handleBlur(): void {
    setIsFocused(false);
    priceFocus.reportBlur(line.id);
    editor.saveTypedText();
  }

  function handleSubmit(): void {
    if (editor.validateTypedText()) priceFocus.moveFocus(line.id, nextLineId);
  }

  // Leaving the screen removes the field without a blur event.
  const handleUnmount = useEffectEvent(() => {
    if (isFocused) handleBlur();
  });
  useEffect(() => () => handleUnmount(), []);

  function getSavedText(): string {
    if (line.unitPrice === null) return "";
    return isFocused
      ? formatDecimalInput(line.unitPrice, locale)
      : formatMoney(line.unitPrice);
  }

  const text = editor.typedText ?? getSavedText();
  // Focus removes the formatting, which must not resize the input and reflow its row.
  const formattedPrice =
    line.unitPrice === null ? "" : formatMoney(line.unitPrice);
  const isWide =
    Math.max(text.length, formattedPrice.length) > MAX_REGULAR_TEXT_LENGTH;
  return (
    <AppTextInput
      ref={(input) => priceFocus.registerInput(line.id, input)}
      accessibilityLabel={`Unit price of ${line.description}`}
      value={text}
      placeholder={isFocused ? "" : "Set price"}
      placeholderTextColor={colors.warning}
      inputMode="decimal"
      returnKeyType={nextLineId ? "next" : "done"}
      submitBehavior="submit"
      selectTextOnFocus
      isInvalid={editor.errorMessage !== null}
      onChangeText={editor.setTypedText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      onSubmitEditing={handleSubmit}
      maxFontSizeMultiplier={1.2}
      style={[
        styles.input,
        isWide && styles.wideInput,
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
