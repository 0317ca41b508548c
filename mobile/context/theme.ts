import { PALETTES, type Palette, type Scheme } from "@constants/colors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { StyleSheet, useColorScheme } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemeChoice = Scheme | "system";

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useScheme(): Scheme {
  const { choice } = useThemeChoice();
  const system = useColorScheme() === "light" ? "light" : "dark";
  return choice === "system" ? system : choice;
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
