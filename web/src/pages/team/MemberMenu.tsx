import { Text } from '@mantine/core';
import { Clock, DocumentText, Mobile } from 'iconsax-reactjs';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { showSuccess } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { RowMenu } from '../../components/RowMenu';
import { useDateFormat } from '../../format/useDateFormat';
import { useSession } from '../../session/SessionContext';
import { getReportsPath } from '../reports/reportFilter';
import { type AccessChange, getAccessChanges } from './accessChanges';

type Member = Schemas['TeamMember'];

export function MemberMenu({ member }: { member: Member }) {
  const navigate = useNavigate();
  const [change, setChange] = useState<AccessChange>();

  return (
    <>
      <RowMenu
        rowName={member.displayName}
        actions={[
          {
            label: 'View reports',
            icon: DocumentText,
            onClick: () => navigate(getReportsPath({ technicianId: member.id })),
          },
          {
            label: 'View sign-ins',
            icon: Clock,
            onClick: () => navigate(`/team?tab=logins&userId=${member.id}`),
          },
          ...getAccessChanges(member).map((change) => ({
            label: change.label,
            icon: change.icon,
            isDestructive: change.body.isActive === false,
            onClick: () => setChange(change),
          })),
        ]}
      />
      {change && (
        <AccessDialog member={member} change={change} onClose={() => setChange(undefined)} />
      )}
    </>
  );
}

interface AccessDialogProps {
  member: Member;
  change: AccessChange;
  onClose: () => void;
}

function AccessDialog({ member, change, onClose }: AccessDialogProps) {
  const { user } = useSession();
  const { formatDateTime } = useDateFormat();
  const update = api.useMutation('patch', '/api/office/team/members/{user_id}', {
    onSuccess: () => {
      showSuccess(`${member.displayName} ${change.outcome}`);
      onClose();
    },
  });
  const lastSync = member.lastSyncAt ? formatDateTime(member.lastSyncAt) : 'never';

  return (
    <ConfirmDialog
      opened
      title={`${change.label}?`}
      confirmLabel={change.label}
      isDestructive={change.unsyncedWorkWarning !== undefined}
      isPending={update.isPending}
      error={update.error}
      onConfirm={() =>
        update.mutate({ params: { path: { user_id: member.id } }, body: change.body })
      }
      onClose={onClose}
    >
      <Text>
        <b>{member.displayName}</b> {change.consequence}
      </Text>
      {change.unsyncedWorkWarning && (
        <Notice tone="warning" icon={Mobile} title={`Last sync: ${lastSync}`}>
          {change.unsyncedWorkWarning}
        </Notice>
      )}
      {member.id === user.id && (
        <Notice tone="danger" title="This is your own account">
          You leave the office at once, and only another admin can undo this.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
