import Ionicons from "@expo/vector-icons/Ionicons";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { fonts } from "../../src/theme/tokens";
import type { TestLogin } from "../DevApiClient";
import { useSystemColors } from "../useSystemColors";

const ROLE_APPEARANCES = {
  mechanic: { label: "Mechanic", icon: "construct" },
  front_desk: { label: "Front desk", icon: "pricetags" },
  admin: { label: "Admin", icon: "key" },
  none: { label: "New to Hoistbook", icon: "person-add" },
} as const;

interface LoginRowProps {
  login: TestLogin;
  onPress(): void;
}

export function LoginRow({ login, onPress }: LoginRowProps) {
  const colors = useSystemColors();
  const { label, icon } = ROLE_APPEARANCES[login.role ?? "none"];
  return (
    <Pressable
      role="button"
      aria-label={`${login.name}, ${label}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.inset : colors.surface },
      ]}
    >
      <View style={[styles.icon, { backgroundColor: colors.tint }]}>
        <Ionicons name={icon} size={18} color={colors.link} />
      </View>
      <View style={styles.labels}>
        <Text style={[styles.name, { color: colors.text }]}>{login.name}</Text>
        <Text style={[styles.role, { color: colors.muted }]}>{label}</Text>
      </View>
      <Ionicons name="chevron-forward" size={18} color={colors.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  icon: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: "center",
    justifyContent: "center",
  },
  labels: { flex: 1, gap: 2 },
  name: { fontFamily: fonts.semiBold, fontSize: 16 },
  role: { fontFamily: fonts.regular, fontSize: 13 },
});
