import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppMark } from "../../components/AppMark";
import { AppModal } from "../../components/AppModal";
import { AppText } from "../../components/AppText";
import { BrandGradient } from "../../components/BrandGradient";
import { CloseButton } from "../../components/CloseButton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useWindowInsets } from "../../context/WindowInsetsProvider";
import { radii, sizes, spacing } from "../../theme/tokens";

// Below this height, divided by the font scale, the header scrolls with the content.
const MIN_FIXED_HEADER_HEIGHT = 760;
const MAX_TITLE_WIDTH = 270;

interface Props {
  title: string;
  message: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A modal that fills a phone's screen, and is a centred dialog on a tablet. */
export function PaywallLayout({
  title,
  message,
  footer,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const safeAreaInsets = useWindowInsets();
  const isDialog = width > sizes.maxContentWidth;
  const isHeaderFixed = height / fontScale >= MIN_FIXED_HEADER_HEIGHT;
  const insets = isDialog ? { top: 0, bottom: 0 } : safeAreaInsets;

  const header = (
    <BrandGradient
      glowHeight={110}
      style={[styles.header, { paddingTop: insets.top + spacing.xl }]}
    >
      <View style={styles.markRow}>
        <AppMark size={52} color="onBrand" />
        <CloseButton
          color="onBrand"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <AppText
        variant="title"
        color="onBrand"
        role="heading"
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
      >
        {title}
      </AppText>
      <AppText color="onBrand">{message}</AppText>
    </BrandGradient>
  );

  return (
    <AppModal title={title} onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(180)} style={styles.backdrop}>
        <View style={isDialog ? styles.dialog : styles.fullScreen}>
          {isHeaderFixed && header}
          <ScrollView bounces={isHeaderFixed}>
            {!isHeaderFixed && header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(insets.bottom, spacing.xs) },
            ]}
          >
            {footer}
          </View>
        </View>
      </Animated.View>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: "center",
      backgroundColor: colors.backdrop,
    },
    fullScreen: { flex: 1, backgroundColor: colors.background },
    dialog: {
      width: 520,
      maxHeight: "94%",
      alignSelf: "center",
      borderRadius: radii.sheet,
      overflow: "hidden",
      backgroundColor: colors.background,
    },
    header: {
      gap: spacing.sm,
      paddingHorizontal: 20,
      paddingBottom: spacing.xl,
    },
    markRow: {
      flexDirection: "row",
      alignItems: "flex-start",
      justifyContent: "space-between",
    },
    closeButton: { marginTop: -spacing.lg, marginRight: -spacing.md },
    content: { gap: spacing.md, padding: spacing.lg },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
