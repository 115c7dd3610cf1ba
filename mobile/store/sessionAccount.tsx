import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { User } from '@voicemail/contract';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { queryKeys } from '../services/api/queryKeys';
import type { Account } from '../services/session/account';
import { signInStore } from '../services/session/signInStore';
import { useProvided } from './useProvided';

export interface Session extends Pick<
  Account,
  'accountKey' | 'api' | 'live' | 'push' | 'queryClient'
> {
  user: User;
}

const SessionContext = createContext<Session | null>(null);

/** The signed-in account. Only `user` changes while its screens are mounted. */
export function useSession(): Session {
  return useProvided(SessionContext, 'a signed-in account');
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const { accountKey, api, live, push, queryClient, savedCache, signIn } =
    account;
  const { data: user = signIn.user } = useQuery(
    { queryKey: queryKeys.me, queryFn: api.getMe },
    queryClient
  );

  useEffect(() => {
    savedCache.start();
    return () => {
      savedCache.stop();
      queryClient.clear();
    };
  }, [queryClient, savedCache]);

  useEffect(() => {
    void signInStore.updateUser(user);
  }, [user]);

  const session = useMemo(
    () => ({ accountKey, api, live, push, queryClient, user }),
    [accountKey, api, live, push, queryClient, user]
  );
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
