import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ArchiveBox, DocumentText, Edit2, RotateLeft, Trash } from 'iconsax-reactjs';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { showError, showSuccess } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowMenu } from '../../components/RowMenu';
import { useDialogParam } from '../../hooks/useDialogParam';
import { getReportsPath } from '../reports/reportFilter';

const PATH = '/api/office/articles/{article_id}';

export function ArticleMenu({ article }: { article: Schemas['ArticleRow'] }) {
  const navigate = useNavigate();
  const editDialog = useDialogParam('edit');
  const params = { path: { article_id: article.id } };
  const update = api.useMutation('put', PATH, {
    onSuccess: ({ archived }) =>
      showSuccess(`The article is ${archived ? 'archived' : 'in use again'}.`),
    onError: showError,
  });
  const deletion = api.useMutation('delete', PATH, {
    onSuccess: ({ deletedAt }) =>
      showSuccess(
        deletedAt ? 'The article is deleted.' : 'Reports use this article, so it is archived.',
      ),
  });
  const [isDeleting, { open, close }] = useDisclosure(false, { onOpen: deletion.reset });

  function toggleArchived() {
    const body = { ...article, archived: !article.archived, expectedUpdatedAt: article.updatedAt };
    update.mutate({ params, body });
  }

  return (
    <>
      <RowMenu
        rowName={article.name}
        actions={[
          { label: 'Edit', icon: Edit2, onClick: () => editDialog.open(article.id) },
          {
            label: 'View reports',
            icon: DocumentText,
            onClick: () => navigate(getReportsPath({ articleId: article.id })),
          },
          article.archived
            ? { label: 'Unarchive', icon: RotateLeft, onClick: toggleArchived }
            : { label: 'Archive', icon: ArchiveBox, onClick: toggleArchived },
          { label: 'Delete', icon: Trash, isDestructive: true, onClick: open },
        ]}
      />
      <ConfirmDialog
        opened={isDeleting}
        title="Delete this article?"
        confirmLabel="Delete article"
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({ params }, { onSuccess: close })}
        onClose={close}
      >
        <Text>
          Technicians can no longer restock <b>{article.name}</b>. If a report uses it, it is
          archived instead of deleted.
        </Text>
      </ConfirmDialog>
    </>
  );
}
