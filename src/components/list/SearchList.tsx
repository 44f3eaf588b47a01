import { StyleSheet, View } from 'react-native';

import { BLOCK_GAP, GUTTER } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchNormal1Icon } from '../icons';
import { SearchField } from '../SearchField';
import { PagedList, type PagedListProps } from './PagedList';

export interface SearchListProps<Item> extends PagedListProps<Item> {
  searchPlaceholder: string;
}

export function SearchList<Item extends { id: string }>({
  searchPlaceholder,
  emptyState,
  ...listProps
}: SearchListProps<Item>) {
  const { request, setQuery } = listProps.paging;
  const searchText = request.query.trim();
  const noMatchState = (
    <EmptyState
      icon={SearchNormal1Icon}
      tone="neutral"
      title="No matches"
      message={`Nothing here matches “${searchText}”. Check the spelling or use fewer words.`}
    >
      <Button variant="link" label="Show all" onPress={() => setQuery('')} />
    </EmptyState>
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={searchPlaceholder}
          value={request.query}
          onChangeText={setQuery}
        />
      </View>
      <PagedList
        // A new search starts at the top of the list.
        key={searchText}
        {...listProps}
        emptyState={searchText ? noMatchState : emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: BLOCK_GAP },
});
