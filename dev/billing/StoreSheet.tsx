import { Image, Pressable, StyleSheet, Text, View } from "react-native";

import { fonts } from "../../src/theme/tokens";
import { formatOffer } from "../../src/utils/formatOffer";
import { PRO_OFFER } from "../FakeBilling";
import { type PromptController, usePrompt } from "../PromptController";
import { SystemSheet } from "../SystemSheet";
import { useSystemColors } from "../useSystemColors";

/** Shows a button for each option. The first is the main action. */
export function StoreSheet({
  controller,
}: {
  controller: PromptController<string>;
}) {
  const colors = useSystemColors();
  const prompt = usePrompt(controller);
  if (!prompt) return null;

  return (
    <SystemSheet
      title={prompt.title}
      subtitle="Nothing is charged here."
      onCancel={() => prompt.submitSelection(null)}
    >
      <View style={[styles.product, { backgroundColor: colors.surface }]}>
        <Image source={require("../../assets/icon.png")} style={styles.icon} />
        <View style={styles.titles}>
          <Text style={[styles.label, { color: colors.text }]}>
            Hoistbook Pro
          </Text>
          <Text style={[styles.price, { color: colors.muted }]}>
            {formatOffer(PRO_OFFER)}, until cancelled
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {prompt.options.map((label, index) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => prompt.submitSelection(label)}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: index === 0 ? colors.link : colors.surface },
              pressed && styles.pressed,
            ]}
          >
            <Text
              style={[
                styles.label,
                { color: index === 0 ? colors.surface : colors.link },
              ]}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </SystemSheet>
  );
}

const styles = StyleSheet.create({
  product: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 16,
    borderRadius: 16,
  },
  icon: { width: 56, height: 56, borderRadius: 13 },
  titles: { flex: 1, gap: 2 },
  label: { fontFamily: fonts.semiBold, fontSize: 16 },
  price: { fontFamily: fonts.regular, fontSize: 14 },
  buttons: { gap: 8 },
  button: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 25,
  },
  pressed: { opacity: 0.65 },
});
