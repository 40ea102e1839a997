import { StyleSheet, Text, View } from "react-native";

import { fonts } from "../../src/theme/tokens";
import type { TestLogin } from "../DevApiClient";
import { type PromptController, usePrompt } from "../PromptController";
import { SystemSheet } from "../SystemSheet";
import { useSystemColors } from "../useSystemColors";
import { LoginRow } from "./LoginRow";

export function LoginPicker({
  controller,
}: {
  controller: PromptController<TestLogin>;
}) {
  const colors = useSystemColors();
  const prompt = usePrompt(controller);
  if (!prompt) return null;

  const shopNames = [...new Set(prompt.options.map((login) => login.shopName))];
  return (
    <SystemSheet
      title={prompt.title}
      subtitle="No Apple Account is needed here."
      onCancel={() => prompt.submitSelection(null)}
    >
      {shopNames.map((shopName) => (
        <View key={shopName ?? ""} style={styles.group}>
          <Text style={[styles.shopName, { color: colors.muted }]}>
            {shopName ?? "No shop yet"}
          </Text>
          <View style={[styles.card, { backgroundColor: colors.border }]}>
            {prompt.options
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
