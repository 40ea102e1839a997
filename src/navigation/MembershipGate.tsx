import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { useInviteRefresh } from "../hooks/useJoinShop";
import { CreateShopScreen } from "../screens/createShop/CreateShopScreen";
import { JoinShopScreen } from "../screens/joinShop/JoinShopScreen";
import type { SignedInState } from "../services/SessionManager";

type ScreenName = "createShop" | "joinShop";

/** Holds a user who has no shop until they join or create one. */
export function MembershipGate({ session }: { session: SignedInState }) {
  const { invites, formerShopName } = session.account;
  const defaultScreen =
    invites.length > 0 || formerShopName ? "joinShop" : "createShop";
  const [selectedScreen, setSelectedScreen] = useState<ScreenName | null>(null);
  const screenName = selectedScreen ?? defaultScreen;
  useInviteRefresh();

  useEffect(() => {
    if (Platform.OS !== "android" || screenName === defaultScreen) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        setSelectedScreen(null);
        return true;
      },
    );
    return () => subscription.remove();
  }, [screenName, defaultScreen]);

  return screenName === "joinShop" ? (
    <JoinShopScreen
      session={session}
      onCreateShop={() => setSelectedScreen("createShop")}
    />
  ) : (
    <CreateShopScreen
      session={session}
      onJoinShop={() => setSelectedScreen("joinShop")}
    />
  );
}
