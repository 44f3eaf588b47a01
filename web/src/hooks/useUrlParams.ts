import { useSearchParams } from 'react-router';

export type UrlParams = Partial<Record<string, string>>;

/**
 * Keeps a page's filters in the URL. `updateParams` merges its changes, removes empty values,
 * and returns to the first page unless it sets `page`.
 */
export function useUrlParams() {
  const [searchParams, setSearchParams] = useSearchParams();
  const params: UrlParams = Object.fromEntries(searchParams);

  function updateParams(changes: object): void {
    setSearchParams(toSearchParams({ ...params, page: undefined, ...changes }), { replace: true });
  }

  return [params, updateParams] as const;
}

export function toSearchParams(values: object): URLSearchParams {
  const entries = Object.entries(values).filter(([, value]) => value);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
}
