import type { ComponentType } from "react";

import type { SettingsPageName } from "../../types/settings";
import { ProfilePage } from "../profile/ProfilePage";
import { TeamPage } from "../team/TeamPage";
import { BrandingPage } from "./branding/BrandingPage";
import { CataloguePage } from "./catalogue/CataloguePage";
import { NumberingPage } from "./shop/NumberingPage";
import { PaymentPage } from "./shop/PaymentPage";
import { RatesPage } from "./shop/RatesPage";
import { RegionPage } from "./shop/RegionPage";
import { ShopDetailsPage } from "./shop/ShopDetailsPage";
import { SmsPage } from "./sms/SmsPage";
import { SubscriptionPage } from "./subscription/SubscriptionPage";

/** Each renders a `SettingsPage`, and is opened by a `SettingsRow` in `SettingsList`. */
export const SETTINGS_PAGES: Record<SettingsPageName, ComponentType> = {
  branding: BrandingPage,
  catalogue: CataloguePage,
  numbering: NumberingPage,
  payment: PaymentPage,
  profile: ProfilePage,
  rates: RatesPage,
  region: RegionPage,
  shopDetails: ShopDetailsPage,
  sms: SmsPage,
  subscription: SubscriptionPage,
  team: TeamPage,
};
