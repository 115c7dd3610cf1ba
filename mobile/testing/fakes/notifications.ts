import { Platform } from 'react-native';

interface Content {
  title: string;
  body: string;
  data: object;
  identifier?: string;
}

const listeners = new Set<(response: object) => void>();
let lastResponse: object | null = null;
let hasChannel = false;

export const phoneNotifications = {
  /** What the user answers when asked. */
  willAllow: true,
  granted: false,
  /** What the tray holds now. */
  shown: [] as Content[],
  /** How many times the phone has sounded. */
  alerts: 0,
  tap(content: Content) {
    const response = { notification: { request: { content } } };
    lastResponse = response;
    listeners.forEach(listener => listener(response));
  },
  reset() {
    Object.assign(this, {
      willAllow: true,
      granted: false,
      shown: [],
      alerts: 0,
    });
    lastResponse = null;
    hasChannel = false;
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => (hasChannel = true);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
export const getPermissionsAsync = async () => ({
  granted: phoneNotifications.granted,
});

export async function requestPermissionsAsync() {
  // Android shows no prompt until there is a channel.
  if (Platform.OS === 'ios' || hasChannel) {
    phoneNotifications.granted = phoneNotifications.willAllow;
  }
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  if (Platform.OS === 'android') throw new Error('No Firebase project');
  return { type: 'ios', data: 'a1b2c3' };
}

export async function scheduleNotificationAsync({
  identifier,
  content,
}: {
  identifier?: string;
  content: Content;
}) {
  if (!phoneNotifications.granted) return;
  if (identifier) await dismissNotificationAsync(identifier);
  phoneNotifications.shown.push({ ...content, identifier });
  phoneNotifications.alerts += 1;
}

export async function dismissNotificationAsync(identifier: string) {
  phoneNotifications.shown = phoneNotifications.shown.filter(
    shown => shown.identifier !== identifier
  );
}

export async function dismissAllNotificationsAsync() {
  phoneNotifications.shown = [];
}

export function addNotificationResponseReceivedListener(
  listener: (response: object) => void
) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
