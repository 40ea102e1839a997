import type { ReactNode } from "react";

import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import {
  HeaderBar,
  HeaderTitle,
  ScreenHeader,
} from "../../components/ScreenHeader";
import { useSettingsNavigation } from "./SettingsNavigationContext";

interface Props {
  title: string;
  /** The page's main actions, as `FooterButton`s. */
  footer?: ReactNode;
  /** A scrolling column of cards. */
  children: ReactNode;
}

/** The layout of a settings page, as its own screen or beside the list. */
export function SettingsPage({ title, footer, children }: Props) {
  const { closePage } = useSettingsNavigation();
  return (
    <Screen>
      <ScreenHeader>
        {closePage ? (
          <HeaderBar title={title} onBack={closePage} />
        ) : (
          <HeaderTitle overline="Settings" title={title} />
        )}
      </ScreenHeader>
      <ScreenContent>{children}</ScreenContent>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
