import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { spacing } from "../../theme/tokens";

/** Explains the card above it. */
export function SettingsNote({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="muted" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
