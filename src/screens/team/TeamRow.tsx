import { useNavigation } from "@react-navigation/native";

import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useMembersWithStatus } from "../../hooks/useTeam";
import { formatCount, joinDetails } from "../../utils/formatText";

export function TeamRow() {
  const navigation = useNavigation();
  const memberCount = useMembersWithStatus("active").length;
  const inviteCount = useMembersWithStatus("invited").length;
  return (
    <ListRow
      leading={<IconTile icon="people" />}
      title="Team"
      subtitle={joinDetails(
        formatCount(memberCount, "member"),
        inviteCount > 0 && `${inviteCount} invited`,
      )}
      trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      onPress={() => navigation.navigate("Team")}
    />
  );
}
