import { Card } from "../../components/Card";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { ProfileRow } from "../profile/ProfileRow";
import { TeamRow } from "../team/TeamRow";
import { BrandingRow } from "./branding/BrandingRow";
import { CatalogueRow } from "./catalogue/CatalogueRow";
import { SettingsGroup } from "./SettingsGroup";
import {
  NumberingRow,
  PaymentRow,
  RatesRow,
  RegionRow,
  ShopDetailsRow,
} from "./shop/ShopRows";
import { SmsRow } from "./sms/SmsRow";
import { SubscriptionRow } from "./subscription/SubscriptionRow";

export function SettingsList() {
  return (
    <>
      <ReadOnlyBanner />
      <Card>
        <ProfileRow />
      </Card>
      <SettingsGroup title="Shop">
        <TeamRow />
        <ShopDetailsRow />
        <BrandingRow />
        <RegionRow />
      </SettingsGroup>
      <SettingsGroup title="Invoices">
        <RatesRow />
        <NumberingRow />
        <PaymentRow />
      </SettingsGroup>
      <SettingsGroup title="Integrations">
        <CatalogueRow />
        <SmsRow />
      </SettingsGroup>
      <SettingsGroup title="Plan">
        <SubscriptionRow />
      </SettingsGroup>
    </>
  );
}
