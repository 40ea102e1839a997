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
import type { PriceFocusState } from "./usePriceFocus";
import { useStableLines } from "./useStableLines";

type Props = SectionProps & PriceFocusState;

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
}: Props) {
  const query = usePartLines(jobId);
  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(lines) => <PartsCard lines={lines} {...cardProps} />}
    </QueryContent>
  );
});

interface PartsCardProps extends Omit<Props, "jobId"> {
  lines: WithPendingState<PartLine>[];
}

function PartsCard({
  lines,
  isEditable,
  priceFocus,
  focusedLineId,
  lastFocusedLineId,
  onOpenSheet,
}: PartsCardProps) {
  const isPriceEditable = canSetPrice(useCurrentMember()) && isEditable;
  const visibleLines = useStableLines(lines, focusedLineId);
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
          isLastPriceOffered={line.id === lastFocusedLineId}
          nextUnpricedLineId={findNextUnpricedLine(visibleLines, line)?.id}
          priceFocus={priceFocus}
          onOpenSheet={onOpenSheet}
        />
      ))}
    </SectionCard>
  );
}
