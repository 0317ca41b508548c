import { getHueTones, type Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { getServices } from "@context/services";
import { useColors } from "@context/theme";
import { useOnline } from "@lib/data/connection";
import { shownData, type Loadable } from "@lib/data/loadable";
import { useIosAnnouncement } from "@utils/useIosAnnouncement";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  hue: Hue;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): unknown };
}

/** A tinted strip that says how things stand. */
export function Notice({ hue, icon, title, message, action }: Props): ReactElement {
  const { foreground, background } = getHueTones(hue);
  return (
    <Row
      role={hue === "red" ? "alert" : "status"}
      aria-live="polite"
      gap={10}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} tone={foreground} />
      <Row grow wrap align="baseline" style={styles.words}>
        {title && (
          <Text variant="strong" tone={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title ? "detail" : "detailStrong"} tone={foreground}>
          {message}
        </Text>
      </Row>
      {action && (
        <Tap drawnSize={20} onPress={() => void action.onPress()}>
          <Text variant="strong" tone={foreground}>
            {action.label}
          </Text>
        </Tap>
      )}
    </Row>
  );
}

export function Problem({ message }: { message: string | null | undefined }): ReactElement | null {
  useIosAnnouncement(message);
  return message ? <Notice hue="red" icon="alert-circle-outline" message={message} /> : null;
}

/** Says why a feature needs a permission that was denied, and leads to where it can be given. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const action = { label: "Open settings", onPress: () => getServices().openSettings() };
  return <Notice hue="amber" icon="lock-outline" message={message} action={action} />;
}

/** Says when what a screen shows is a saved copy: offline, or after a refresh that failed. */
export function ConnectionBanner({ source }: { source: Loadable<unknown> }): ReactElement | null {
  const online = useOnline();
  const hasCopy = shownData(source) !== undefined;
  if (online && !(source.error && hasCopy)) return null;
  return (
    <Notice
      hue="amber"
      icon="wifi-off"
      title={online ? "Couldn't refresh" : "Offline"}
      message={hasCopy ? "Showing your saved copy" : "Nothing saved here yet"}
      action={{ label: "Retry", onPress: () => source.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 44, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.field },
  words: { rowGap: 0 },
});
