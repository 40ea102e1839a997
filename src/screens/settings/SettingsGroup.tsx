import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { spacing } from "../../theme/tokens";

interface Props {
  title: string;
  /** The group's rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props) {
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="captionStrong"
        color="muted"
        style={styles.title}
      >
        {title}
      </AppText>
      <Card>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
