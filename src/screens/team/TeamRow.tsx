import { useMembersWithStatus } from "../../hooks/useTeam";
import { formatCount, joinDetails } from "../../utils/formatText";
import { SettingsRow } from "../settings/SettingsRow";

export function TeamRow() {
  const memberCount = useMembersWithStatus("active").length;
  const inviteCount = useMembersWithStatus("invited").length;
  return (
    <SettingsRow
      page="team"
      icon="people"
      title="Team"
      value={joinDetails(
        formatCount(memberCount, "member"),
        inviteCount > 0 && `${inviteCount} invited`,
      )}
    />
  );
}
