import type { ComponentType } from "react";

import type { SettingsPageName } from "../../types/settings";
import { ProfilePage } from "../profile/ProfilePage";
import { RatesPage } from "./shop/RatesPage";

/** Each renders a `SettingsPage`, and is opened by a `SettingsRow` in `SettingsList`. */
export const SETTINGS_PAGES: Record<SettingsPageName, ComponentType> = {
  profile: ProfilePage,
  rates: RatesPage,
};
