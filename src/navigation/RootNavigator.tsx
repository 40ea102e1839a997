import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { ServicesProvider } from "../context/ServicesProvider";
import { useSessionState } from "../context/SessionProvider";
import { useShopServicesLifecycle } from "../hooks/useShopServicesLifecycle";
import { CreateShopScreen } from "../screens/createShop/CreateShopScreen";
import { LaunchScreen } from "../screens/launch/LaunchScreen";
import { SignInScreen } from "../screens/signIn/SignInScreen";
import { ShopGate } from "./ShopGate";

/** The session gate: sign-in, then shop creation, then the shop. */
export function RootNavigator() {
  const session = useSessionState();
  const services = useShopServicesLifecycle(
    session.status === "signedIn" ? session : null,
  );

  function renderContent(): ReactNode {
    if (session.status === "signedOut")
      return <SignInScreen isSessionExpired={session.isExpired} />;
    if (session.status === "signedIn" && !session.account.membership)
      return <CreateShopScreen session={session} />;
    if (!services) return <LaunchScreen />;
    return (
      <ServicesProvider services={services}>
        <ShopGate />
      </ServicesProvider>
    );
  }

  return (
    <>
      <StatusBar style="light" />
      {renderContent()}
    </>
  );
}
