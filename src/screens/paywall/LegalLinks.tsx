import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "../../components/TextButton";
import { useAdapters } from "../../context/AdaptersContext";
import { useFeedback } from "../../context/FeedbackProvider";
import { spacing } from "../../theme/tokens";

/** `children` are text buttons shown before the two links. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const { device, legalUrls } = useAdapters();
  const { showError } = useFeedback();
  return (
    <View style={styles.row}>
      {children}
      <TextButton
        role="link"
        color="muted"
        label="Terms"
        onPress={() => device.openUrl(legalUrls.termsUrl).catch(showError)}
      />
      <TextButton
        role="link"
        color="muted"
        label="Privacy"
        onPress={() => device.openUrl(legalUrls.privacyUrl).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xl,
  },
});
