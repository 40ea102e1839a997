import { StyleSheet, View } from "react-native";

import { AppMark } from "../../../components/AppMark";
import { AppText } from "../../../components/AppText";
import { BrandGradient } from "../../../components/BrandGradient";
import { Card } from "../../../components/Card";
import { useShop } from "../../../context/ShopProvider";
import { FREE_JOB_LIMIT } from "../../../domain/planLimits";
import { radii, spacing } from "../../../theme/tokens";
import { PLAN_NAMES } from "./subscriptionText";

export function PlanCard() {
  const { name, plan } = useShop();
  return (
    <Card isPadded style={styles.card}>
      <BrandGradient glowHeight={28} style={styles.mark}>
        <AppMark size={36} color="onBrand" />
      </BrandGradient>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading">
          {PLAN_NAMES[plan]}
        </AppText>
        <AppText variant="detail" color="muted">
          {plan === "pro"
            ? `For everyone at ${name}`
            : `One person, ${FREE_JOB_LIMIT} jobs at a time`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  mark: { padding: spacing.md, borderRadius: radii.card, overflow: "hidden" },
  titles: { flex: 1 },
});
