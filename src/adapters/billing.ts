import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { loadStoreBillingModule } from "../../modules/store-billing";
import { createStoreBilling } from "./storeBilling";

export const billing = createStoreBilling({
  store: Platform.OS === "ios" ? "app_store" : "play_store",
  loadModule: loadStoreBillingModule,
  openUrl: openURL,
});
