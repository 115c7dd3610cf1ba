import type { QueryClient } from '@tanstack/react-query';
import type { SignIn } from '@voicemail/contract';
import { type Api, createApi } from '../api';
import { queryKeys } from '../api/queryKeys';
import { createLiveConnection, type LiveConnection } from '../sync';
import { createLocalPush } from '../push/localPush';
import type { LocalPushService } from '../push/types';
import { accountKeyOf } from '../storage/accountStorage';
import {
  createQueryClient,
  createSavedCache,
  type SavedCache,
} from '../sync/queryCache';

/** All that belongs to one sign-in. None of it is shared with the next. */
export interface Account {
  signIn: SignIn;
  /** For storage that is kept per server and user. */
  accountKey: string;
  api: Api;
  live: LiveConnection;
  push: LocalPushService;
  queryClient: QueryClient;
  savedCache: SavedCache;
}

export async function openAccount(
  signIn: SignIn,
  onRefused: (account: Account) => void
): Promise<Account> {
  const accountKey = accountKeyOf(signIn.user.id);
  const queryClient = createQueryClient();
  const credentials = {
    token: signIn.token,
    onRefused: () => onRefused(account),
  };
  const api = createApi(credentials);
  const live = createLiveConnection(credentials);
  const account: Account = {
    signIn,
    accountKey,
    api,
    live,
    push: createLocalPush(api, accountKey),
    queryClient,
    savedCache: createSavedCache(queryClient, accountKey),
  };
  await account.savedCache.restore();
  queryClient.setQueryData(queryKeys.me, signIn.user);
  return account;
}
