import { useSyncExternalStore } from "react";
import { StyleSheet, Text, View } from "react-native";

import { fonts } from "../../src/theme/tokens";
import { SystemSheet } from "../SystemSheet";
import { useSystemColors } from "../useSystemColors";
import type { LoginPromptStore } from "./LoginPromptStore";
import { LoginRow } from "./LoginRow";

export function LoginPicker({ store }: { store: LoginPromptStore }) {
  const colors = useSystemColors();
  const prompt = useSyncExternalStore(
    store.changes.addListener,
    store.getPrompt,
  );
  if (!prompt) return null;

  const shopNames = [...new Set(prompt.logins.map((login) => login.shopName))];
  return (
    <SystemSheet
      title="Choose a test login"
      subtitle="No Apple Account is needed here."
      onCancel={() => prompt.submitSelection(null)}
    >
      {shopNames.map((shopName) => (
        <View key={shopName ?? ""} style={styles.group}>
          <Text style={[styles.shopName, { color: colors.muted }]}>
            {shopName ?? "No shop yet"}
          </Text>
          <View style={[styles.card, { backgroundColor: colors.border }]}>
            {prompt.logins
              .filter((login) => login.shopName === shopName)
              .map((login) => (
                <LoginRow
                  key={login.subject}
                  login={login}
                  onPress={() => prompt.submitSelection(login)}
                />
              ))}
          </View>
        </View>
      ))}
    </SystemSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  shopName: { fontFamily: fonts.semiBold, fontSize: 13, marginLeft: 4 },
  card: { gap: 1, borderRadius: 16, overflow: "hidden" },
});
