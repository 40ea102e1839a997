import type { ReactNode } from "react";

import { Screen, ScreenContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { useSettingsTab } from "./useSettingsTab";

export function SettingsTabLayout({ children }: { children: ReactNode }) {
  const { title } = useSettingsTab();
  return (
    <Screen>
      <ScreenHeader>
        <ShopHeaderTitle title={title} />
      </ScreenHeader>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
