import { useEffect, useMemo, useState } from 'react';
import { onForegroundChange } from '../services/network';
import {
  discardTake,
  listUnsentTakes,
  openRecorderStore,
  takesChanged,
} from '../services/recorder/takes';
import type { RecorderTake } from '../services/recorder/types';
import { useSession } from './useSession';

export type { RecorderTake };

export interface UnsentTakes {
  /** Oldest first, without one that is open in a Recorder. */
  takes: RecorderTake[];
  discard: (id: string) => Promise<void>;
}

export function useUnsentTakes(): UnsentTakes {
  const { accountKey } = useSession();
  const store = useMemo(() => openRecorderStore(accountKey), [accountKey]);
  const [takes, setTakes] = useState<RecorderTake[]>([]);

  useEffect(() => {
    let latest = 0;
    async function refresh(): Promise<void> {
      const mine = ++latest;
      const unsent = await listUnsentTakes(store).catch(() => []);
      if (mine === latest) setTakes(unsent);
    }
    void refresh();
    // Another tab may have left a take, or sent one.
    const stops = [
      takesChanged.subscribe(refresh),
      onForegroundChange(refresh),
    ];
    return () => {
      latest = -1;
      stops.forEach(stop => stop());
    };
  }, [store]);

  return { takes, discard: id => discardTake(store, id) };
}
