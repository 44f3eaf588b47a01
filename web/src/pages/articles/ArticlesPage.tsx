import { keepPreviousData } from '@tanstack/react-query';
import { ArchiveBox, Box, TickCircle } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { AddButton } from '../../components/AddButton';
import { ChoiceFilter } from '../../components/ChoiceFilter';
import type { Column } from '../../components/DataTable';
import { NameCell } from '../../components/NameCell';
import { PageHeader } from '../../components/PageHeader';
import { SearchInput } from '../../components/SearchInput';
import { StatusBadge } from '../../components/StatusBadge';
import { UNIT_LABELS } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { useUrlParams } from '../../hooks/useUrlParams';
import { CatalogTable } from '../catalog/CatalogTable';
import { RecordDialogs } from '../catalog/RecordDialogs';
import { articleEditor } from './articleEditor';
import { ArticleMenu } from './ArticleMenu';

const STATUS_LABELS: Record<string, string> = { false: 'In use', true: 'Archived' };
const IN_USE_BADGE = { tone: 'success', icon: TickCircle, children: 'In use' } as const;
const ARCHIVED_BADGE = { tone: 'neutral', icon: ArchiveBox, children: 'Archived' } as const;

const COLUMNS: Column<Schemas['ArticleRow']>[] = [
  {
    header: 'Article',
    render: ({ name, sku, archived }) => (
      <NameCell
        icon={Box}
        tone={archived ? 'neutral' : 'accent'}
        title={name}
        detail={sku && `SKU ${sku}`}
      />
    ),
  },
  { header: 'Counted by', width: '20%', render: ({ unit }) => UNIT_LABELS[unit] },
  {
    header: 'Status',
    width: '20%',
    render: ({ archived }) => <StatusBadge {...(archived ? ARCHIVED_BADGE : IN_USE_BADGE)} />,
  },
  {
    header: 'Actions',
    align: 'right',
    width: 70,
    render: (article) => <ArticleMenu article={article} />,
  },
];

export function ArticlesPage() {
  const [{ text, archived, page = 1 }, updateParams] = useUrlParams();
  const isArchived = archived ? archived === 'true' : undefined;
  const query = api.useQuery(
    'get',
    '/api/office/articles',
    { params: { query: { text, archived: isArchived, page: Number(page) } } },
    { placeholderData: keepPreviousData },
  );
  const addButton = <AddButton label="Add article" />;

  return (
    <>
      <PageHeader
        title="Articles"
        subtitle={query.data && formatCount(query.data.totalCount, 'article')}
        actions={addButton}
      />
      <CatalogTable
        label="Articles"
        columns={COLUMNS}
        query={query}
        filter={{ text, archived }}
        toolbar={
          <>
            <SearchInput
              placeholder="Search name or SKU"
              value={text}
              onChange={(text) => updateParams({ text })}
            />
            <ChoiceFilter
              label="Status"
              allLabel="All articles"
              labels={STATUS_LABELS}
              value={archived}
              onChange={(archived) => updateParams({ archived })}
            />
          </>
        }
        empty={{
          icon: Box,
          title: 'No articles yet',
          description:
            'List what goes into your machines. Technicians choose from it when they refill.',
          action: addButton,
        }}
      />
      <RecordDialogs editor={articleEditor} />
    </>
  );
}
