import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";
import { spacing } from "../../theme/tokens";

const PRO_FEATURES: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: "infinite",
    title: "Unlimited jobs",
    detail: `Free holds ${FREE_JOB_LIMIT} at a time`,
  },
  {
    icon: "people",
    title: "Your whole team",
    detail: "Mechanics and front desk, live",
  },
  {
    icon: "camera",
    title: "Photos on every card",
    detail: "Show what you found",
  },
  {
    icon: "document-text",
    title: "PDF invoices",
    detail: "With your logo and colour",
  },
  {
    icon: "calendar",
    title: "Workshop calendar",
    detail: "Drag, repeat and remind by text",
  },
  {
    icon: "cube",
    title: "Parts catalogue",
    detail: "Look parts up from the card",
  },
];

export function ProFeatureList() {
  return (
    <Card style={styles.card}>
      <DividedList>
        {PRO_FEATURES.map(({ icon, title, detail }) => (
          <View key={title} accessible style={styles.row}>
            <IconTile icon={icon} />
            <View style={styles.titles}>
              <AppText variant="bodyMedium">{title}</AppText>
              <AppText variant="caption" color="muted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
