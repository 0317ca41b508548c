import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice } from "../ui/Notice";
import { BottomBar } from "../ui/Screen";
import { OnSheet } from "../ui/surface";
import { CommentComposer } from "./CommentComposer";

interface Props {
  vehicleId: string;
  canComment: boolean;
}

/** Pins the composer to the bottom of the screen, above the keyboard. */
export function CommentBar({ vehicleId, canComment }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: Math.max(0, bottom - 12) }} style={styles.bar}>
      <OnSheet value>
        <BottomBar>
          {canComment ? (
            <CommentComposer vehicleId={vehicleId} />
          ) : (
            <Notice
              hue="neutral"
              icon="lock-outline"
              message="Comments are off while your garage is private."
            />
          )}
        </BottomBar>
      </OnSheet>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ bar: { position: "absolute", left: 0, right: 0, bottom: 0 } });
