import { createContext, type ReactNode } from "react";
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { useRequiredContext } from "./useRequiredContext";

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

export function WindowInsetsProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <WindowInsetsContext value={insets}>{children}</WindowInsetsContext>;
}

/**
 * The safe area of the whole window, for modals. `useSafeAreaInsets` has no bottom
 * inset inside `SplitView`, but a modal opened there also covers the tab bar.
 */
export function useWindowInsets(): EdgeInsets {
  return useRequiredContext(WindowInsetsContext, "WindowInsetsProvider");
}
