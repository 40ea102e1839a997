import { DisclosureIcon } from "../../components/DisclosureIcon";
import { ListRow } from "../../components/ListRow";
import { MemberAvatar } from "../../components/MemberAvatar";
import { Badge } from "../../components/Badge";
import { useCurrentMember } from "../../context/ShopProvider";
import type { Member } from "../../types/api";
import { ROLE_LABELS } from "../../utils/formatText";

interface Props {
  member: Member;
  /** Omit it where the member cannot be changed. */
  onPress?(): void;
}

export function MemberRow({ member, onPress }: Props) {
  const isSelf = useCurrentMember().id === member.id;
  return (
    <ListRow
      leading={<MemberAvatar memberId={member.id} size={40} />}
      title={member.name}
      subtitle={ROLE_LABELS[member.role]}
      trailing={
        <>
          {isSelf && <Badge tone="brand" label="You" />}
          {onPress && <DisclosureIcon />}
        </>
      }
      onPress={onPress}
    />
  );
}
