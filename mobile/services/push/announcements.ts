import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnreadMessage } from '@voicemail/contract';
import type { Api } from '../api';
import { accountStorageKey } from '../storage/accountStorage';
import { notifier } from './notifier';
import type { PushMessage } from './types';

type Arrival = Omit<UnreadMessage, 'createdAt'>;

/** Kept on the device, so that the app and its background check tell each message once. */
interface Announced {
  /** The time of the newest message that the last check found. */
  upTo: string;
  /** Each unread thread's newest message that the user knows of. */
  messageIds: Record<string, string>;
}

const keyOf = (accountKey: string): string =>
  accountStorageKey(accountKey, 'announced');

async function load(accountKey: string): Promise<Announced> {
  const saved = await AsyncStorage.getItem(keyOf(accountKey));
  return saved ? JSON.parse(saved) : { upTo: '', messageIds: {} };
}

function save(accountKey: string, announced: Announced): Promise<void> {
  return AsyncStorage.setItem(keyOf(accountKey), JSON.stringify(announced));
}

export function pushMessageOf(arrival: Arrival): PushMessage {
  return {
    title: arrival.senderName,
    body: arrival.kind === 'video' ? 'Sent you a video' : 'Sent you a message',
    threadId: arrival.threadId,
  };
}

export async function recordAnnouncement(
  accountKey: string,
  { threadId, messageId }: Arrival
): Promise<void> {
  const announced = await load(accountKey);
  announced.messageIds[threadId] = messageId;
  await save(accountKey, announced);
}

/**
 * Gives what this device has yet to announce, oldest first, and clears the
 * notifications of threads that were read on another.
 */
export async function findUnannounced(
  api: Api,
  accountKey: string
): Promise<PushMessage[]> {
  const { items: unread } = await api.listUnreadMessages();
  const { upTo, messageIds } = await load(accountKey);
  const unreadIds = Object.fromEntries(
    unread.map(({ threadId, messageId }) => [threadId, messageId])
  );
  await save(accountKey, {
    upTo: unread[0]?.createdAt ?? '',
    messageIds: unreadIds,
  });
  for (const threadId of Object.keys(messageIds)) {
    if (!unreadIds[threadId]) await notifier.dismiss(accountKey, threadId);
  }
  return (
    unread
      // The list has an end, so reading a thread brings an older one into it.
      .filter(({ createdAt }) => createdAt > upTo)
      .filter(({ threadId, messageId }) => messageIds[threadId] !== messageId)
      .map(pushMessageOf)
      .reverse()
  );
}
