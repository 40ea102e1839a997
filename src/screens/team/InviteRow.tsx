import { Badge, type BadgeProps } from "../../components/Badge";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { ListRow } from "../../components/ListRow";
import { useFormatters } from "../../context/ShopProvider";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useIsInviteExpired } from "../../hooks/useTeam";
import type { Member, Schemas } from "../../types/api";
import { joinDetails, ROLE_LABELS } from "../../utils/formatText";

const BADGES: Record<Schemas["MailStatus"] | "expired", BadgeProps> = {
  queued: { tone: "neutral", icon: "time-outline", label: "Sending" },
  sent: { tone: "success", icon: "checkmark", label: "Sent" },
  failed: { tone: "danger", icon: "alert-circle", label: "Not sent" },
  expired: { tone: "warning", label: "Expired" },
};

interface Props {
  invite: Member;
  /** Omit it where the invite cannot be changed. */
  onPress?(): void;
}

export function InviteRow({ invite, onPress }: Props) {
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const isExpired = useIsInviteExpired(invite);
  const status = isExpired ? "expired" : invite.mailStatus;
  const needsResend = status === "expired" || status === "failed";
  const expiry =
    invite.inviteExpiresAt && `until ${formatDate(invite.inviteExpiresAt)}`;
  return (
    <ListRow
      title={invite.name}
      subtitle={joinDetails(
        ROLE_LABELS[invite.role],
        needsResend ? onPress && "tap to resend" : expiry,
      )}
      trailing={
        <>
          {status && <Badge {...BADGES[status]} />}
          {onPress && !isNarrow && <DisclosureIcon />}
        </>
      }
      onPress={onPress}
    />
  );
}
