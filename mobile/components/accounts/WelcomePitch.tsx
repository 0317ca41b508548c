import picture from "@assets/images/welcome.jpg";
import { themedStyles, useColors } from "@context/theme";
import { useIsNarrow } from "@utils/useIsNarrow";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, Row } from "../ui/Layout";
import { LightStatusBar } from "../ui/LightStatusBar";
import { Logo } from "../ui/Logo";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

/** The welcome illustration and tagline. `children` are the sign-up and sign-in actions. */
export function WelcomePitch({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { photoShade } = useColors();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <Screen bleed>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.picture}>
          <Image
            source={picture}
            contentPosition="bottom"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={[`${photoShade}00`, photoShade]} style={styles.fade}>
            <Row gap={10}>
              <Logo />
              <Text variant="heading" tone="white">
                Wrenchfolio
              </Text>
            </Row>
          </LinearGradient>
        </View>
        <Column gap={24} style={[styles.content, { paddingBottom: bottom + 20 }]}>
          <Column gap={8}>
            <Text role="heading" variant={isNarrow ? "title" : "display"}>
              {"Every part.\nEvery milestone."}
            </Text>
            <Text variant="lead" tone="text2">
              Log your build, follow the ones you admire and meet the people behind them.
            </Text>
          </Column>
          <Column gap={10}>{children}</Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1 },
  picture: { flex: 1, minHeight: 240, justifyContent: "flex-end", backgroundColor: colors.photoShade },
  fade: { paddingHorizontal: 20, paddingTop: 40, paddingBottom: 12 },
  content: { paddingHorizontal: 20, paddingTop: 14 },
}));
