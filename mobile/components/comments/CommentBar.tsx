import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Notice } from "../ui/Notice";
import { StickyBottomBar } from "../ui/StickyBottomBar";
import { OnSheet } from "../ui/surface";
import { CommentComposer } from "./CommentComposer";

interface Props {
  vehicleId: string;
  canComment: boolean;
}

/** Pins the composer to the bottom of the screen, above the keyboard. */
export function CommentBar({ vehicleId, canComment }: Props): ReactElement {
  return (
    <StickyBottomBar style={styles.bar}>
      <OnSheet value>
        {canComment ? (
          <CommentComposer vehicleId={vehicleId} />
        ) : (
          <Notice
            hue="neutral"
            icon="lock-outline"
            message="Comments are off while your garage is private."
          />
        )}
      </OnSheet>
    </StickyBottomBar>
  );
}

const styles = StyleSheet.create({ bar: { position: "absolute", left: 0, right: 0, bottom: 0 } });
