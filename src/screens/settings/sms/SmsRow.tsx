import { useShop } from "../../../context/ShopProvider";
import { isSmsEnabled } from "../../../domain/sms";
import { formatCount } from "../../../utils/formatText";
import { SettingsRow } from "../SettingsRow";

export function SmsRow() {
  const shop = useShop();
  return (
    <SettingsRow
      page="sms"
      icon="chatbubbles"
      title="Text reminders"
      value={
        isSmsEnabled(shop)
          ? `On · ${formatCount(shop.reminderHours, "hour")} before`
          : "Off"
      }
      paywallReason="smsAddon"
    />
  );
}
