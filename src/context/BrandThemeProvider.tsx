import { createContext, type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";

import { type Colors, createTheme, type Theme } from "../theme/createTheme";
import { DEFAULT_BRAND_COLOR } from "../theme/palette";
import { useRequiredContext } from "./useRequiredContext";

const BrandThemeContext = createContext<Theme | null>(null);

interface Props {
  brandColor?: string;
  children: ReactNode;
}

export function BrandThemeProvider({
  brandColor = DEFAULT_BRAND_COLOR,
  children,
}: Props) {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useMemo(
    () => createTheme(brandColor, colorScheme),
    [brandColor, colorScheme],
  );
  return <BrandThemeContext value={theme}>{children}</BrandThemeContext>;
}

export function useBrandTheme(): Theme {
  return useRequiredContext(BrandThemeContext, "BrandThemeProvider");
}

/** Returns a hook that calls `createStyles` once per theme. */
export function createStylesHook<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useBrandTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme.colors);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
