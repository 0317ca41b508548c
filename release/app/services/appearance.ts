import { useThemeChoice } from "@context/theme";
import { Appearance } from "react-native";

function applyThemeChoice(): void {
  const { choice } = useThemeChoice.getState();
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}

/** Makes native UI, such as Android's picker dialogs and the iOS share sheet, follow the app's theme setting. */
export function syncNativeAppearance(): void {
  applyThemeChoice();
  useThemeChoice.subscribe(applyThemeChoice);
}
