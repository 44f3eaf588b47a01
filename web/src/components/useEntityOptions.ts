import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';

import { api } from '../api/client';
import { getErrorMessage } from '../api/errors';

export type Entity = 'customers' | 'machines' | 'technicians' | 'articles';

const DEBOUNCE_MS = 200;

/** Searches `entity` on the server, and resolves the name of `selectedId`. */
export function useEntityOptions(
  entity: Entity,
  search: string,
  selectedId: string | undefined,
  isOpen: boolean,
) {
  const [text] = useDebouncedValue(search, DEBOUNCE_MS);
  const { data, error } = api.useQuery(
    'get',
    '/api/office/options/{entity}',
    { params: { path: { entity }, query: { text, selectedId } } },
    { enabled: isOpen || selectedId !== undefined, placeholderData: keepPreviousData },
  );
  const options = data?.options ?? [];
  const statusMessage = data ? 'Nothing found' : 'Loading…';

  return {
    options,
    selectedOption: [data?.selected, ...options].find((option) => option?.id === selectedId),
    emptyMessage: error ? getErrorMessage(error) : statusMessage,
  };
}
