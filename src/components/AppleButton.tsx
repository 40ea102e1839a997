import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

// Apple's guidelines fix the title and both colours, whatever the theme.
const LABEL = "Sign in with Apple";
const BACKGROUND_COLOR = "white";
const FOREGROUND_COLOR = "black";

/** Apple's white sign-in button, for platforms that have no system one. */
export function AppleButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label={LABEL} onPress={onPress} style={styles.button}>
      <Ionicons
        name="logo-apple"
        size={22}
        color={FOREGROUND_COLOR}
        style={styles.logo}
      />
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: BACKGROUND_COLOR,
  },
  logo: { marginTop: -3 },
  label: { fontSize: 19, lineHeight: 24, color: FOREGROUND_COLOR },
});
