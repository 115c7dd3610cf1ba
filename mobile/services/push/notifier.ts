import * as Notifications from 'expo-notifications';
import type { Notifier } from './types';

const CHANNEL_ID = 'messages';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for no permission, and shows nothing, without a channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  isSupported: true,
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async () => {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  // Android rejects until the app has a Firebase project.
  getDeviceToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      token => String(token.data),
      () => null
    ),
  show: async (_accountKey, { title, body, threadId }) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      // A thread's newest notification replaces its older one.
      identifier: threadId ?? undefined,
      content: { title, body, data: { threadId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onTap: listener => {
    const handle = (
      response: Notifications.NotificationResponse | null
    ): void => {
      const threadId = response?.notification.request.content.data.threadId;
      if (typeof threadId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(threadId);
    };
    // The tap that launched the app came before anyone was listening.
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },
  dismiss: (_accountKey, threadId) =>
    threadId
      ? Notifications.dismissNotificationAsync(threadId)
      : Notifications.dismissAllNotificationsAsync(),
};
