import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { DatePicker } from "./DatePicker";

jest.useFakeTimers();

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function openPicker(mode: "date" | "time", value: string | null) {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <DatePicker label="Starts" mode={mode} value={value} onChange={onChange}>
        {null}
      </DatePicker>
    </SafeAreaInsetsContext>,
  );
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Starts" })));
  if (Platform.OS === "ios") await screen.findByRole("button", { name: "Done" });
  return onChange;
}

function getNativePickerProps() {
  return jest.mocked(Platform.OS === "ios" ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

function selectDate(date: Date) {
  act(() => getNativePickerProps().onValueChange({}, date));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));
}

test("opens on the stored day in local time", async () => {
  await openPicker("date", "2024-03-10");
  expect(getNativePickerProps().value.toDateString()).toBe("Sun Mar 10 2024");
});

test.each([
  ["date", "2024-12-31"],
  ["time", "23:05"],
] as const)("reports the selected %s without a time zone", async (mode, expected) => {
  const onChange = await openPicker(mode, null);
  selectDate(new Date(2024, 11, 31, 23, 5));
  expect(onChange).toHaveBeenCalledWith(expected);
});
