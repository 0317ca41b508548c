import heavy from "@assets/fonts/Barlow-ExtraBold.ttf";
import regular from "@assets/fonts/Barlow-Regular.ttf";
import semibold from "@assets/fonts/Barlow-SemiBold.ttf";
import { FONTS } from "@constants/typography";
import { useColors, useScheme } from "@context/theme";
import { queryClient } from "@lib/data/queryClient";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ICON_FONT_FILES } from "../ui/Icon";
import { Toasts } from "../ui/Toasts";

const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.semibold]: semibold,
  [FONTS.heavy]: heavy,
  ...ICON_FONT_FILES,
};

/** What every screen stands on: fonts, theme, server state, gestures, the keyboard and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const dark = useScheme() === "dark";
  const { canvas } = useColors();
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider
            value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: canvas } }}
          >
            <StatusBar style={dark ? "light" : "dark"} />
            {children}
            <Toasts />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
