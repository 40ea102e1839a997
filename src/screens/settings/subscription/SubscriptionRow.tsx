import { useShop } from "../../../context/ShopProvider";
import { SettingsRow } from "../SettingsRow";
import { PLAN_NAMES } from "./subscriptionText";

export function SubscriptionRow() {
  const { plan } = useShop();
  return (
    <SettingsRow
      page="subscription"
      icon="ribbon"
      title="Subscription"
      value={PLAN_NAMES[plan]}
    />
  );
}
