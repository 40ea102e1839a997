import { StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner";
import { RejectedMutationBanner } from "../../components/RejectedMutationBanner";
import { useShop } from "../../context/ShopProvider";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import { spacing } from "../../theme/tokens";

export function CalendarNotices() {
  const isReadOnly = useShop().plan !== "pro";
  const { data = [] } = useRejectedMutations();
  const rejections = data.filter(({ mutation }) =>
    mutation.type.startsWith("booking"),
  );
  if (!isReadOnly && rejections.length === 0) return null;
  return (
    <View style={styles.notices}>
      {isReadOnly && (
        <Banner
          tone="brand"
          icon="lock-closed"
          title="Your bookings are safe"
          message="Changing them needs Pro."
        />
      )}
      <RejectedMutationBanner rejections={rejections} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { padding: spacing.sm, gap: spacing.sm },
});
