import { PALETTES, type Palette, type Scheme } from "@constants/colors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemeChoice = Scheme | "system";

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getSystemScheme(): Scheme {
  return Appearance.getColorScheme() === "light" ? "light" : "dark";
}

// One subscription for the app, instead of one per `useColorScheme` call, so that all components switch together.
const useSystemScheme = create(getSystemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(getSystemScheme()));

export function useScheme(): Scheme {
  const { choice } = useThemeChoice();
  const systemScheme = useSystemScheme();
  return choice === "system" ? systemScheme : choice;
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
