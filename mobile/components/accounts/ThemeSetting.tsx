import { useThemeChoice, type ThemeChoice } from "@context/theme";
import type { ReactElement } from "react";
import { Segmented } from "../ui/Segmented";
import type { Option } from "../ui/options";

const THEMES: Option<ThemeChoice>[] = [
  { value: "dark", label: "Dark", icon: "weather-night" },
  { value: "light", label: "Light", icon: "white-balance-sunny" },
  { value: "system", label: "System", icon: "cellphone" },
];

export function ThemeSetting(): ReactElement {
  const { choice } = useThemeChoice();
  return (
    <Segmented
      label="Theme"
      options={THEMES}
      value={choice}
      onChange={(chosen) => useThemeChoice.setState({ choice: chosen })}
    />
  );
}
