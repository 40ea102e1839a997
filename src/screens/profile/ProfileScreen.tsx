import { useState } from "react";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { ConnectionPill } from "../../components/ConnectionPill";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { MemberAvatar } from "../../components/MemberAvatar";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderTitle, ScreenHeader } from "../../components/ScreenHeader";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { ROLE_LABELS } from "../../utils/formatText";
import { SignOutSheet } from "./SignOutSheet";
import { SyncCard } from "./SyncCard";

export function ProfileScreen() {
  const shop = useShop();
  const member = useCurrentMember();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen>
      <ScreenHeader>
        <HeaderTitle overline={shop.name} title="Profile">
          <ConnectionPill />
        </HeaderTitle>
      </ScreenHeader>
      <ScreenContent>
        <Card>
          <ListRow
            leading={<MemberAvatar memberId={member.id} size={52} />}
            title={member.name}
            subtitle={member.email}
            trailing={<Badge tone="brand" label={ROLE_LABELS[member.role]} />}
          />
        </Card>
        <SyncCard />
        <Card>
          <ListRow
            leading={<IconTile icon="log-out" isDestructive />}
            title="Sign out"
            titleColor="danger"
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </Card>
      </ScreenContent>
      {isConfirmingSignOut && (
        <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </Screen>
  );
}
