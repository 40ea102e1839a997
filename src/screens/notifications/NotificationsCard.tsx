import { Badge, type BadgeProps } from "../../components/Badge";
import { Card } from "../../components/Card";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePushRegistration, usePushStatus } from "../../context/PushProvider";
import { useCurrentMember } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";

const BADGES = {
  undetermined: { tone: "neutral", label: "Off" },
  denied: { tone: "warning", label: "Off" },
  registering: { tone: "neutral", label: "On" },
  registered: { tone: "success", label: "On" },
} satisfies Record<string, BadgeProps>;

export function NotificationsCard() {
  const member = useCurrentMember();
  const registration = usePushRegistration();
  const status = usePushStatus();
  const { showError } = useFeedback();

  function changePermission(): Promise<void> {
    return status === "undetermined"
      ? registration.requestPermission()
      : registration.openSystemSettings();
  }

  if (status === "loading") return null;
  const subtitles = {
    undetermined: "Tap to turn them on",
    denied: "Blocked on this device. Tap to allow them in Settings.",
    registering: "Waiting to connect",
    registered: hasRole(member, "front_desk")
      ? "Jobs and customer texts"
      : "Jobs assigned to you",
  };
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={status === "denied" ? "notifications-off" : "notifications"}
          />
        }
        title="Notifications"
        subtitle={subtitles[status]}
        trailing={
          <>
            <Badge {...BADGES[status]} />
            <DisclosureIcon />
          </>
        }
        onPress={() => changePermission().catch(showError)}
      />
    </Card>
  );
}
