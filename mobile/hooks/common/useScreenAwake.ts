import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Unlike the library's own hook, it minds no browser that refuses the lock. */
export function useScreenAwake(isWanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isWanted) return;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [isWanted, tag]);
}
