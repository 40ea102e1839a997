import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { spacing } from "../../theme/tokens";

/** Names the card below it. */
export function SettingsHeading({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="muted"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
