import { PaywallProvider } from "../context/PaywallProvider";
import { ShopProvider } from "../context/ShopProvider";
import { useShopData } from "../hooks/useShopData";
import { FirstSyncScreen } from "../screens/launch/FirstSyncScreen";
import { LaunchScreen } from "../screens/launch/LaunchScreen";
import { Paywall } from "../screens/paywall/Paywall";
import { PurchaseRecovery } from "../screens/paywall/PurchaseRecovery";
import { StackNavigator } from "./StackNavigator";

/** Holds the app back until this device has the whole shop. */
export function ShopGate() {
  const { data: shopData, error } = useShopData();
  if (error) throw error;
  if (shopData === undefined) return <LaunchScreen />;
  if (shopData === null) return <FirstSyncScreen />;
  return (
    <ShopProvider shopData={shopData}>
      <PaywallProvider paywall={<Paywall />}>
        <StackNavigator />
        <PurchaseRecovery />
      </PaywallProvider>
    </ShopProvider>
  );
}
