import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";

interface Props {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, isTotal }: Props) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isTotal ? "subheading" : "detail"}
        color={isTotal ? "text" : "muted"}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? "heading" : "body"} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
