import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useIsNarrowLayout } from "../hooks/useIsNarrowLayout";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props {
  role: "tab" | "radio" | "switch";
  label: string;
  count?: number;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function FilterPill({
  role,
  label,
  count,
  leading,
  isSelected,
  onPress,
}: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const color = isSelected ? "onBrand" : "muted";
  const selectionProps =
    role === "tab"
      ? { "aria-selected": isSelected }
      : { "aria-checked": isSelected };
  return (
    <Touchable
      role={role}
      {...selectionProps}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          isNarrow && styles.narrowPill,
          isSelected && styles.selectedPill,
        ]}
      >
        {leading}
        <AppText variant="detailStrong" color={color}>
          {label}
        </AppText>
        {count !== undefined && (
          <View style={[styles.count, isSelected && styles.selectedCount]}>
            <AppText variant="captionStrong" color={color} isTabular>
              {count}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    touchTarget: { paddingVertical: spacing.xs },
    pill: {
      minHeight: 40,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radii.pill,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    narrowPill: { paddingHorizontal: 9 },
    selectedPill: {
      borderColor: colors.brandBorder,
      backgroundColor: colors.brand,
    },
    count: {
      minWidth: 22,
      alignItems: "center",
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    selectedCount: { backgroundColor: colors.brandOverlay },
  }),
);
