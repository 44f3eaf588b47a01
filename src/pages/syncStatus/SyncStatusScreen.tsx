import { useState } from 'react';

import { Backdrop } from '../../components/Backdrop';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../components/format';
import { CloudIcon, Edit2Icon } from '../../components/icons';
import { PagedList } from '../../components/list/PagedList';
import { usePaging } from '../../components/list/usePaging';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useUserAction } from '../../components/useUserAction';
import { discardSyncItem, listSyncQueue, type SyncQueueItem } from '../../db/syncQueue';
import { databaseApi, defineRead, useCountUnsyncedQuery } from '../../redux/databaseApi';
import { useSyncStatus, useUserStorage } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';
import { formatLastSync } from './lastSync';
import { SyncQueueRow } from './SyncQueueRow';
import { SyncSummaryCard } from './SyncSummaryCard';

const { useListSyncQueueQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({ listSyncQueue: build.query(defineRead(listSyncQueue)) }),
});

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const { lastSyncedAt } = useSyncStatus();
  const { totalCount = 0, draftCount = 0 } = useCountUnsyncedQuery().data ?? {};
  const paging = usePaging();
  const result = useListSyncQueueQuery(paging.request);
  const [itemToDiscard, setItemToDiscard] = useState<SyncQueueItem | null>(null);

  return (
    <Backdrop>
      <ScreenHeader
        title="Sync"
        subtitle={formatLastSync(lastSyncedAt)}
        onBack={navigation.goBack}
      />
      <PagedList
        paging={paging}
        result={result}
        header={
          <>
            <SyncSummaryCard />
            {draftCount > 0 && (
              <Banner
                tone="accent"
                icon={Edit2Icon}
                title={`${formatCount(draftCount, 'draft')} on this phone`}
                message="A report is sent once it is sealed."
              />
            )}
            <SectionHeader
              title="Waiting to be sent"
              caption={totalCount > 0 ? formatCount(totalCount, 'item') : undefined}
            />
          </>
        }
        renderRow={(item) => <SyncQueueRow item={item} onDiscard={() => setItemToDiscard(item)} />}
        emptyState={
          <EmptyState
            icon={CloudIcon}
            tone="success"
            title="Nothing is waiting"
            message="Sealed reports and changes are listed here until the cloud has them."
          />
        }
      />
      {itemToDiscard && (
        <ConfirmSheet
          title="Discard this change?"
          message={`“${itemToDiscard.title}” stays as it is in the cloud.`}
          confirmLabel="Discard"
          onCancel={() => setItemToDiscard(null)}
          onConfirm={() => {
            setItemToDiscard(null);
            void runAction("Couldn't discard it", () => discardSyncItem(storage, itemToDiscard));
          }}
        />
      )}
    </Backdrop>
  );
}
