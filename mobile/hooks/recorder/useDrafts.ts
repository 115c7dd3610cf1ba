import { useEffect, useMemo, useState } from 'react';
import { onForegroundChange } from '../../services/network';
import { companyIdOf } from '../../services/recorder/destinations';
import {
  Drafts,
  draftsChanged,
  type RecorderDraft,
} from '../../services/recorder/drafts';
import { useSession } from '../account/useSession';
import { useHeadStart } from '../outbox/useOutbox';

export function useDraftStore(): Drafts {
  const { accountKey } = useSession();
  const headStart = useHeadStart();
  return useMemo(
    () => new Drafts(accountKey, headStart),
    [accountKey, headStart]
  );
}

/** Oldest first, without one that is open in a Recorder; all, or one company's. */
export function useDrafts(companyId?: string): {
  drafts: RecorderDraft[];
  discard: (id: string) => Promise<void>;
} {
  const store = useDraftStore();
  const [drafts, setDrafts] = useState<RecorderDraft[]>([]);

  useEffect(() => {
    let latest = 0;
    async function refresh(): Promise<void> {
      const mine = ++latest;
      const found = await store.list().catch(() => []);
      if (mine === latest) setDrafts(found);
    }
    void refresh();
    // Another tab may have left a draft, or sent one.
    const stops = [
      draftsChanged.subscribe(refresh),
      onForegroundChange(refresh),
    ];
    return () => {
      latest = -1;
      stops.forEach(stop => stop());
    };
  }, [store]);

  return {
    drafts: drafts.filter(
      ({ details }) =>
        !companyId || companyIdOf(details.destination) === companyId
    ),
    discard: id => store.discard(id),
  };
}
