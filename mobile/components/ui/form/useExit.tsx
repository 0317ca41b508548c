import { goBack } from "@utils/navigation";
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState, type ReactElement } from "react";
import { DiscardSheet } from "./DiscardSheet";

export interface Exit {
  /** Leaves without asking, after a save or a deletion: back, unless told another way. Only the first call counts. */
  leave(navigate?: () => void): void;
  /** The question, while it is being asked. */
  question: ReactElement | null;
}

/** Asks before a changed form is left by any route: the header, a swipe or Android's back button. */
export function useExit(changed: boolean): Exit {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const left = useRef(false);

  usePreventRemove(changed, ({ data }) =>
    left.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave(navigate = goBack) {
      if (left.current) return;
      left.current = true;
      // A slow save can end after its form was discarded, and must not then close some other screen.
      if (navigation.isFocused()) navigate();
    },
    question: held && (
      <DiscardSheet onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
    ),
  };
}
