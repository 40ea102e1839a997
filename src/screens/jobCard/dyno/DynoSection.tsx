import { memo } from "react";

import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { useDynoRuns } from "../../../hooks/useDynoRuns";
import { formatCount } from "../../../utils/formatText";
import type { SectionProps } from "../sectionProps";
import { DynoChart } from "./DynoChart";
import { DynoRunRow } from "./DynoRunRow";

export const DynoSection = memo(function DynoSection({
  jobId,
  isEditable,
  onOpenSheet,
}: SectionProps) {
  const query = useDynoRuns(jobId);
  const addAction = {
    accessibilityLabel: "Add dyno run",
    onPress: () => onOpenSheet({ kind: "dynoRun" }),
  };
  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(runs) => {
        const [firstRun] = runs;
        return (
          <SectionCard
            icon="speedometer"
            title="Dyno"
            summary={firstRun && formatCount(runs.length, "run")}
            addAction={isEditable ? addAction : undefined}
          >
            {runs.length > 1 && <DynoChart runs={runs} />}
            {firstRun ? (
              [...runs].reverse().map((run) => (
                <ChangeHighlight key={run.id} recordId={run.id}>
                  <DynoRunRow
                    run={run}
                    firstRun={firstRun}
                    isEditable={isEditable}
                    onOpenSheet={onOpenSheet}
                  />
                </ChangeHighlight>
              ))
            ) : (
              <SectionMessage>No dyno runs on this job.</SectionMessage>
            )}
          </SectionCard>
        );
      }}
    </QueryContent>
  );
});
