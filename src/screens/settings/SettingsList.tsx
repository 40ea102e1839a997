import { Card } from "../../components/Card";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { ProfileRow } from "../profile/ProfileRow";
import { BrandingRow } from "./branding/BrandingRow";
import { CatalogueRow } from "./catalogue/CatalogueRow";
import { TeamRow } from "../team/TeamRow";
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
        <ShopDetailsRow />
        <BrandingRow />
        <RegionRow />
        <TeamRow />
      </SettingsGroup>
      <SettingsGroup title="Invoices">
        <RatesRow />
        <NumberingRow />
        <PaymentRow />
      </SettingsGroup>
      <SettingsGroup title="Integrations">
        <CatalogueRow />
      </SettingsGroup>
      <SettingsGroup title="Customers">
        <SmsRow />
      </SettingsGroup>
      <SettingsGroup title="Plan">
        <SubscriptionRow />
      </SettingsGroup>
    </>
  );
}
