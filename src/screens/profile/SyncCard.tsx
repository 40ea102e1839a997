import { useNavigation } from "@react-navigation/native";

import { Card } from "../../components/Card";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { DividedList } from "../../components/Divider";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { TextButton } from "../../components/TextButton";
import { useRejectedMutations } from "../../hooks/useRejectedMutations";
import { useManualSync } from "../../hooks/useSync";
import { useUnsentSummary } from "../../hooks/useUnsentSummary";
import { formatCount } from "../../utils/formatText";

export function SyncCard() {
  const navigation = useNavigation();
  const unsentSummary = useUnsentSummary();
  const rejectedCount = useRejectedMutations().data?.length ?? 0;
  const { isSyncing, syncNow } = useManualSync();
  return (
    <Card>
      <DividedList>
        <ListRow
          leading={
            <IconTile icon={unsentSummary ? "cloud-upload" : "cloud-done"} />
          }
          title="Sync"
          subtitle={
            unsentSummary
              ? `${unsentSummary} waiting to be sent`
              : "All changes sent"
          }
          control={
            <TextButton
              label="Sync now"
              disabled={isSyncing}
              onPress={syncNow}
            />
          }
        />
        <ListRow
          leading={
            <IconTile icon="alert-circle" isDestructive={rejectedCount > 0} />
          }
          title="Not saved"
          subtitle={
            rejectedCount > 0
              ? `${formatCount(rejectedCount, "change")} to review`
              : "Nothing to review"
          }
          trailing={<DisclosureIcon />}
          onPress={() => navigation.navigate("RejectedMutations")}
        />
      </DividedList>
    </Card>
  );
}
