import { StyleSheet, View } from "react-native";

import { useBrandTheme } from "../context/BrandThemeProvider";
import type { ColorName } from "../theme/createTheme";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export const TONES = {
  brand: { background: "tint", foreground: "link" },
  neutral: { background: "inset", foreground: "muted" },
  success: { background: "successBackground", foreground: "success" },
  warning: { background: "warningBackground", foreground: "warning" },
  danger: { background: "dangerBackground", foreground: "danger" },
  inverse: { background: "inverse", foreground: "white" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
}

export function Badge({ label, tone, icon, isIconOnly }: BadgeProps) {
  const { colors } = useBrandTheme();
  const { background, foreground } = TONES[tone];
  const style = [styles.badge, { backgroundColor: colors[background] }];
  const iconElement = icon && <Icon name={icon} size={14} color={foreground} />;
  if (isIconOnly) {
    return (
      <View
        accessible
        role="img"
        accessibilityLabel={label}
        style={[style, styles.iconOnlyBadge]}
      >
        {iconElement}
      </View>
    );
  }
  return (
    <View style={style}>
      {iconElement}
      <AppText
        variant="captionStrong"
        color={foreground}
        isTabular
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  iconOnlyBadge: { paddingHorizontal: 6, paddingVertical: 6 },
});
