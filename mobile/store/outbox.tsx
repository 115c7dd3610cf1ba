import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { openDeviceOutbox } from '../services/session/deviceOutbox';
import type { Outbox } from '../services/outbox/outbox';
import { guardPage } from '../services/outbox/page';
import { useSession } from './sessionAccount';
import { useProvided } from './useProvided';

const OutboxContext = createContext<Outbox | null>(null);

/** False on the screens before sign-in. */
export function useHasOutbox(): boolean {
  return useContext(OutboxContext) !== null;
}

export function useAccountOutbox(): Outbox {
  return useProvided(OutboxContext, 'a signed-in account');
}

/** Sends for as long as the account is signed in, whichever screen is open. */
export function OutboxProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { accountKey, api, queryClient } = useSession();
  const outbox = useMemo(
    () => openDeviceOutbox({ accountKey, api, queryClient }),
    [accountKey, api, queryClient]
  );
  useEffect(() => guardPage(outbox.store), [outbox]);
  useEffect(() => outbox.start(), [outbox]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
