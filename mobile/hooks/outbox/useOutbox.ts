import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { openClipPlayback } from '../../services/clips/clipFiles';
import type { LocalClip } from '../../services/clips/clipTypes';
import type { HeadStart } from '../../services/outbox/headStart';
import type { OutboxSnapshot } from '../../services/outbox/store';
import type { Outbox } from '../../services/outbox/outbox';
import { isOnServer } from '../../services/outbox/queue';
import type { Send } from '../../services/outbox/types';
import { useAccountOutbox } from '../../store/outbox';

export { clipThumbnailUri } from '../../services/clips/clipFiles';
export type { LocalClip } from '../../services/clips/clipTypes';
export { needsOpenPage } from '../../services/outbox/page';
export {
  isUnderWay,
  needsAttention,
  threadIdOf,
} from '../../services/outbox/queue';
export type { Send, SendRequest } from '../../services/outbox/types';
export { useHasOutbox } from '../../store/outbox';

/** Re-renders only when what `select` returns changes identity. */
export function useOutboxValue<Value>(
  select: (snapshot: OutboxSnapshot) => Value
): Value {
  const { store } = useAccountOutbox();
  return useSyncExternalStore(store.changes.subscribe, () =>
    select(store.snapshot)
  );
}

/**
 * The unsent sends that `filter` picks, oldest first. The array stays the
 * same until one of them changes, and progress is no such change.
 */
export function useSends(
  filter: (send: Send) => boolean = () => true
): readonly Send[] {
  const shown = useRef<readonly Send[]>([]);
  return useOutboxValue(({ sends }) => {
    const picked = sends.filter(
      send => send.state.status !== 'sentAnyway' && filter(send)
    );
    const isSame =
      picked.length === shown.current.length &&
      picked.every((send, index) => send === shown.current[index]);
    if (!isSame) shown.current = picked;
    return shown.current;
  });
}

/** False for the moment that it takes to read the stored sends. */
export function useOutboxReady(): boolean {
  return useOutboxValue(({ isLoaded }) => isLoaded);
}

/** `send` resolves once the send is on disk, and throws if it could not be kept. */
export function useOutboxActions(): Pick<
  Outbox,
  'send' | 'retry' | 'cancel' | 'redirect' | 'rename' | 'dismiss'
> {
  return useAccountOutbox();
}

export function useHeadStart(): HeadStart {
  return useAccountOutbox().headStart;
}

/** From 0 to 1, in whole percents. It is 1 only when the server has every byte. */
export function useSendProgress(send: Send): number {
  const { store } = useAccountOutbox();
  return useSyncExternalStore(store.progressChanges.subscribe, () =>
    isOnServer(send) ? 1 : store.percentSent(send) / 100
  );
}

/** Null until the clip is open, and when it can't be read. */
export function useLocalClipUri(clip: LocalClip | null): string | null {
  const [opened, setOpened] = useState<{ id: string; uri: string }>();
  const { id, mimeType } = clip ?? {};
  useEffect(() => {
    if (id === undefined || mimeType === undefined) return;
    let isWanted = true;
    const playback = openClipPlayback({ id, mimeType }).catch(() => null);
    void playback.then(open => {
      if (open && isWanted) setOpened({ id, uri: open.uri });
    });
    return () => {
      isWanted = false;
      setOpened(undefined);
      void playback.then(open => open?.release());
    };
  }, [id, mimeType]);
  return opened && opened.id === id ? opened.uri : null;
}
