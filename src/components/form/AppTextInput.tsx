import { type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useBrandTheme } from "../../context/BrandThemeProvider";
import { useInputStyles } from "./useInputStyles";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

export function AppTextInput({
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: AppTextInputProps) {
  const styles = useInputStyles();
  const { colors } = useBrandTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      maxFontSizeMultiplier={2}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && styles.multiline,
        inputProps.readOnly && styles.readOnly,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}
