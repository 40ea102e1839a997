import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { DividedList, Divider } from "../Divider";

/** Rows offered under a field in a padded form. Renders nothing without any. */
export function SuggestionList({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}) {
  if (children.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText variant="captionStrong" color="muted" style={styles.title}>
        {title}
      </AppText>
      <Divider isInset />
      <DividedList>{children}</DividedList>
      <Divider isInset />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  title: { paddingHorizontal: spacing.lg, paddingBottom: 6 },
});
