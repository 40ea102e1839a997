import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../context/ShopProvider";
import { calculatePowerGain, getRunName } from "../../../domain/dyno";
import { useDynoUnits } from "../../../hooks/useDynoRuns";
import { useMember } from "../../../hooks/useMembers";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import type { WithPendingState } from "../../../services/database/expressions";
import type { DynoRun } from "../../../types/api";
import { getFirstName, joinDetails } from "../../../utils/formatText";
import { LineValue } from "../LineValue";
import { GraphPhotoLink } from "../photos/GraphPhotoLink";
import type { SectionProps } from "../sectionProps";

interface Props extends Omit<SectionProps, "jobId"> {
  run: WithPendingState<DynoRun>;
  firstRun: DynoRun;
}

function PowerGainBadge({ run, firstRun }: Pick<Props, "run" | "firstRun">) {
  const { formatNumber } = useFormatters();
  const unit = useDynoUnits().power;
  const gain = calculatePowerGain(firstRun, run, unit);
  if (gain === 0) return null;
  const magnitude = `${formatNumber(Math.abs(gain))} ${unit.symbol}`;
  return gain > 0 ? (
    <Badge tone="success" icon="trending-up" label={`+${magnitude}`} />
  ) : (
    <Badge tone="warning" icon="trending-down" label={`−${magnitude}`} />
  );
}

export function DynoRunRow({ run, firstRun, isEditable, onOpenSheet }: Props) {
  const { formatNumber, formatPower, formatTorque } = useFormatters();
  const author = useMember(run.createdBy);
  const changeLabel = useRecentChangeLabel(run.id);
  return (
    <>
      <ListRow
        title={joinDetails(
          getRunName(run),
          formatPower(run.peakPowerKw),
          formatTorque(run.peakTorqueNm),
        )}
        subtitle={joinDetails(
          run.atRpm !== null && `At ${formatNumber(run.atRpm)} rpm`,
          run.note,
          changeLabel ?? (author && getFirstName(author.name)),
        )}
        trailing={
          <LineValue isPending={run.isPending}>
            <PowerGainBadge run={run} firstRun={firstRun} />
          </LineValue>
        }
        onPress={
          isEditable ? () => onOpenSheet({ kind: "dynoRun", run }) : undefined
        }
      />
      <GraphPhotoLink
        jobId={run.jobId}
        photoId={run.photoId}
        onOpenSheet={onOpenSheet}
      />
    </>
  );
}
