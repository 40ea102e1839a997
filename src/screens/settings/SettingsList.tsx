import { Card } from "../../components/Card";
import { ProfileRow } from "../profile/ProfileRow";
import { SettingsGroup } from "./SettingsGroup";
import { RatesRow } from "./shop/ShopRows";

export function SettingsList() {
  return (
    <>
      <Card>
        <ProfileRow />
      </Card>
      <SettingsGroup title="Invoices">
        <RatesRow />
      </SettingsGroup>
    </>
  );
}
