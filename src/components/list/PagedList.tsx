import type { ReactElement } from 'react';

import type { ReadResult } from '../../redux/catalogQueries';
import { CardList } from '../CardList';
import { LoadingState, ReadErrorState } from '../EmptyState';
import type { Paging } from './usePaging';

export interface PagedListProps<Item> {
  paging: Paging;
  /** The result of a query that was given `paging.request`. */
  result: ReadResult<Item[]>;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  paging,
  result,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const items = result.isError ? [] : (result.data ?? []);

  function renderEmptyState() {
    if (result.isError) return <ReadErrorState onRetry={result.refetch} />;
    return result.currentData ? emptyState : <LoadingState />;
  }

  return (
    <CardList
      {...listProps}
      items={items}
      emptyState={renderEmptyState()}
      onEndReached={items.length >= paging.request.limit ? paging.loadNextPage : undefined}
    />
  );
}
