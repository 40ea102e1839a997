import type { ReactNode } from "react";

import { ConnectionPill } from "../../components/ConnectionPill";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderTitle, ScreenHeader } from "../../components/ScreenHeader";
import { useShop } from "../../context/ShopProvider";
import { useSettingsTab } from "./useSettingsTab";

export function SettingsTabLayout({ children }: { children: ReactNode }) {
  const shop = useShop();
  const { title } = useSettingsTab();
  return (
    <Screen>
      <ScreenHeader>
        <HeaderTitle overline={shop.name} title={title}>
          <ConnectionPill />
        </HeaderTitle>
      </ScreenHeader>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
