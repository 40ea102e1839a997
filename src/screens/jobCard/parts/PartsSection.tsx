import { memo } from "react";

import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { useCurrentMember } from "../../../context/ShopProvider";
import { canSetPrice } from "../../../domain/permissions";
import { countUnpricedLines } from "../../../domain/totals";
import { usePartLines } from "../../../hooks/usePartLines";
import type { WithPendingState } from "../../../services/database/expressions";
import type { PartLine } from "../../../types/api";
import type { SectionProps } from "../sectionProps";
import { PartLineRow } from "./PartLineRow";
import { useFrozenOrder } from "./useFrozenOrder";
import { usePriceFocus } from "./usePriceFocus";

/** Finds the unpriced line after the unpriced `line`, wrapping to the first. */
function findNextUnpricedLine(
  lines: PartLine[],
  line: PartLine,
): PartLine | undefined {
  if (line.unitPrice !== null) return undefined;
  const index = lines.indexOf(line);
  return [...lines.slice(index + 1), ...lines.slice(0, index)].find(
    ({ unitPrice }) => unitPrice === null,
  );
}

export const PartsSection = memo(function PartsSection({
  jobId,
  ...cardProps
}: SectionProps) {
  const query = usePartLines(jobId);
  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(lines) => <PartsCard lines={lines} {...cardProps} />}
    </QueryContent>
  );
});

interface PartsCardProps extends Omit<SectionProps, "jobId"> {
  lines: WithPendingState<PartLine>[];
}

function PartsCard({ lines, isEditable, onOpenSheet }: PartsCardProps) {
  const isPriceEditable = canSetPrice(useCurrentMember()) && isEditable;
  const { priceFocus, isPriceFocused } = usePriceFocus();
  // A colleague's change must not move the focused input.
  const visibleLines = useFrozenOrder(lines, isPriceFocused);
  const unpricedCount = countUnpricedLines(lines);
  return (
    <SectionCard
      icon="cube"
      title="Parts"
      summary={
        isPriceEditable && unpricedCount > 0
          ? `${unpricedCount} to price`
          : String(lines.length || "")
      }
      addAction={
        isEditable
          ? {
              accessibilityLabel: "Add part",
              onPress: () => onOpenSheet({ kind: "partLine" }),
            }
          : undefined
      }
    >
      {visibleLines.length === 0 && (
        <SectionMessage>No parts on this job.</SectionMessage>
      )}
      {visibleLines.map((line) => (
        <PartLineRow
          key={line.id}
          line={line}
          isEditable={isEditable}
          isPriceEditable={isPriceEditable}
          nextUnpricedLineId={findNextUnpricedLine(visibleLines, line)?.id}
          priceFocus={priceFocus}
          onOpenSheet={onOpenSheet}
        />
      ))}
    </SectionCard>
  );
}
