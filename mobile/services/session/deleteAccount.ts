import { isRefusal, Unreachable } from '../../utils/failures';
import type { Api } from '../api';

const ASK_AGAIN_MS = 2_000;

interface Doubt {
  /** The reply was lost, and the server can't be asked yet. */
  onDoubt: () => void;
  /** Ends the asking. Call it before the sign-in ends in another way. */
  signal: AbortSignal;
}

async function isAccountGone(
  api: Api,
  { onDoubt, signal }: Doubt
): Promise<boolean> {
  while (!signal.aborted) {
    try {
      // Unlike a read, an empty change waits for a deletion that is under way.
      await api.updateMe({});
      return false;
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) return !signal.aborted;
      onDoubt();
      await new Promise(resolve => setTimeout(resolve, ASK_AGAIN_MS));
    }
  }
  return false;
}

/** Resolves if the account was deleted, and rejects only if it wasn't. */
export async function deleteAccount(api: Api, doubt: Doubt): Promise<void> {
  // Shows that the sign-in holds, so that its end from here on means deletion.
  await api.getMe();
  try {
    await api.deleteMe();
  } catch (error) {
    // Browsers and phones silently repeat a request whose connection was cut.
    if (isRefusal(error, 'unauthorized')) return;
    if (error instanceof Unreachable && (await isAccountGone(api, doubt)))
      return;
    throw error;
  }
}
