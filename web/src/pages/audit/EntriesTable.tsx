import { keepPreviousData } from '@tanstack/react-query';
import { ShieldSearch } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { ChoiceFilter } from '../../components/ChoiceFilter';
import { type Column, DataTable } from '../../components/DataTable';
import { NameCell } from '../../components/NameCell';
import { SearchInput } from '../../components/SearchInput';
import { TextCell } from '../../components/TextCell';
import { useDateFormat } from '../../format/useDateFormat';
import { useDialogParam } from '../../hooks/useDialogParam';
import { useUrlParams } from '../../hooks/useUrlParams';
import { describeActor, describeEvent, ENTITY_LABELS, getEntityIcon } from './auditTexts';
import { EntryDialog } from './EntryDialog';

type Entity = Schemas['AuditEntity'];

export function EntriesTable() {
  const [params, updateParams] = useUrlParams();
  const entryDialog = useDialogParam('entry');
  const { formatShortDateTime } = useDateFormat();
  const entity = params.entity as Entity | undefined;
  const query = api.useQuery(
    'get',
    '/api/office/audit/entries',
    { params: { query: { entity, sequence: params.sequence, page: Number(params.page ?? 1) } } },
    { placeholderData: keepPreviousData },
  );
  const entries = query.data?.items;
  const openEntry = entries?.find((entry) => String(entry.sequence) === entryDialog.value);
  const columns: Column<Schemas['AuditItem']>[] = [
    {
      header: 'Event',
      width: '40%',
      render: (entry) => (
        <NameCell
          icon={getEntityIcon(entry.entity)}
          title={describeEvent(entry)}
          detail={entry.recordName}
        />
      ),
    },
    {
      header: 'By',
      render: (entry) => <TextCell text={describeActor(entry)} />,
    },
    { header: 'Recorded', width: 150, render: (entry) => formatShortDateTime(entry.recordedAt) },
    { header: 'Entry', align: 'right', width: 70, render: (entry) => entry.sequence },
  ];

  return (
    <>
      <DataTable
        label="Audit trail"
        columns={columns}
        rows={entries}
        query={query}
        getRowKey={(entry) => entry.sequence}
        getRowPath={(entry) => entryDialog.getPath(entry.sequence)}
        opensDialog
        isFiltered={Boolean(entity ?? params.sequence)}
        onClearFilters={() => updateParams({ entity: undefined, sequence: undefined })}
        paging={{ page: query.data, onChange: (page) => updateParams({ page }) }}
        toolbar={
          <>
            <SearchInput
              placeholder="Find an entry by the number on a report's PDF"
              value={params.sequence}
              onChange={(sequence) => updateParams({ sequence: sequence.replace(/[\s,]/g, '') })}
            />
            <ChoiceFilter
              label="Record"
              allLabel="All records"
              labels={ENTITY_LABELS}
              value={entity}
              onChange={(entity) => updateParams({ entity })}
            />
          </>
        }
        empty={{
          icon: ShieldSearch,
          title: 'No entries here',
          description: 'Every report and every change to your records appears in the trail.',
        }}
      />
      {openEntry && <EntryDialog entry={openEntry} onClose={entryDialog.close} />}
    </>
  );
}
