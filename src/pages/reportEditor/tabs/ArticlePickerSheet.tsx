import { EmptyState } from '../../../components/EmptyState';
import { AddIcon, BoxIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { SearchList } from '../../../components/list/SearchList';
import { usePaging } from '../../../components/list/usePaging';
import { ListRow } from '../../../components/ListRow';
import { joinDetails, UNIT_LABELS } from '../../../components/reportLabels';
import { Sheet } from '../../../components/Sheet';
import { useSearchArticlesQuery } from '../../../redux/catalogQueries';

interface Props {
  onPick: (articleId: string) => void;
  onClose: () => void;
}

export function ArticlePickerSheet({ onPick, onClose }: Props) {
  const paging = usePaging();
  const result = useSearchArticlesQuery(paging.request);
  return (
    <Sheet hasList title="Add article" onClose={onClose}>
      <SearchList
        searchPlaceholder="Search articles"
        paging={paging}
        result={result}
        renderRow={({ id, name, unit, sku }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(UNIT_LABELS[unit], sku && `SKU ${sku}`)}
            trailing={<IconTile icon={AddIcon} size={32} />}
            onPress={() => onPick(id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={BoxIcon}
            title="No articles yet"
            message="An admin adds them under Articles. They appear here after the next sync."
          />
        }
      />
    </Sheet>
  );
}
