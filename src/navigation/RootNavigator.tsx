import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { ServicesProvider } from "../context/ServicesProvider";
import { useSessionState } from "../context/SessionProvider";
import { useShopServicesLifecycle } from "../hooks/useShopServicesLifecycle";
import { LaunchScreen } from "../screens/launch/LaunchScreen";
import { SignInScreen } from "../screens/signIn/SignInScreen";
import { MembershipGate } from "./MembershipGate";
import { ShopGate } from "./ShopGate";

/** The session gate: sign-in, then joining or creating a shop, then the shop. */
export function RootNavigator() {
  const session = useSessionState();
  const services = useShopServicesLifecycle(
    session.status === "signedIn" ? session : null,
    session.status === "signedOut" ? session.deletedAccount?.userId : undefined,
  );

  function renderContent(): ReactNode {
    if (session.status === "signedOut")
      return <SignInScreen session={session} />;
    if (session.status === "signedIn" && !session.account.membership)
      return <MembershipGate session={session} />;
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
