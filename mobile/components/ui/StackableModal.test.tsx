import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Modal, Platform, Text, View } from "react-native";
import { IOS_PRESENTATION_DELAY_MS, StackableModal } from "./StackableModal";

jest.useFakeTimers();

function buildModal(label: string, nestedModal?: ReactNode, onRequestClose = jest.fn()) {
  return (
    <StackableModal key={label} label={label} onRequestClose={onRequestClose}>
      <Text>{label}</Text>
      {nestedModal}
    </StackableModal>
  );
}

function finishPresentation() {
  act(() => jest.advanceTimersByTime(IOS_PRESENTATION_DELAY_MS));
}

test("the innermost of three modals is displayed", () => {
  render(buildModal("Menu", buildModal("Report", buildModal("Discard"))));
  finishPresentation();
  expect(screen.getByText("Discard")).toBeOnTheScreen();
});

test("unmounting a nested modal also removes the modals above it", () => {
  render(buildModal("Menu", buildModal("Report", buildModal("Discard"))));
  finishPresentation();
  screen.rerender(buildModal("Menu"));
  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toEqual(["Menu"]);
});

test("the system's back action closes only the top modal", () => {
  const [closeForm, closeDiscard] = [jest.fn(), jest.fn()];
  render(buildModal("Form", buildModal("Discard", null, closeDiscard), closeForm));
  finishPresentation();
  fireEvent(screen.getByText("Discard"), Platform.OS === "ios" ? "accessibilityEscape" : "requestClose");
  expect(closeDiscard).toHaveBeenCalledTimes(1);
  expect(closeForm).not.toHaveBeenCalled();
});

if (Platform.OS === "ios") {
  test("nested modals share one native Modal", () => {
    render(buildModal("Form", buildModal("Discard")));
    finishPresentation();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test("a modal that replaces another is presented after the dismissal", () => {
    render(buildModal("Vehicle"), { wrapper: View });
    finishPresentation();
    screen.rerender(buildModal("Install"));
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    finishPresentation();
    expect(screen.getByText("Install")).toBeOnTheScreen();
  });
}
