import { isRefusal } from '../../utils/failures';
import type { Unsubscribe } from '../../utils/signal';
import { createApi } from '../api';
import { onOnlineChange } from '../network';
import { signInStore } from './signInStore';
import type { PendingSignOut } from './types';

const RETRY_MS = 30_000;

export async function queueSignOut(signOut: PendingSignOut): Promise<void> {
  const pending = await signInStore.loadSignOuts();
  await signInStore.saveSignOuts([...pending, signOut]);
}

/** A refusal says that the thing is gone, or sent: asking again won't change it. */
function ignoreVerdict(error: unknown): void {
  if (!isRefusal(error) || error.code === 'rate_limited') throw error;
}

async function send({ token, videoIds }: PendingSignOut): Promise<void> {
  const api = createApi({ token, onRefused: () => {} });
  // The videos go first, since deleting them takes the token.
  await Promise.all(
    videoIds.map(id => api.deleteVideo(id).catch(ignoreVerdict))
  );
  await api.signOut().catch(ignoreVerdict);
  const pending = await signInStore.loadSignOuts();
  await signInStore.saveSignOuts(
    pending.filter(other => other.token !== token)
  );
}

/** Tells the server of each sign-out made here: now, or once it is in reach. */
export function sendPendingSignOuts(): Unsubscribe {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  const attempt = async (): Promise<void> => {
    try {
      for (const signOut of await signInStore.loadSignOuts())
        await send(signOut);
    } catch {
      clearTimeout(retry);
      if (!isStopped) retry = setTimeout(attempt, RETRY_MS);
    }
  };
  void attempt();
  const stopWatching = onOnlineChange(online => online && void attempt());
  return () => {
    isStopped = true;
    clearTimeout(retry);
    stopWatching();
  };
}
