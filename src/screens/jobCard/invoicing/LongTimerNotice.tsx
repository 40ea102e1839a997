import { Banner } from "../../../components/Banner";
import { TextButton } from "../../../components/TextButton";
import { isLongTimerEntry } from "../../../domain/invoices";
import { useLabourEntries } from "../../../hooks/useLabourEntries";
import { useMember } from "../../../hooks/useMembers";
import { formatDuration, getFirstName } from "../../../utils/formatText";
import type { SectionProps } from "../sectionProps";

/** A timer that a colleague stopped never showed its member the 12-hour prompt. */
export function LongTimerNotice({
  jobId,
  onOpenSheet,
}: Pick<SectionProps, "jobId" | "onOpenSheet">) {
  const entry = useLabourEntries(jobId).data?.find(isLongTimerEntry);
  const member = useMember(entry?.memberId ?? null);
  if (!entry || !member) return null;
  return (
    <Banner
      tone="warning"
      icon="stopwatch"
      title={`${getFirstName(member.name)}’s timer ran for ${formatDuration(entry.minutes)}.`}
      message="It may have been left running. All of it is in this total."
    >
      <TextButton
        color="warning"
        label="Correct the time"
        onPress={() => onOpenSheet({ kind: "labourEntry", entry })}
      />
    </Banner>
  );
}
