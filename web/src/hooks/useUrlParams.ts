import { useLocation, useNavigate } from 'react-router';

export type UrlParams = Partial<Record<string, string>>;

/**
 * Keeps a page's filters in the URL. `updateParams` merges its changes, removes empty values,
 * and returns to the first page unless it sets `page`.
 */
export function useUrlParams() {
  const { search, hash } = useLocation();
  const navigate = useNavigate();
  const params: UrlParams = Object.fromEntries(new URLSearchParams(search));

  function updateParams(changes: object): void {
    const nextParams = toSearchParams({ ...params, page: undefined, ...changes });
    // Rendering at once keeps the next change from merging into outdated `params`.
    void navigate({ search: nextParams.toString(), hash }, { replace: true, flushSync: true });
  }

  return [params, updateParams] as const;
}

export function toSearchParams(values: object): URLSearchParams {
  const entries = Object.entries(values).filter(([, value]) => value);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
}
