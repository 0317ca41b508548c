import { Picker } from "@react-native-picker/picker";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { z } from "zod";
import { FormSheet } from "./FormSheet";
import { SelectField } from "./SelectField";
import { useForm } from "./useForm";

jest.useFakeTimers();

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const OPTIONS = [{ value: "brakes", label: "Brakes" }];
const schema = z.object({ category: z.string() });

function ChangedForm({ saving, onClose }: { saving: boolean; onClose(): void }) {
  const { control } = useForm(schema, { category: "" });
  return (
    <FormSheet title="Part" form={{ changed: true, saving, problem: null }} onClose={onClose}>
      <SelectField control={control} name="category" label="Category" options={OPTIONS} />
    </FormSheet>
  );
}

function renderChangedForm({ saving = false } = {}) {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <QueryClientProvider client={new QueryClient()}>
        <ChangedForm saving={saving} onClose={onClose} />
      </QueryClientProvider>
    </SafeAreaInsetsContext>,
  );
  return onClose;
}

test("a changed form closes once the discard is confirmed", async () => {
  const onClose = renderChangedForm();
  fireEvent.press(await screen.findByRole("button", { name: "Close" }));
  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("a form cannot be closed while it is saving", async () => {
  const onClose = renderChangedForm({ saving: true });
  fireEvent.press(await screen.findByRole("button", { name: "Close" }));
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test("a picker inside the sheet displays the selected value", async () => {
  renderChangedForm();
  if (Platform.OS === "ios") fireEvent.press(await screen.findByRole("button", { name: "Category" }));
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "brakes");
  await waitFor(() => expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe("brakes"));
});
