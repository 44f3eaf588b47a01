import { keepPreviousData } from '@tanstack/react-query';

import { useInsightFilter } from './useInsightFilter';

/** The arguments that `api.useQuery` takes after the path of an insight. */
export function useInsightRequest(page = 1) {
  const { filter } = useInsightFilter();
  return [
    { params: { query: { ...filter, page } } },
    { placeholderData: keepPreviousData },
  ] as const;
}
