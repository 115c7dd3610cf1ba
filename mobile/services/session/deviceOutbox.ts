import type { QueryClient } from '@tanstack/react-query';
import type { Greeting } from '@voicemail/contract';
import { randomUUID } from 'expo-crypto';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import { clipFiles } from '../clips/clipFiles';
import { mayHaveVideo } from '../outbox/queue';
import { Records } from '../outbox/records';
import { deviceLocks } from '../storage/locks';
import { partTransport } from '../upload/partTransport';
import { openRecordTable } from '../storage/recordTable';
import * as network from '../network';
import type { Account } from './account';
import { cacheMessage, cacheStartedThread } from '../threads/threadCache';
import { Outbox } from '../outbox/outbox';
import { browserHeadStart, reachOtherTabs } from '../outbox/page';
import type { SendResult } from '../outbox/types';
import { systemClock } from '../../utils/waiting';

type OutboxAccount = Pick<Account, 'accountKey' | 'api' | 'queryClient'>;

function withGreeting(list: Greeting[], greeting: Greeting): Greeting[] {
  return list.some(({ id }) => id === greeting.id)
    ? list.map(old => (old.id === greeting.id ? greeting : old))
    : [...list, greeting];
}

async function cacheResult(
  client: QueryClient,
  api: Api,
  result: SendResult
): Promise<void> {
  if (result.kind === 'thread') {
    await cacheStartedThread(client, api, result.thread);
  } else if (result.kind === 'message') {
    cacheMessage(client, result.message);
  } else {
    client.setQueryData<Greeting[]>(
      queryKeys.greetings,
      list => list && withGreeting(list, result.greeting)
    );
  }
}

/** The account's outbox, on this device's storage and network. */
export function openDeviceOutbox(account: OutboxAccount): Outbox {
  const { accountKey, api, queryClient } = account;
  return new Outbox({
    api,
    transport: partTransport,
    records: new Records(openRecordTable(accountKey)),
    files: clipFiles,
    locks: deviceLocks,
    device: network,
    clock: systemClock,
    newId: randomUUID,
    otherTabs: reachOtherTabs(accountKey),
    headStart: browserHeadStart,
    onDelivered: result => cacheResult(queryClient, api, result),
  });
}

/** Erases the account's drafts and sends from this device. Gives the ids of their videos that the server may hold. */
export async function eraseUnsent(accountKey: string): Promise<string[]> {
  const records = new Records(openRecordTable(accountKey));
  const { drafts, sends } = await records.load();
  for (const { id } of [...drafts, ...sends]) {
    await clipFiles.remove(id);
    await records.change(id, () => ({}));
  }
  return [
    ...drafts.flatMap(draft => draft.headStart?.videoId ?? []),
    ...sends.filter(mayHaveVideo).map(send => send.videoId),
  ];
}
