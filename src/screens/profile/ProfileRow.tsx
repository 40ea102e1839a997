import { MemberAvatar } from "../../components/MemberAvatar";
import { useCurrentMember } from "../../context/ShopProvider";
import { SettingsRow } from "../settings/SettingsRow";

export function ProfileRow() {
  const member = useCurrentMember();
  return (
    <SettingsRow
      page="profile"
      icon={<MemberAvatar memberId={member.id} size={52} />}
      title={member.name}
      value="Profile, sync and sign-out"
    />
  );
}
