import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What to ask the server for. It trails what is being typed. */
export function useTypedSearch(typed: string): string | undefined {
  const [search, setSearch] = useState('');
  const wanted = typed.trim();
  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(wanted),
      wanted ? TYPING_PAUSE_MS : 0
    );
    return () => clearTimeout(timer);
  }, [wanted]);
  return (wanted && search) || undefined;
}
