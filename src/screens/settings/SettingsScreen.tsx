import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { SplitView } from "../../components/SplitView";
import { useCurrentMember } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import type { SettingsPageName } from "../../types/settings";
import { ProfileCards } from "../profile/ProfileCards";
import { SettingsList } from "./SettingsList";
import { SettingsNavigationContext } from "./SettingsNavigationContext";
import { SETTINGS_PAGES } from "./settingsPages";
import { SettingsTabLayout } from "./SettingsTabLayout";

/** The last tab: the shop's settings for an admin, and their profile for anyone else. */
export function SettingsScreen() {
  const member = useCurrentMember();
  if (hasRole(member, "admin")) return <AdminSettings />;
  return (
    <SettingsTabLayout>
      <ProfileCards />
    </SettingsTabLayout>
  );
}

function AdminSettings() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [selectedPage, setSelectedPage] = useState<SettingsPageName>("profile");
  const Page = SETTINGS_PAGES[selectedPage];

  function openPage(page: SettingsPageName): void {
    if (isWide) setSelectedPage(page);
    else navigation.navigate("SettingsPage", { page });
  }

  return (
    <SettingsNavigationContext
      value={{ selectedPage: isWide ? selectedPage : null, openPage }}
    >
      <SplitView
        list={
          <SettingsTabLayout>
            <SettingsList />
          </SettingsTabLayout>
        }
        detail={<Page />}
      />
    </SettingsNavigationContext>
  );
}
