import { useState } from 'react';

export const PAGE_SIZE = 40;

export interface Paging {
  request: { query: string; limit: number };
  setQuery: (query: string) => void;
  loadNextPage: () => void;
}

/** The limit grows instead of an offset, so a sync between two pages cannot repeat or skip a row. */
export function usePaging(): Paging {
  const [request, setRequest] = useState({ query: '', limit: PAGE_SIZE });
  return {
    request,
    setQuery: (query) => setRequest({ query, limit: PAGE_SIZE }),
    loadNextPage: () => setRequest({ ...request, limit: request.limit + PAGE_SIZE }),
  };
}
