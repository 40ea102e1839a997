import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PendingBadge } from "../../components/PendingBadge";

/** The end of a line's row: its amount or time, over a badge while it is pending. */
export function LineValue({
  isPending,
  children,
}: {
  isPending: boolean;
  children?: ReactNode;
}) {
  return (
    <View style={styles.column}>
      {children}
      <PendingBadge isPending={isPending} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-end", gap: 2 },
});
