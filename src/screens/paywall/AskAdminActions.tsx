import { StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { usePaywall } from "../../context/PaywallProvider";
import { useMembers } from "../../context/ShopProvider";
import { findOperator } from "../../domain/planLimits";
import { spacing } from "../../theme/tokens";

export function AskAdminActions() {
  const { closePaywall } = usePaywall();
  const adminName = findOperator(useMembers())?.name ?? "An admin";
  return (
    <View style={styles.actions}>
      <Banner
        tone="brand"
        icon="person-circle"
        title="Ask your admin"
        message={`${adminName} can move the shop to Pro in Settings. It then works for everyone.`}
      />
      <Button label="OK" onPress={closePaywall} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingBottom: spacing.md },
});
