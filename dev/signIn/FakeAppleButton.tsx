import Ionicons from "@expo/vector-icons/Ionicons";
import { Pressable, StyleSheet, Text } from "react-native";

import { fonts } from "../../src/theme/tokens";

const LABEL = "Sign in with Apple";

export function FakeAppleButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Ionicons name="logo-apple" size={21} color="black" />
      <Text style={styles.label}>{LABEL}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    borderRadius: 14,
    backgroundColor: "white",
  },
  pressed: { opacity: 0.8 },
  label: { fontFamily: fonts.semiBold, fontSize: 18, color: "black" },
});
