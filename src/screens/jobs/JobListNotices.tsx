import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ErrorBanner } from "../../components/ErrorBanner";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { Touchable } from "../../components/Touchable";
import { useShop } from "../../context/ShopProvider";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import { spacing } from "../../theme/tokens";
import { describeRejectionCauses } from "../../utils/errorMessages";
import { formatCount } from "../../utils/formatText";
import { NotificationPrompt } from "../notifications/NotificationPrompt";
import { JobLimitMeter } from "./JobLimitMeter";

export function JobListNotices() {
  const navigation = useNavigation();
  const { plan } = useShop();
  const { data: rejections = [] } = useRejectedMutations();
  return (
    <>
      <ReadOnlyBanner style={styles.notice} />
      {rejections.length > 0 && (
        <Touchable
          onPress={() => navigation.navigate("RejectedMutations")}
          style={styles.notice}
        >
          <ErrorBanner
            title={describeRejectionCauses(rejections)}
            message={`${formatCount(rejections.length, "change")} not saved. Tap to review.`}
          />
        </Touchable>
      )}
      {plan === "free" && <JobLimitMeter />}
      <NotificationPrompt />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
