import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {alertTarget, type Notifier, type PushPermission} from './PushGateway';

const CHANNEL = 'alerts';

// Android 13 asks for the permission only once a channel exists.
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Low stock and feedback',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  permission: async () =>
    permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async deviceToken() {
    try {
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // Expo Go, or a build with no push credentials.
      return undefined;
    }
  },
  async show(alert) {
    // While the app is open it shows the alert itself, so the system only lists it.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: `${alert.shopId} ${alert.id}`,
      content: {
        title: alert.title,
        subtitle: alert.shopName,
        body: alert.body,
        data: alert,
      },
      trigger: Platform.OS === 'android' ? {channelId: CHANNEL} : null,
    });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
  onTap(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      const alert = alertTarget.safeParse(data);
      if (!alert.success) return;
      Notifications.clearLastNotificationResponse();
      handler(alert.data);
    }
    open(Notifications.getLastNotificationResponse());
    const listener =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};
