import { memo } from "react";

import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { sumMinutes } from "../../../domain/labour";
import { useLabourEntries } from "../../../hooks/useLabourEntries";
import { formatDuration } from "../../../utils/formatText";
import type { SectionProps } from "../sectionProps";
import { LabourEntryRow } from "./LabourEntryRow";

export const LabourSection = memo(function LabourSection({
  jobId,
  isEditable,
  onOpenSheet,
}: SectionProps) {
  const query = useLabourEntries(jobId);
  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(entries) => (
        <SectionCard
          icon="time"
          title="Labour"
          summary={
            sumMinutes(entries) > 0
              ? formatDuration(sumMinutes(entries))
              : undefined
          }
          addAction={
            isEditable
              ? {
                  accessibilityLabel: "Add labour",
                  onPress: () => onOpenSheet({ kind: "labourEntry" }),
                }
              : undefined
          }
        >
          {entries.length === 0 && (
            <SectionMessage>No time on this job.</SectionMessage>
          )}
          {entries.map((entry) => (
            <LabourEntryRow
              key={entry.id}
              entry={entry}
              isEditable={isEditable}
              onOpenSheet={onOpenSheet}
            />
          ))}
        </SectionCard>
      )}
    </QueryContent>
  );
});
