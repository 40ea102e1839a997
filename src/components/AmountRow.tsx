import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";

interface Props {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export const AmountRow = memo(function AmountRow({
  label,
  amount,
  isTotal,
}: Props) {
  return (
    <View accessible style={[styles.row, isTotal && styles.totalRow]}>
      <AppText
        variant={isTotal ? "subheading" : "detail"}
        color={isTotal ? "text" : "muted"}
        style={isTotal ? styles.totalLabel : styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? "heading" : "body"} isTabular>
        {amount}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
  label: { flex: 1 },
  // An amount that does not fit moves under the label, which stays on one line.
  totalRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  totalLabel: { flexGrow: 1, flexShrink: 1 },
});
