import { Button } from "@components/ui/Button";
import { Sheet } from "@components/ui/Sheet";
import { Tap } from "@components/ui/Tap";
import type { DatePickerProps } from "@context/services";
import { useColors, useScheme } from "@context/theme";
import { dayOf, formatClock, formatDay, noonOn } from "@domain/values/days";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";

/** Converts between the app's zoneless strings and the local-time Date objects of the native pickers. */
const CONVERTERS = {
  date: { toDate: noonOn, fromDate: dayOf, formatValue: formatDay },
  time: {
    // 2001-01-01 has no daylight saving transition, so every time of day exists.
    toDate: (time: string): Date => new Date(`2001-01-01T${time}:00`),
    fromDate: (date: Date): string => date.toTimeString().slice(0, 5),
    formatValue: formatClock,
  },
};

interface IosPickerSheetProps extends Pick<DatePickerProps, "label" | "mode"> {
  initialDate: Date;
  onConfirm(date: Date): void;
  onClose(): void;
}

/** The iOS picker is an inline view, not a dialog, so it needs a sheet. */
function IosPickerSheet({ label, mode, initialDate, onConfirm, onClose }: IosPickerSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const scheme = useScheme();
  const { accent } = useColors();
  return (
    <Sheet title={label} onClose={onClose} footer={<Button label="Done" onPress={() => onConfirm(date)} />}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        themeVariant={scheme}
        accentColor={accent}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
}

export function DatePicker({ label, mode, value, onChange, children }: DatePickerProps): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { toDate, fromDate, formatValue } = CONVERTERS[mode];
  const initialDate = value ? toDate(value) : new Date();

  function confirmDate(date: Date): void {
    setSheetOpen(false);
    onChange(fromDate(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === "ios") {
      setSheetOpen(true);
    } else {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => confirmDate(date),
      });
    }
  }

  return (
    <>
      <Tap aria-label={label} aria-valuetext={value ? formatValue(value) : undefined} onPress={openPicker}>
        {children}
      </Tap>
      {isSheetOpen && (
        <IosPickerSheet
          label={label}
          mode={mode}
          initialDate={initialDate}
          onConfirm={confirmDate}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
