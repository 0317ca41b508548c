import { useFlashListContext } from "@shopify/flash-list";
import { render, screen } from "@testing-library/react-native";
import { ListCell } from "./ListCell";

const LAYOUTS = [{ x: 0, y: 0, width: 390, height: 60 }];

function sendLayoutEvent(index: number) {
  jest
    .mocked(useFlashListContext)
    .mockReturnValue({ getRef: () => ({ getLayout: (row: number) => LAYOUTS[row] }) });
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={index} onLayout={onLayout} />);
  screen.getByTestId("cell").props.onLayout({});
  return onLayout;
}

test("the layout event of an existing row is forwarded", () => {
  expect(sendLayoutEvent(0)).toHaveBeenCalled();
});

test("the layout event of a removed row is dropped", () => {
  expect(sendLayoutEvent(LAYOUTS.length)).not.toHaveBeenCalled();
});
