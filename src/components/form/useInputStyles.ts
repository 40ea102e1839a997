import { StyleSheet } from "react-native";

import { createStylesHook } from "../../context/BrandThemeProvider";
import { fonts, radii, sizes, spacing } from "../../theme/tokens";

/** The box that every kind of field shares. */
export const useInputStyles = createStylesHook((colors) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.mainAction,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radii.field,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    rowText: { flex: 1 },
    text: {
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 104,
      paddingTop: 14,
      paddingBottom: 14,
      textAlignVertical: "top",
    },
    focused: {
      borderColor: colors.link,
      outlineWidth: 1,
      outlineColor: colors.link,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    readOnly: { borderColor: colors.inset, backgroundColor: colors.inset },
  }),
);
