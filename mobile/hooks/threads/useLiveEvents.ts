import { useEffect } from 'react';
import { followLiveEvents } from '../../services/sync';
import { useAccountOutbox } from '../../store/outbox';
import { useSession } from '../account/useSession';

/** Keeps the cache, the outbox and notifications in step with the server. */
export function useLiveEvents(): void {
  const { api, live, push, queryClient } = useSession();
  const outbox = useAccountOutbox();
  useEffect(
    () => followLiveEvents(live, { queryClient, api, outbox, push }),
    [api, live, outbox, push, queryClient]
  );
}
