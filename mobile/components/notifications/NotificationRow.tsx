import { CARD_PADDING, RADIUS } from "@constants/layout";
import { NOTIFICATION_STYLES } from "@constants/notifications";
import { themedStyles } from "@context/theme";
import { buildMessage } from "@domain/notifications/message";
import type { Notification } from "@domain/notifications/notification";
import { getNotificationRoute } from "@domain/notifications/route";
import { formatAge } from "@domain/values/age";
import { markNotificationRead } from "@lib/notifications/notifications";
import { useGarage } from "@lib/vehicles/garage";
import { useNow } from "@utils/useNow";
import { compact, noop } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, IconTile } from "../ui/Icon";
import { Column, square } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleThumbnail } from "../vehicles/VehicleCover";

const ICON_SIZE = 44;

interface Props {
  notification: Notification;
}

function openNotification(notification: Notification): void {
  // A failure must not block navigation. The row then stays unread.
  if (!notification.read) markNotificationRead(notification.id).catch(noop);
  router.navigate(getNotificationRoute(notification));
}

function NotificationIcon({ notification: { kind, actor_handle, actor_avatar_url } }: Props): ReactElement {
  const styles = useStyles();
  const { icon, hue } = NOTIFICATION_STYLES[kind];
  if (hue || !actor_handle) return <IconTile name={icon} hue={hue} size={ICON_SIZE} round />;
  return (
    <View>
      <Avatar handle={actor_handle} url={actor_avatar_url} size={ICON_SIZE} />
      <View style={styles.badge}>
        <Icon name={icon} size={12} tone="white" />
      </View>
    </View>
  );
}

export function NotificationRow({ notification }: Props): ReactElement {
  const styles = useStyles();
  const { headline, details } = buildMessage(notification);
  const [lead, verb, object] = headline;
  const age = formatAge(notification.created_at, useNow());
  const ownVehicle = useGarage().data?.find(({ id }) => id === notification.target_id);
  return (
    <Tap
      role="link"
      aria-label={compact([!notification.read && "Unread", headline.join(" "), ...details, age]).join(", ")}
      style={styles.row}
      onPress={() => openNotification(notification)}
    >
      {!notification.read && <View style={styles.unreadDot} />}
      <NotificationIcon notification={notification} />
      <Column grow gap={2}>
        <Text variant="strong" numberOfLines={3}>
          {lead}
          {verb && <Text tone="text2"> {verb} </Text>}
          {object}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="detail" tone="text2" numberOfLines={2}>
            {detail}
          </Text>
        ))}
        <Text variant="detail" tone="text3">
          {age}
        </Text>
      </Column>
      {ownVehicle ? (
        <VehicleThumbnail vehicle={ownVehicle} size={48} />
      ) : (
        <Icon name="chevron-right" tone="text3" />
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 18,
    paddingRight: CARD_PADDING,
    paddingVertical: 12,
  },
  unreadDot: { ...square(7, RADIUS.full), position: "absolute", left: 6, backgroundColor: colors.blue },
  badge: {
    ...square(22, RADIUS.full),
    position: "absolute",
    right: -5,
    bottom: -4,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
