import { useNavigation } from "@react-navigation/native";

import { usePaywall } from "../context/PaywallProvider";
import { useShop } from "../context/ShopProvider";
import { hasJobCapacity } from "../domain/planLimits";
import { useActiveJobCount } from "./useJobs";

/** Returns a function that opens New job, or the paywall if the shop is at its job limit. */
export function useStartNewJob(vehicleId?: string): () => void {
  const navigation = useNavigation();
  const shop = useShop();
  const activeJobCount = useActiveJobCount();
  const { openPaywall } = usePaywall();

  function openNewJob(): void {
    navigation.navigate("NewJob", { vehicleId });
  }

  return () => {
    if (hasJobCapacity(shop, activeJobCount)) openNewJob();
    else openPaywall("jobLimit", openNewJob);
  };
}
