import { useNavigation } from "@react-navigation/native";

import { usePaywall } from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";

interface Notice {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Explains why a shop without the add-on cannot text, and what the member can do. */
export function useSmsDisabledNotice(): Notice {
  const navigation = useNavigation();
  const { requirePro } = usePaywall();
  const isPro = useShop().plan === "pro";
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const title = isPro ? "Texts are turned off" : "Texts come with Pro";

  function openSmsSettings(): void {
    requirePro("smsAddon", () =>
      navigation.navigate("SettingsPage", { page: "sms" }),
    );
  }

  if (!isAdmin) {
    return {
      title,
      message:
        "Ask your shop’s admin to turn on booking reminders and replies.",
    };
  }
  return {
    title,
    message:
      "Remind customers of their bookings, and answer their replies here.",
    action: {
      label: isPro ? "Set up texts" : "See Pro",
      onPress: openSmsSettings,
    },
  };
}
