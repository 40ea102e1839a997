import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { useFormatters, useShop } from "../../../context/ShopProvider";
import { calculatePowerGain, getRunName } from "../../../domain/dyno";
import { useDynoUnits } from "../../../hooks/useDynoRuns";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useMember } from "../../../hooks/useMembers";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import type { WithPendingState } from "../../../services/database/expressions";
import type { DynoRun } from "../../../types/api";
import { getFirstName, joinDetails } from "../../../utils/formatText";
import { LineValue } from "../LineValue";
import type { SectionProps } from "../sectionProps";
import { GraphPhotoLink } from "./GraphPhotoLink";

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
  const { powerUnit } = useShop();
  // Peaks in hp and lb-ft are too long to share the title's line on most phones.
  const isTorqueInTitle = !useIsNarrowLayout() && powerUnit === "kw";
  const torque = formatTorque(run.peakTorqueNm);
  return (
    <>
      <ListRow
        title={joinDetails(
          getRunName(run),
          formatPower(run.peakPowerKw),
          isTorqueInTitle && torque,
        )}
        subtitle={joinDetails(
          run.atRpm !== null && `At ${formatNumber(run.atRpm)} rpm`,
          !isTorqueInTitle && torque,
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
