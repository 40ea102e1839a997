import { memo } from "react";

import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { useCurrentMember } from "../../../context/ShopProvider";
import { canSetPrice } from "../../../domain/permissions";
import { countUnpricedLines } from "../../../domain/totals";
import { usePartLines } from "../../../hooks/usePartLines";
import type { PartLine } from "../../../types/api";
import type { SectionProps } from "../sectionProps";
import { PartLineRow } from "./PartLineRow";

export const PartsSection = memo(function PartsSection({
  jobId,
  isEditable,
  onOpenSheet,
}: SectionProps) {
  const query = usePartLines(jobId);
  const isPriceEditable = canSetPrice(useCurrentMember()) && isEditable;

  function getSummary(lines: PartLine[]): string {
    const unpricedCount = countUnpricedLines(lines);
    return isPriceEditable && unpricedCount > 0
      ? `${unpricedCount} to price`
      : String(lines.length || "");
  }

  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(lines) => (
        <SectionCard
          icon="cube"
          title="Parts"
          summary={getSummary(lines)}
          addAction={
            isEditable
              ? {
                  accessibilityLabel: "Add part",
                  onPress: () => onOpenSheet({ kind: "partLine" }),
                }
              : undefined
          }
        >
          {lines.length === 0 && (
            <SectionMessage>No parts on this job.</SectionMessage>
          )}
          {lines.map((line) => (
            <PartLineRow
              key={line.id}
              line={line}
              isEditable={isEditable}
              isPriceEditable={isPriceEditable}
              onOpenSheet={onOpenSheet}
            />
          ))}
        </SectionCard>
      )}
    </QueryContent>
  );
});
