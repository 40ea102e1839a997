import { useState } from "react";

import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";
import { useIsOnlyAdmin, useMembersWithStatus } from "../../hooks/useTeam";
import { OnlyAdminSheet } from "../team/OnlyAdminSheet";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DeleteShopSheet } from "./DeleteShopSheet";

export function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="trash" isDestructive />}
        title="Delete account"
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeletionSheet({ onClose }: { onClose(): void }) {
  const { plan } = useShop();
  const member = useCurrentMember();
  const isOnlyMember = useMembersWithStatus("active").length === 1;
  const isOnlyAdmin = useIsOnlyAdmin(member);
  if (isOnlyMember) return <DeleteShopSheet onClose={onClose} />;
  if (isOnlyAdmin) return <OnlyAdminSheet onClose={onClose} />;
  return (
    <DeleteAccountSheet
      mayOwnSubscription={plan === "pro" && hasRole(member, "admin")}
      onClose={onClose}
    />
  );
}
