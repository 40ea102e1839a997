import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ConnectionPill } from "../../components/ConnectionPill";
import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { RejectedMutationBanner } from "../../components/RejectedMutationBanner";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import type { RejectedMutationDetails } from "../../services/rejectedMutationService";
import { spacing } from "../../theme/tokens";
import type { ScreenProps } from "../../types/navigation";
import { formatCount } from "../../utils/formatText";
import { groupBy } from "../../utils/groupBy";
import { UpgradeAndRetryButton } from "../paywall/UpgradeAndRetryButton";
import { LockedJobHint } from "./LockedJobHint";

export function RejectedMutationsScreen({
  navigation,
}: ScreenProps<"RejectedMutations">) {
  const query = useRejectedMutations();
  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Not saved" onBack={navigation.goBack}>
          <ConnectionPill />
        </HeaderBar>
      </ScreenHeader>
      <ScreenContent>
        <QueryContent query={query}>
          {(rejections) => <RejectionGroups rejections={rejections} />}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}

function RejectionGroups({
  rejections,
}: {
  rejections: RejectedMutationDetails[];
}) {
  if (rejections.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing to review"
        message="If a change of yours can’t be saved, it waits here so that you can try it again."
      />
    );
  }
  const groups = groupBy(
    rejections,
    ({ jobId, mutation }) => jobId ?? mutation.recordId,
  );
  return [...groups].map(([key, group]) => {
    const registration = group[0]?.registration;
    const jobId = group[0]?.jobId;
    return (
      <Card key={key} isPadded>
        <View style={styles.header}>
          {registration && <RegistrationPlate registration={registration} />}
          <AppText variant="detail" color="muted">
            {formatCount(group.length, "change")}
          </AppText>
        </View>
        <RejectedMutationBanner rejections={group} />
        <UpgradeAndRetryButton rejections={group} />
        {jobId && <LockedJobHint jobId={jobId} />}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
});
