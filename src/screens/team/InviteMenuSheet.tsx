import { MenuSheet } from "../../components/sheet/MenuSheet";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { useTeamActions } from "../../hooks/useTeam";
import type { Member } from "../../types/api";

interface Props {
  invite: Member;
  onClose(): void;
}

export function InviteMenuSheet({ invite, onClose }: Props) {
  const { resendInvite, revokeInvite } = useTeamActions();
  const { showError, showToast } = useFeedback();
  const { requirePro } = usePaywall();

  function handleResend(): void {
    onClose();
    requirePro("team", () =>
      resendInvite(invite.id).then(
        () => showToast({ message: "A new invite is on its way" }),
        showError,
      ),
    );
  }

  function handleRevoke(): void {
    onClose();
    revokeInvite(invite.id).then(
      () => showToast({ message: "Invite revoked" }),
      showError,
    );
  }

  return (
    <MenuSheet
      title={invite.name}
      onClose={onClose}
      items={[
        {
          icon: "paper-plane",
          label: "Resend invite",
          description: "Sends a new code that lasts 7 days",
          onPress: handleResend,
        },
        {
          icon: "close-circle",
          label: "Revoke invite",
          description: "They won’t be able to join",
          isDestructive: true,
          onPress: handleRevoke,
        },
      ]}
    />
  );
}
