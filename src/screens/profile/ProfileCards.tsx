import { useState } from "react";

import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { DeleteAccountRow } from "../account/DeleteAccountRow";
import { EditNameRow } from "../account/EditNameRow";
import { NotificationsCard } from "../notifications/NotificationsCard";
import { ProfileSummary } from "./ProfileSummary";
import { SignOutSheet } from "./SignOutSheet";
import { SyncCard } from "./SyncCard";

export function ProfileCards() {
  const isReadOnly = useIsReadOnly();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <Card>
        <DividedList>
          <ProfileSummary />
          {!isReadOnly && <EditNameRow />}
        </DividedList>
      </Card>
      <NotificationsCard />
      <SyncCard />
      <Card>
        <ListRow
          leading={<IconTile icon="log-out" />}
          title="Sign out"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </Card>
      <Card>
        <DeleteAccountRow />
      </Card>
      {isConfirmingSignOut && (
        <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}
