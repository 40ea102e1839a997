import { StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { RejectedMutationBanner } from "../../components/RejectedMutationBanner";
import { TextButton } from "../../components/TextButton";
import { usePaywall } from "../../context/PaywallProvider";
import { useShop } from "../../context/ShopProvider";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import { spacing } from "../../theme/tokens";

export function CalendarNotices() {
  const isPro = useShop().plan === "pro";
  const { data = [] } = useRejectedMutations();
  const rejections = data.filter(({ mutation }) =>
    mutation.type.startsWith("booking"),
  );
  if (isPro && rejections.length === 0) return null;
  return (
    <View style={styles.notices}>
      {!isPro && <DowngradeBanner />}
      <RejectedMutationBanner rejections={rejections} />
    </View>
  );
}

function DowngradeBanner() {
  const { openPaywall } = usePaywall();
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) return <ReadOnlyBanner />;
  return (
    <Banner
      tone="brand"
      icon="lock-closed"
      title="Your bookings are safe"
      message="Changing them needs Pro."
    >
      <TextButton label="See Pro" onPress={() => openPaywall("calendar")} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  notices: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
