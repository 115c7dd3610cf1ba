import { useEffect, useMemo, useState } from 'react';
import { onForegroundChange } from '../../services/network';
import {
  discardDraft,
  listUnsentDrafts,
  openRecorderStore,
  draftsChanged,
} from '../../services/recorder/drafts';
import type { RecorderDraft } from '../../services/recorder/types';
import { useSession } from '../account/useSession';

export type { RecorderDraft };

export interface Drafts {
  /** Oldest first, without one that is open in a Recorder. */
  drafts: RecorderDraft[];
  discard: (id: string) => Promise<void>;
}

export function useDrafts(): Drafts {
  const { accountKey } = useSession();
  const store = useMemo(() => openRecorderStore(accountKey), [accountKey]);
  const [drafts, setDrafts] = useState<RecorderDraft[]>([]);

  useEffect(() => {
    let latest = 0;
    async function refresh(): Promise<void> {
      const mine = ++latest;
      const unsent = await listUnsentDrafts(store).catch(() => []);
      if (mine === latest) setDrafts(unsent);
    }
    void refresh();
    // Another tab may have left a take, or sent one.
    const stops = [
      draftsChanged.subscribe(refresh),
      onForegroundChange(refresh),
    ];
    return () => {
      latest = -1;
      stops.forEach(stop => stop());
    };
  }, [store]);

  return { drafts, discard: id => discardDraft(store, id) };
}
