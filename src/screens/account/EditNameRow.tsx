import { useState } from "react";

import { DisclosureIcon } from "../../components/DisclosureIcon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useCurrentMember } from "../../context/ShopProvider";
import { memberNameSchema } from "../../domain/teamSchemas";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useTeamActions } from "../../hooks/useTeam";
import { OwnNameField } from "./OwnNameField";

export function EditNameRow() {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="pencil" />}
        title="Edit name"
        trailing={<DisclosureIcon />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function EditNameSheet({ onClose }: { onClose(): void }) {
  const { name } = useCurrentMember();
  const { setOwnName } = useTeamActions();
  const form = useDraftForm({
    draftKey: "member/name",
    initialValues: { name },
    schema: memberNameSchema,
    onSubmit: setOwnName,
  });
  return (
    <FormSheet
      title="Edit name"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <OwnNameField autoFocus />
    </FormSheet>
  );
}
