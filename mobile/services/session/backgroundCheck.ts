import { createApi } from '../api';
import { findUnannounced } from '../push/announcements';
import { backgroundTask } from '../push/backgroundTask';
import { createLocalPush } from '../push/localPush';
import { accountKeyOf } from '../storage/accountStorage';
import { signInStore } from './signInStore';

async function notifyOfUnread(): Promise<void> {
  const signIn = await signInStore.load();
  if (!signIn) return backgroundTask.stop();
  const accountKey = accountKeyOf(signIn.user.id);
  const api = createApi({
    token: signIn.token,
    onRefused: () => void backgroundTask.stop(),
  });
  const push = createLocalPush(api, accountKey);
  for (const message of await findUnannounced(api, accountKey)) {
    await push.show(message);
  }
}

/** What a closed app does when the system wakes it. */
export function defineBackgroundCheck(): void {
  backgroundTask.define(notifyOfUnread);
}
