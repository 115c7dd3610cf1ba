import type { Unsubscribe } from '../../utils/signal';
import { readClipBlob } from '../clips/clipFiles.web';
import type { OutboxStore } from './store';
import { isOnServer, isUnderWay } from './queue';
import type { OutboxPorts, Send } from './types';

const HEAD_START_OFF = 'headStartOff';

type DataSaver = { connection?: { saveData?: boolean } };

export const browserHeadStart: OutboxPorts['headStart'] = {
  // Plain HTTP on a LAN has no WebCrypto.
  isPossible: () =>
    window.isSecureContext && !(navigator as DataSaver).connection?.saveData,
  // Kept for the browser, not the account, so that signing out doesn't turn it back on.
  isOn: () => localStorage.getItem(HEAD_START_OFF) === null,
  setOn: isOn =>
    isOn
      ? localStorage.removeItem(HEAD_START_OFF)
      : localStorage.setItem(HEAD_START_OFF, 'true'),
  readClip: readClipBlob,
};

export function reachOtherTabs(accountKey: string): OutboxPorts['otherTabs'] {
  let channel: BroadcastChannel | undefined;
  const open = (): BroadcastChannel =>
    (channel ??= new BroadcastChannel(`outbox/${accountKey}`));
  return {
    tell: message => open().postMessage(message),
    listen(listener) {
      open().onmessage = ({ data }) => listener(data);
      return () => {
        channel?.close();
        channel = undefined;
      };
    },
  };
}

/** Whether closing the page would hold it up. A text is usually gone too soon to say so. */
export function needsOpenPage(send: Send): boolean {
  if (!isUnderWay(send) || isOnServer(send)) return false;
  return send.clip !== null || send.failures > 0;
}

/** Keeps the screen on and the storage safe while a video waits on this page. */
export function guardPage(store: OutboxStore): Unsubscribe {
  let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;
  let hasAskedToPersist = false;

  // Each of these may be missing or refused. The send goes on without it.
  const release = (): void => {
    void wakeLock?.then(lock => lock?.release());
    wakeLock = undefined;
  };
  const review = (): void => {
    const isNeeded = store.snapshot.sends.some(needsOpenPage);
    if (isNeeded && !hasAskedToPersist) {
      hasAskedToPersist = true;
      navigator.storage?.persist().catch(() => false);
    }
    // The browser takes the lock back from a hidden page, so it is asked for anew.
    if (!isNeeded || document.hidden) return release();
    wakeLock ??= navigator.wakeLock?.request('screen').catch(() => undefined);
  };

  const stopListening = store.changes.subscribe(review);
  document.addEventListener('visibilitychange', review);
  return () => {
    stopListening();
    document.removeEventListener('visibilitychange', review);
    release();
  };
}
