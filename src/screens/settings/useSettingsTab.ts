import type { IconName } from "../../components/Icon";
import { useCurrentMember } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";

interface SettingsTab {
  title: string;
  focusedIcon: IconName;
  icon: IconName;
}

/** Mechanics get Profile in place of Settings. */
export function useSettingsTab(): SettingsTab {
  return hasRole(useCurrentMember(), "front_desk")
    ? { title: "Settings", focusedIcon: "settings", icon: "settings-outline" }
    : {
        title: "Profile",
        focusedIcon: "person-circle",
        icon: "person-circle-outline",
      };
}
