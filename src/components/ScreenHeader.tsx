import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ColorName } from "../theme/createTheme";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { BrandGradient } from "./BrandGradient";
import { IconButton } from "./IconButton";

// The height of a tab's header: a title with its overline, and a search field.
const LIST_HEADER_HEIGHT = 140;

interface HeaderProps {
  /** Makes a detail pane's header as tall as that of the list beside it. */
  isBesideList?: boolean;
  children?: ReactNode;
}

/** The coloured top of a screen, which extends under the status bar. */
export function ScreenHeader({ isBesideList, children }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.sm },
        isBesideList && { minHeight: insets.top + LIST_HEADER_HEIGHT },
      ]}
    >
      {children}
    </BrandGradient>
  );
}

interface TitleProps {
  title: string;
  overline?: string;
  leading?: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function HeaderTitle({
  title,
  overline,
  leading,
  children,
}: TitleProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="detail" color="onBrand" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="title"
          color="onBrand"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface BarProps {
  title: string;
  onBack?(): void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The back button and title of a stacked screen. */
export function HeaderBar({ title, onBack, children }: BarProps) {
  return (
    <View style={[styles.row, styles.bar]}>
      {onBack && <BackButton onPress={onBack} />}
      <AppText
        variant="subheading"
        color="onBrand"
        role="heading"
        numberOfLines={1}
        style={styles.titles}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function BackButton({
  color = "onBrand",
  onPress,
}: {
  color?: ColorName;
  onPress(): void;
}) {
  return (
    <IconButton
      icon="chevron-back"
      size={26}
      color={color}
      accessibilityLabel="Back"
      onPress={onPress}
      style={styles.backButton}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  bar: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  titles: { flex: 1 },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
