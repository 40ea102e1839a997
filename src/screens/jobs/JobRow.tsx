import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { ChangeHighlight } from "../../components/ChangeHighlight";
import { Icon } from "../../components/Icon";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { MemberAvatar } from "../../components/MemberAvatar";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { SelectableCard } from "../../components/SelectableCard";
import { TimerBadge } from "../../components/TimerBadge";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { calculateTotals, countUnpricedLines } from "../../domain/totals";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useMember } from "../../hooks/useMembers";
import { useRecentChangeLabel } from "../../hooks/useRecentChange";
import type { JobSummary } from "../../services/jobListService";
import { spacing } from "../../theme/tokens";
import {
  abbreviateName,
  formatVehicleName,
  getHeadline,
} from "../../utils/formatText";
import { useJobSummary } from "./JobSummariesProvider";

interface Props {
  jobId: string;
  isSelected?: boolean;
  onPress(jobId: string): void;
}

export function JobRow({ jobId, ...contentProps }: Props) {
  const job = useJobSummary(jobId);
  return job ? <JobRowContent job={job} {...contentProps} /> : null;
}

const JobRowContent = memo(function JobRowContent({
  job,
  isSelected,
  onPress,
}: Omit<Props, "jobId"> & { job: JobSummary }) {
  const isNarrow = useIsNarrowLayout();
  const changeLabel = useRecentChangeLabel(job.id);
  return (
    <SelectableCard isSelected={isSelected} onPress={() => onPress(job.id)}>
      <ChangeHighlight recordId={job.id} style={styles.card}>
        <View style={styles.line}>
          <RegistrationPlate registration={job.registration} />
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            style={styles.vehicle}
          >
            {formatVehicleName(job)}
          </AppText>
          <JobStatusBadge status={job.status} isIconOnly={isNarrow} />
        </View>
        <View style={styles.summary}>
          <AppText variant="detail" numberOfLines={1} style={styles.shrinkable}>
            {getHeadline(job.description)}
          </AppText>
          <AppText
            variant={changeLabel ? "detailStrong" : "detail"}
            color={changeLabel ? "link" : "muted"}
            numberOfLines={1}
            style={styles.customer}
          >
            · {changeLabel ?? job.customerName}
          </AppText>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Assignee memberId={job.assignedMemberId} />
          <View style={[styles.line, styles.wrapping, styles.shrinkable]}>
            {job.runningTimers.map((timer) => (
              <TimerBadge key={timer.id} timer={timer} />
            ))}
            <PriceSummary job={job} />
            <View
              accessible
              role="img"
              accessibilityLabel={job.isPending ? "Waiting to sync" : "Synced"}
            >
              <Icon
                name={job.isPending ? "cloud-upload" : "cloud-done-outline"}
                color={job.isPending ? "warning" : "muted"}
              />
            </View>
          </View>
        </View>
      </ChangeHighlight>
    </SelectableCard>
  );
});

function Assignee({ memberId }: { memberId: string | null }) {
  const member = useMember(memberId);
  return (
    <View style={[styles.line, styles.assignee]}>
      {member ? (
        <MemberAvatar memberId={member.id} size={26} />
      ) : (
        <Icon name="person-circle-outline" size={26} color="muted" />
      )}
      <AppText
        variant="detail"
        color="muted"
        numberOfLines={1}
        style={styles.shrinkable}
      >
        {member ? abbreviateName(member.name) : "Unassigned"}
      </AppText>
    </View>
  );
}

/** The number of unpriced parts, or else a finished job's total. */
function PriceSummary({ job }: { job: JobSummary }) {
  const shop = useShop();
  const { formatMoney } = useFormatters();
  const unpricedCount = countUnpricedLines(job.partLines);
  if (unpricedCount > 0)
    return (
      <Badge
        tone="warning"
        icon="pricetag"
        label={`${unpricedCount} to price`}
      />
    );
  if (job.status === "open") return null;
  const { total } =
    job.lockedTotals ?? calculateTotals(shop, job.partLines, job.labourMinutes);
  return (
    <AppText variant="bodyStrong" isTabular>
      {formatMoney(total)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  vehicle: { flex: 1 },
  summary: { flexDirection: "row", gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  customer: { maxWidth: "50%", flexShrink: 0 },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  assignee: { flexGrow: 1, flexBasis: 68 },
});
