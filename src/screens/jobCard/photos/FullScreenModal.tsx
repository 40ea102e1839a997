import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppModal } from "../../../components/AppModal";
import { AppText } from "../../../components/AppText";
import { CloseButton } from "../../../components/CloseButton";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useWindowInsets } from "../../../context/WindowInsetsProvider";
import { sizes, spacing } from "../../../theme/tokens";

interface Props {
  title: string;
  headerAction?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The frame of the camera and the viewer, black in both colour schemes. */
export function FullScreenModal({
  title,
  headerAction,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <AppModal title={title} animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.container, safeAreaPadding]}>
        <View style={styles.header}>
          <CloseButton color="white" onPress={onClose} />
          <AppText
            variant="subheading"
            color="white"
            role="heading"
            aria-live="polite"
            isTabular
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{headerAction}</View>
        </View>
        {children}
      </View>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.black },
    header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
    title: { flex: 1, textAlign: "center" },
    action: { minWidth: sizes.touchTarget },
  }),
);
