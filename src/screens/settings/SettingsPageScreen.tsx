import { useEffect } from "react";

import { useCurrentMember } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";
import type { ScreenProps } from "../../types/navigation";
import { SettingsNavigationContext } from "./SettingsNavigationContext";
import { SETTINGS_PAGES } from "./settingsPages";

/** One settings page as a stacked screen. It closes if the member stops being an admin. */
export function SettingsPageScreen({
  navigation,
  route,
}: ScreenProps<"SettingsPage">) {
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const Page = SETTINGS_PAGES[route.params.page];

  useEffect(() => {
    if (!isAdmin) navigation.popTo("Tabs");
  }, [isAdmin, navigation]);

  return (
    <SettingsNavigationContext
      value={{
        selectedPage: null,
        openPage: (page) => navigation.push("SettingsPage", { page }),
        closePage: navigation.goBack,
      }}
    >
      <Page />
    </SettingsNavigationContext>
  );
}
