import { useState } from "react";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { MemberAvatar } from "../../components/MemberAvatar";
import { useCurrentMember } from "../../context/ShopProvider";
import { ROLE_LABELS } from "../../utils/formatText";
import { NotificationsCard } from "../notifications/NotificationsCard";
import { DeleteAccountRow } from "../account/DeleteAccountRow";
import { EditNameRow } from "../account/EditNameRow";
import { SignOutSheet } from "./SignOutSheet";
import { SyncCard } from "./SyncCard";

export function ProfileCards() {
  const member = useCurrentMember();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          leading={<MemberAvatar memberId={member.id} size={52} />}
          title={member.name}
          subtitle={member.email}
          trailing={<Badge tone="brand" label={ROLE_LABELS[member.role]} />}
        />
        <Divider isInset />
        <EditNameRow />
      </Card>
      <NotificationsCard />
      <SyncCard />
      <Card>
        <ListRow
          leading={<IconTile icon="log-out" isDestructive />}
          title="Sign out"
          titleColor="danger"
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <Divider isInset />
        <DeleteAccountRow />
      </Card>
      {isConfirmingSignOut && (
        <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}
