import { memo } from "react";

import { AppText } from "../../../components/AppText";
import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { ListRow } from "../../../components/ListRow";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { TimerBadge } from "../../../components/TimerBadge";
import { useCurrentMember, useFormatters } from "../../../context/ShopProvider";
import { canChangeLabourEntry } from "../../../domain/permissions";
import { useMember } from "../../../hooks/useMembers";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import type { WithPendingState } from "../../../services/database/expressions";
import type { LabourEntry } from "../../../types/api";
import type { Formatters } from "../../../utils/createFormatters";
import {
  formatDuration,
  getFirstName,
  joinDetails,
} from "../../../utils/formatText";
import { LineValue } from "../LineValue";
import type { SectionProps } from "../sectionProps";

interface Props extends Omit<SectionProps, "jobId"> {
  entry: WithPendingState<LabourEntry>;
}

function describePeriod(
  { source, startedAt, endedAt }: LabourEntry,
  formatters: Formatters,
): string {
  const day = formatters.formatDay(startedAt);
  if (endedAt === null)
    return `since ${formatters.formatDayAndTime(startedAt)}`;
  if (source === "manual") return `${day}, entered by hand`;
  if (source === "corrected") return `${day}, corrected`;
  return `${day}, ${formatters.formatTime(startedAt)}–${formatters.formatTime(endedAt)}`;
}

export const LabourEntryRow = memo(function LabourEntryRow({
  entry,
  isEditable,
  onOpenSheet,
}: Props) {
  const formatters = useFormatters();
  const member = useMember(entry.memberId);
  const changeLabel = useRecentChangeLabel(entry.id);
  const canChange =
    canChangeLabourEntry(useCurrentMember(), entry) && isEditable;
  const isRunning = entry.endedAt === null;
  return (
    <ChangeHighlight recordId={entry.id}>
      <ListRow
        leading={<MemberAvatar memberId={entry.memberId} />}
        title={entry.note ?? (isRunning ? "Working now" : "Labour")}
        subtitle={
          changeLabel ??
          joinDetails(
            member && getFirstName(member.name),
            describePeriod(entry, formatters),
          )
        }
        trailing={
          <LineValue isPending={entry.isPending}>
            {isRunning ? (
              <TimerBadge timer={entry} />
            ) : (
              <AppText variant="bodyStrong" isTabular>
                {formatDuration(entry.minutes)}
              </AppText>
            )}
          </LineValue>
        }
        onPress={
          canChange
            ? () => onOpenSheet({ kind: "labourEntry", entry })
            : undefined
        }
      />
    </ChangeHighlight>
  );
});
