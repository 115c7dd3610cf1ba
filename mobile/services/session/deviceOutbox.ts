import type { QueryClient } from '@tanstack/react-query';
import type { Greeting, LiveEvent } from '@voicemail/contract';
import { randomUUID } from 'expo-crypto';
import type { Unsubscribe } from '../../utils/signal';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import { clipFiles } from '../clips/clipFiles';
import { versionedRecords } from '../outbox/records';
import { deviceLocks } from '../storage/deviceLocks';
import { partTransport } from '../upload/partTransport';
import { openRecordTable } from '../storage/recordTable';
import * as network from '../network';
import type { Account } from './account';
import { cacheMessage, cacheStartedThread } from '../threads/threadCache';
import { reachOtherTabs } from '../outbox/otherTabs';
import { Outbox } from '../outbox/outbox';
import { guardPage } from '../outbox/pageGuard';
import type { SendResult, Send } from '../outbox/types';
import { systemClock } from '../outbox/waiting';

type OutboxAccount = Pick<Account, 'accountKey' | 'api' | 'queryClient'>;

function withGreeting(list: Greeting[], greeting: Greeting): Greeting[] {
  return list.some(({ id }) => id === greeting.id)
    ? list.map(old => (old.id === greeting.id ? greeting : old))
    : [...list, greeting];
}

async function cacheResult(
  client: QueryClient,
  api: Api,
  delivery: SendResult
): Promise<void> {
  if (delivery.kind === 'thread') {
    await cacheStartedThread(client, api, delivery.thread);
  } else if (delivery.kind === 'message') {
    cacheMessage(client, delivery.message);
  } else {
    client.setQueryData<Greeting[]>(
      queryKeys.greetings,
      list => list && withGreeting(list, delivery.greeting)
    );
  }
}

/** The account's outbox, on this device's storage and network. */
export function openDeviceOutbox(account: OutboxAccount): Outbox {
  const { accountKey, api, queryClient } = account;
  return new Outbox({
    api,
    transport: partTransport,
    records: versionedRecords(openRecordTable(accountKey)),
    files: clipFiles,
    locks: deviceLocks,
    device: network,
    clock: systemClock,
    newId: randomUUID,
    otherTabs: reachOtherTabs(accountKey),
    onDelivered: delivery => cacheResult(queryClient, api, delivery),
  });
}

/** Word from the server shows that it is in reach, so a wait can end early. */
function wakeOn(outbox: Outbox, event: LiveEvent): void {
  if (event.type === 'ready') outbox.wake();
  if (event.type === 'video') {
    outbox.wake(({ videoId }) => videoId === event.videoId);
  }
  if (event.type === 'message') outbox.wake(({ id }) => id === event.messageId);
}

export function runDeviceOutbox(
  outbox: Outbox,
  live: Account['live']
): Unsubscribe {
  const stops = [
    outbox.start(),
    guardPage(outbox.store),
    live.subscribe(event => wakeOn(outbox, event)),
  ];
  return () => stops.forEach(stop => stop());
}

/** Removes the account's takes and items from this device, and returns the items. */
export async function eraseOutbox(accountKey: string): Promise<Send[]> {
  const records = versionedRecords(openRecordTable(accountKey));
  const stored = (await records.load()).records;
  for (const { take, item } of stored) {
    const { id } = take ?? item;
    await clipFiles.remove(id);
    await records.change(id, () => undefined);
  }
  return stored.flatMap(({ item }) => item ?? []);
}
