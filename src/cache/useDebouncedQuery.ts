import { useEffect, useState } from 'react';

export const SEARCH_DELAY_MS = 250;

/** Returns `typedQuery` as it was when the user last paused typing. */
export function useDebouncedQuery(typedQuery: string): string {
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);
  return query;
}
