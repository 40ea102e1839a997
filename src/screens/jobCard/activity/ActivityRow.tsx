import { memo } from "react";

import { ListRow } from "../../../components/ListRow";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { useFormatters, useMembers } from "../../../context/ShopProvider";
import { useIsJustNow } from "../../../hooks/useIsJustNow";
import { useMember } from "../../../hooks/useMembers";
import type { ActivityEntry } from "../../../types/api";
import { describeActivity } from "../../../utils/describeActivity";
import { abbreviateName, joinDetails } from "../../../utils/formatText";

export const ActivityRow = memo(function ActivityRow({
  entry,
}: {
  entry: ActivityEntry;
}) {
  const formatters = useFormatters();
  const members = useMembers();
  const actor = useMember(entry.actorId);
  const isJustNow = useIsJustNow(entry.changedAt);
  return (
    <ListRow
      leading={<MemberAvatar memberId={entry.actorId} />}
      title={describeActivity(entry, members, formatters)}
      subtitle={joinDetails(
        actor && abbreviateName(actor.name),
        isJustNow ? "Just now" : formatters.formatDayAndTime(entry.changedAt),
      )}
    />
  );
});
