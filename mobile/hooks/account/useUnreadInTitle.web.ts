import { useEffect } from 'react';
import { useUnreadCounts } from '../threads/useUnreadCounts';

/** Puts the number of unread threads, on both sides, before the tab's title. */
export function useUnreadInTitle(): void {
  const { caller, holder } = useUnreadCounts();
  const count = caller + holder;
  useEffect(() => {
    if (count === 0) return;
    const prefix = `(${count > 99 ? '99+' : count}) `;
    document.title = prefix + document.title;
    return () => {
      document.title = document.title.replace(prefix, '');
    };
  }, [count]);
}
