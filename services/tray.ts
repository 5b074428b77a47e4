import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage } from './push';

const CHANNEL = 'updates';

async function mayShow(): Promise<boolean> {
  // Android offers the permission only once a channel exists.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, { name: 'Updates', importance: AndroidImportance.HIGH });
  }
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
}

/** Shows a message as the phone's own notification, asking leave with the first. False when it may not. */
export async function showInTray(message: PushMessage): Promise<boolean> {
  if (!(await mayShow())) return false;
  await scheduleNotificationAsync({
    content: { title: message.title, body: message.body, data: { message } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Opens the tray for one sign-in. Closing it clears it, as the next member must not read these. */
export function openTray(onTap: (message: PushMessage) => void): () => void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const taps = addNotificationResponseReceivedListener(({ notification }) => {
    const message = notification.request.content.data?.message;
    if (message) onTap(message as PushMessage);
  });
  return () => {
    taps.remove();
    void dismissAllNotificationsAsync();
  };
}
