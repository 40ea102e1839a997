import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useBrandTheme } from "../context/BrandThemeProvider";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { type Tone, TONES } from "./Badge";
import { Icon, type IconName } from "./Icon";

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Text buttons. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: BannerProps) {
  const { colors } = useBrandTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText variant="detailStrong" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
});
