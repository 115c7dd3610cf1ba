import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RegisterDeviceBody } from '@voicemail/contract';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createSignal } from '../../utils/signal';
import type { Api } from '../api';
import { accountStorageKey } from '../storage/accountStorage';
import {
  findUnannounced,
  pushMessageOf,
  recordAnnouncement,
} from './announcements';
import { backgroundTask } from './backgroundTask';
import { notifier } from './notifier';
import type { LocalPushService, PushMessage, PushStatus } from './types';

const LOCAL_TOKEN_KEY = 'push.localToken';

async function localToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(LOCAL_TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(LOCAL_TOKEN_KEY, token);
  return token;
}

async function registerDevice(api: Api): Promise<void> {
  await api.registerDevice({
    token: (await notifier.getDeviceToken()) ?? (await localToken()),
    platform: Platform.OS as RegisterDeviceBody['platform'],
  });
}

export function createLocalPush(
  api: Api,
  accountKey: string
): LocalPushService {
  const mutedKey = accountStorageKey(accountKey, 'notificationsMuted');
  const messages = createSignal<PushMessage>();
  let hasCaughtUp = false;
  let lastTurn = Promise.resolve();

  /** Announcements take turns at their record. Unread dots don't depend on one. */
  function inTurn(work: () => Promise<void>): void {
    lastTurn = lastTurn.then(work).catch(() => {});
  }

  async function getStatus(): Promise<PushStatus> {
    if (!notifier.isSupported) return 'unsupported';
    const isMuted = (await AsyncStorage.getItem(mutedKey)) === 'true';
    return !isMuted && (await notifier.isPermitted()) ? 'on' : 'off';
  }

  return {
    worksWhenClosed: backgroundTask.isSupported,
    requestPermission: notifier.requestPermission,
    register: async () => {
      await Promise.all([backgroundTask.start(), registerDevice(api)]);
    },
    unregister: async () => {
      await Promise.all([backgroundTask.stop(), notifier.dismiss(accountKey)]);
    },
    getStatus,
    setMuted: async muted => {
      await AsyncStorage.setItem(mutedKey, String(muted));
      if (muted) await backgroundTask.stop();
    },
    onMessage: messages.subscribe,
    show: async message => {
      if ((await getStatus()) === 'on')
        await notifier.show(accountKey, message);
    },
    onTap: notifier.onTap,
    dismiss: threadId => inTurn(() => notifier.dismiss(accountKey, threadId)),
    announce: event => {
      if (event.isOwn) return;
      messages.emit(pushMessageOf(event));
      inTurn(() => recordAnnouncement(accountKey, event));
    },
    catchUp: () => {
      // What was unread at the start is on screen, and needs no notification.
      const isReconnect = hasCaughtUp;
      hasCaughtUp = true;
      inTurn(async () => {
        const missed = await findUnannounced(api, accountKey);
        if (isReconnect) missed.forEach(message => messages.emit(message));
      });
    },
    emitTestEvent: () =>
      messages.emit({
        title: 'Video Voicemail',
        body: 'This is a test notification.',
        threadId: null,
      }),
  };
}
