import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../../context/BrandThemeProvider";
import { radii, spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { TextButton } from "../TextButton";

export function DraftNotice({ onDiscard }: { onDiscard(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="document-text-outline" size={18} color="link" />
      <AppText variant="detail" style={styles.message}>
        Your unsent draft
      </AppText>
      <TextButton
        label="Discard"
        accessibilityLabel="Discard draft"
        onPress={onDiscard}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: 14,
      borderRadius: radii.field,
      backgroundColor: colors.tint,
    },
    message: { flex: 1 },
  }),
);
