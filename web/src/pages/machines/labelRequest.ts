import { client } from '../../api/client';
import type { FileRequest } from '../../api/useDownload';

interface MachineFilter {
  text?: string;
  customerId?: string;
  machineId?: string;
}

export function createLabelRequest(query: MachineFilter): FileRequest {
  return () => client.GET('/api/office/machines/labels', { params: { query }, parseAs: 'blob' });
}
