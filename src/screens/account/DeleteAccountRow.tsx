import { useState } from "react";

import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useMembersWithStatus } from "../../hooks/useTeam";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DeleteShopSheet } from "./DeleteShopSheet";

export function DeleteAccountRow() {
  const isOnlyMember = useMembersWithStatus("active").length === 1;
  const [isConfirming, setIsConfirming] = useState(false);
  const DeletionSheet = isOnlyMember ? DeleteShopSheet : DeleteAccountSheet;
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
