import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface Props {
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the whole app while it is mounted, including any open sheet. */
export function FullScreenOverlay({ label, onRequestClose, children }: Props): ReactElement {
  // iOS cannot present a Modal while a sibling Modal is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
