import type { Schemas } from '../../api/client';

export const ROLES: Record<Schemas['Role'], { label: string; description: string }> = {
  technician: {
    label: 'Technician',
    description: 'Writes reports in the app and reads customers, machines and articles.',
  },
  admin: {
    label: 'Admin',
    description: 'Also edits customers, machines and articles, and has full use of the office.',
  },
};
