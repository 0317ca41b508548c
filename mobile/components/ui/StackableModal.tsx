import { Portal, PortalProvider } from "@gorhom/portal";
import { createContext, use, useEffect, useId, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";

/** iOS drops a presentation that starts while the previous Modal is still being dismissed. */
export const IOS_PRESENTATION_DELAY_MS = 50;

const IsInsideModalContext = createContext(false);

interface Props {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

function TransparentModal({ label, ...props }: Props): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} {...props} />;
}

function IosRootModal(props: Props): ReactElement | null {
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isPresented ? <TransparentModal {...props} /> : null;
}

/**
 * If two nested Modals unmount together, iOS dismisses only the inner one and the outer one blocks all touches
 * (facebook/react-native#23463). Nested instances are therefore layers in the outermost instance's Modal.
 */
function IosModal({ children, ...props }: Props): ReactElement {
  const isInsideModal = use(IsInsideModalContext);
  // The portal host renders its layers as an array.
  const layerKey = useId();
  // An input under a layer would otherwise keep the focus.
  useEffect(() => Keyboard.dismiss(), []);

  const layer = (
    <View
      key={layerKey}
      accessibilityViewIsModal
      onAccessibilityEscape={props.onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      <IsInsideModalContext value>
        <PortalProvider>{children}</PortalProvider>
      </IsInsideModalContext>
    </View>
  );
  return isInsideModal ? <Portal>{layer}</Portal> : <IosRootModal {...props}>{layer}</IosRootModal>;
}

/**
 * A transparent full-screen layer, open while it is mounted. To open one over another, render it as a descendant.
 * On iOS a descendant receives new `children` one render late, so keep a controlled input's state inside them.
 */
export function StackableModal(props: Props): ReactElement {
  return Platform.OS === "ios" ? <IosModal {...props} /> : <TransparentModal {...props} />;
}
