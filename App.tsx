import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorBoundary } from "./src/components/AppErrorBoundary";
import { HorizontalSafeArea } from "./src/components/HorizontalSafeArea";
import { ToastOutlet } from "./src/components/ToastOutlet";
import { AdaptersContext } from "./src/context/AdaptersContext";
import { BrandThemeProvider } from "./src/context/BrandThemeProvider";
import { FeedbackProvider } from "./src/context/FeedbackProvider";
import { ModalStackProvider } from "./src/context/ModalStackProvider";
import { PushProvider } from "./src/context/PushProvider";
import { SessionProvider } from "./src/context/SessionProvider";
import { WindowInsetsProvider } from "./src/context/WindowInsetsProvider";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { fontAssets } from "./src/theme/fontAssets";
import type { Adapters } from "./src/types/adapters";

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <WindowProviders>
      <AdaptersContext value={adapters}>
        <BrandThemeProvider>
          <AppErrorBoundary>
            <FeedbackProvider>
              <SessionProvider>
                <PushProvider>
                  <HorizontalSafeArea>
                    <RootNavigator />
                  </HorizontalSafeArea>
                </PushProvider>
              </SessionProvider>
              <ToastOutlet />
            </FeedbackProvider>
          </AppErrorBoundary>
        </BrandThemeProvider>
      </AdaptersContext>
    </WindowProviders>
  );
}

function WindowProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <WindowInsetsProvider>
          <KeyboardProvider>
            <ModalStackProvider>{children}</ModalStackProvider>
          </KeyboardProvider>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
