import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ArchiveBoxIcon, BoxIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { CatalogListScreen } from '../../components/list/CatalogListScreen';
import { usePaging } from '../../components/list/usePaging';
import { ListRow } from '../../components/ListRow';
import { UNIT_LABELS } from '../../components/reportLabels';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Article } from '../../domain/entities';
import { selectReadResult, useSearchArticlesQuery } from '../../redux/catalogQueries';
import { useCurrentUser } from '../../redux/hooks';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

function ArticleRow({ article }: { article: Article }) {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const openForm = () => navigation.navigate('ArticleForm', { articleId: article.id });
  return (
    <ListRow
      title={article.name}
      subtitle={article.sku ? `SKU ${article.sku}` : 'No SKU'}
      subtitleLineCount={isAdmin ? 1 : undefined}
      leading={
        article.archived ? (
          <IconTile icon={ArchiveBoxIcon} tone="neutral" />
        ) : (
          <IconTile icon={BoxIcon} />
        )
      }
      accessory={<Badge tone="neutral" label={UNIT_LABELS[article.unit]} />}
      onPress={isAdmin ? openForm : undefined}
    />
  );
}

export function ArticlesScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'active' | 'archived'>('active');
  const archived = status === 'archived';
  const paging = usePaging();
  const result = useSearchArticlesQuery(
    { ...paging.request, archived },
    { selectFromResult: selectReadResult },
  );
  const emptyArchiveState = (
    <EmptyState
      icon={ArchiveBoxIcon}
      tone="neutral"
      title="No archived articles"
      message="An archived article stays in past reports and can't be added to new ones."
    />
  );
  return (
    <CatalogListScreen
      title="Articles"
      subtitle="What your team restocks"
      recordName="article"
      icon={BoxIcon}
      searchPlaceholder="Name or SKU"
      paging={paging}
      result={result}
      header={
        <SegmentedControl
          accessibilityLabel="Article status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
      renderRow={(article) => <ArticleRow article={article} />}
      emptyState={archived ? emptyArchiveState : undefined}
      onAdd={() => navigation.navigate('ArticleForm', {})}
    />
  );
}
