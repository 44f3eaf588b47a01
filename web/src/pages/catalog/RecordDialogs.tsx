import { Button, Modal } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { SearchStatus } from 'iconsax-reactjs';

import { hasStatus } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useDialogParam } from '../../hooks/useDialogParam';
import type { FormValues, RecordEditor, VersionedRow } from './RecordEditor';
import { RecordForm } from './RecordForm';

const DIALOG_WIDTH = 540;

interface RecordDialogsProps<Row extends VersionedRow, Values extends FormValues> {
  editor: RecordEditor<Row, Values>;
}

/** The dialogs that `?new=1` and `?edit=<id>` open. */
export function RecordDialogs<Row extends VersionedRow, Values extends FormValues>({
  editor,
}: RecordDialogsProps<Row, Values>) {
  const addDialog = useDialogParam('new');
  const editDialog = useDialogParam('edit');
  const rowId = editDialog.value;
  const { close } = rowId ? editDialog : addDialog;
  const query = useQuery({
    queryKey: [editor.noun, rowId],
    queryFn: async () => (await editor.load(String(rowId))).data,
    enabled: rowId !== undefined,
    // A form must never open with a cached row.
    gcTime: 0,
  });

  function renderContent() {
    if (!rowId) return addDialog.value && <RecordForm editor={editor} onClose={close} />;
    if (query.data) {
      return <RecordForm key={rowId} editor={editor} row={query.data} onClose={close} />;
    }
    if (hasStatus(query.error, 404, 422)) {
      return (
        <EmptyState
          icon={SearchStatus}
          tone="neutral"
          title={`This ${editor.noun} no longer exists`}
          description="Someone may have removed it, or the link is wrong."
          action={<Button onClick={close}>Back to the list</Button>}
        />
      );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <LoadingState />;
  }

  return (
    <Modal
      opened={Boolean(rowId ?? addDialog.value)}
      title={`${rowId ? 'Edit' : 'Add'} ${editor.noun}`}
      size={DIALOG_WIDTH}
      transitionProps={{ exitDuration: 0 }}
      onClose={close}
    >
      {renderContent()}
    </Modal>
  );
}
