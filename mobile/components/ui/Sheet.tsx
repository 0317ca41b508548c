import { GUTTER, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { ShrinkableScrollView } from "./ShrinkableScrollView";
import { StackableModal } from "./StackableModal";
import { Text } from "./Text";
import { OnSheet } from "./surface";

const ENTRANCE_OFFSET = 120;
const SLIDE_TIMING = { duration: 180 };
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetProps {
  title: string;
  /** Drawn in place of the title. */
  header?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** For content that is its own list: the sheet takes a fixed height and does not scroll or pad it. */
  tall?: boolean;
  onClose(): void;
  children?: ReactNode;
}

function SheetPanel({ title, header, footer, tall, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, GUTTER);
  const offsetY = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that clears the home bar.
        keyboardVerticalOffset={GUTTER - paddingBottom}
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.sheet, tall && styles.tall, { paddingBottom }, offsetStyle]}>
          <OnSheet value>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.top}>
                <View style={styles.grip} />
                <Row gap={12} align="flex-start">
                  <Column grow>
                    {header ?? (
                      <Text role="heading" variant="heading">
                        {title}
                      </Text>
                    )}
                  </Column>
                  <IconButton label="Close" icon="close" size={32} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {tall ? (
              <Column grow>{children}</Column>
            ) : (
              <ShrinkableScrollView contentContainerStyle={styles.content}>{children}</ShrinkableScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </OnSheet>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** A bottom sheet, open while it is mounted. See `StackableModal` for opening one over another. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <StackableModal label={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </StackableModal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.sheetScrim },
  container: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: 430,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tall: { flex: 1, maxHeight: 680 },
  top: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 8,
    marginBottom: 14,
    borderRadius: 2,
    backgroundColor: colors.edge,
  },
  content: { paddingHorizontal: GUTTER, gap: 16 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 16, gap: 10 },
}));
