import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { Sheet } from "../../components/sheet/Sheet";

/** Replaces an action that the server would refuse with `last_admin`. */
export function OnlyAdminSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet
      title="You’re the only admin"
      onClose={onClose}
      footer={<FooterButton label="OK" onPress={onClose} />}
    >
      <AppText color="muted">
        A shop needs at least one admin. Make someone else an admin in Team
        before you change your role or leave.
      </AppText>
    </Sheet>
  );
}
