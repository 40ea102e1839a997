import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { useInviteRefresh } from "../hooks/useJoinShop";
import { useOnboardingDrafts } from "../hooks/useOnboardingDrafts";
import { CreateShopScreen } from "../screens/createShop/CreateShopScreen";
import { JoinShopScreen } from "../screens/joinShop/JoinShopScreen";
import { LaunchScreen } from "../screens/launch/LaunchScreen";
import type { SignedInState } from "../services/SessionManager";

type ScreenName = "createShop" | "joinShop";

/** Holds a user who has no shop until they join or create one. */
export function MembershipGate({ session }: { session: SignedInState }) {
  const { invites, formerShopName, userId } = session.account;
  const drafts = useOnboardingDrafts(userId);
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

  if (!drafts) return <LaunchScreen />;
  return screenName === "joinShop" ? (
    <JoinShopScreen
      session={session}
      onCreateShop={() => setSelectedScreen("createShop")}
    />
  ) : (
    <CreateShopScreen
      session={session}
      drafts={drafts}
      onJoinShop={() => setSelectedScreen("joinShop")}
    />
  );
}
