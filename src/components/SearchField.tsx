import { StyleSheet, TextInput, View } from "react-native";

import { createStylesHook, useBrandTheme } from "../context/BrandThemeProvider";
import { fonts, radii, sizes, spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(inputProps: Props) {
  const styles = useStyles();
  const { colors } = useBrandTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 14,
      borderWidth: 1,
      borderRadius: radii.field,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  }),
);
