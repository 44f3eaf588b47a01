import { DocumentText, Edit2, Printer } from 'iconsax-reactjs';
import { useNavigate } from 'react-router';

import type { Schemas } from '../../api/client';
import { useDownload } from '../../api/useDownload';
import { RowMenu } from '../../components/RowMenu';
import { useDialogParam } from '../../hooks/useDialogParam';
import { getReportsPath } from '../reports/reportFilter';
import { createLabelRequest } from './labelRequest';

export function MachineMenu({ machine }: { machine: Schemas['MachineItem'] }) {
  const navigate = useNavigate();
  const editDialog = useDialogParam('edit');
  const download = useDownload();
  const filter = { machineId: machine.id };

  return (
    <RowMenu
      rowName={machine.qrCode}
      actions={[
        { label: 'Edit', icon: Edit2, onClick: () => editDialog.open(machine.id) },
        {
          label: 'View reports',
          icon: DocumentText,
          onClick: () => navigate(getReportsPath(filter)),
        },
        {
          label: 'Print label',
          icon: Printer,
          onClick: () => download.mutate(createLabelRequest(filter)),
        },
      ]}
    />
  );
}
