import { createContext } from "react";

import { useRequiredContext } from "../../context/useRequiredContext";
import type { SettingsPageName } from "../../types/settings";

interface SettingsNavigation {
  /** The page beside the list, or null where pages open as their own screen. */
  selectedPage: SettingsPageName | null;
  openPage(page: SettingsPageName): void;
  /** Undefined beside the list, where a page stays open. */
  closePage?(): void;
}

export const SettingsNavigationContext =
  createContext<SettingsNavigation | null>(null);

export function useSettingsNavigation(): SettingsNavigation {
  return useRequiredContext(
    SettingsNavigationContext,
    "SettingsNavigationContext",
  );
}
