import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LiveEvent, RegisterDeviceBody } from '@voicemail/contract';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createSignal } from '../../utils/signal';
import type { Api } from '../api';
import type { LiveConnection } from '../sync';
import { notifier } from './notifier';
import type { PushMessage, PushService } from './types';

const LOCAL_TOKEN_KEY = 'push.localToken';

export interface LocalPushService extends PushService {
  emitTestEvent: () => void;
}

function messageOf(event: LiveEvent): PushMessage | null {
  if (event.type !== 'message' || event.isOwn) return null;
  return {
    title: event.senderName,
    body: event.kind === 'video' ? 'Sent you a video' : 'Sent you a message',
    threadId: event.threadId,
  };
}

async function localToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(LOCAL_TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(LOCAL_TOKEN_KEY, token);
  return token;
}

/** Makes messages of live events, so none arrives while the app is closed. */
export function createLocalPush(
  api: Api,
  live: LiveConnection
): LocalPushService {
  const messages = createSignal<PushMessage>();
  live.subscribe(event => {
    const message = messageOf(event);
    if (message) messages.emit(message);
  });
  return {
    requestPermission: notifier.requestPermission,
    register: async () =>
      api.registerDevice({
        token: (await notifier.getDeviceToken()) ?? (await localToken()),
        platform: Platform.OS as RegisterDeviceBody['platform'],
      }),
    onMessage: messages.subscribe,
    emitTestEvent: () =>
      messages.emit({
        title: 'Video Voicemail',
        body: 'This is a test notification.',
        threadId: null,
      }),
  };
}
