import { GUTTER, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { OnSheet } from "./surface";

const RISE = { distance: 120, timing: { duration: 180 } };
const DRAG_TO_CLOSE = 80;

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

/** A bottom sheet, open while it is mounted. A sheet over a sheet must be its child, or iOS will not show it. */
export function Sheet({ title, header, footer, tall, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE.distance);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, RISE.timing)), [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0, RISE.timing));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + 24 }]}>
          <Animated.View
            style={[
              styles.sheet,
              tall && styles.tall,
              { paddingBottom: Math.max(insets.bottom, GUTTER) },
              dropped,
            ]}
          >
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
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </OnSheet>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.sheetScrim },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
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
