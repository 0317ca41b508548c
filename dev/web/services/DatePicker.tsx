import type { DatePickerProps } from "@context/services";
import type { CSSProperties, ReactElement } from "react";
import { View } from "react-native";

const INVISIBLE_COVER: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

/** The browser's own input, laid unseen over the app's field. */
export function DatePicker({ label, mode, value, onChange, children }: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ""}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={INVISIBLE_COVER}
      />
    </View>
  );
}
