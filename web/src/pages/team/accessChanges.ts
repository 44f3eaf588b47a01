import { type Icon, ShieldCross, ShieldTick, UserRemove, UserTick } from 'iconsax-reactjs';

import type { Schemas } from '../../api/client';

export interface AccessChange {
  label: string;
  icon: Icon;
  body: Schemas['AccessChange'];
  /** `consequence` and `outcome` follow the member's name in a sentence. */
  consequence: string;
  outcome: string;
  /** Present when the change takes access away. */
  unsyncedWorkWarning?: string;
}

const PROMOTION: AccessChange = {
  label: 'Make admin',
  icon: ShieldTick,
  body: { role: 'admin' },
  consequence: 'gets full use of the office, including invoicing, the team and all data.',
  outcome: 'is now an admin.',
};

const DEMOTION: AccessChange = {
  label: 'Make technician',
  icon: ShieldCross,
  body: { role: 'technician' },
  consequence: 'loses the office and can no longer edit customers, machines or articles.',
  outcome: 'is now a technician.',
  unsyncedWorkWarning:
    'Unsynced customers, machines and articles, and the reports that need them, stay on their phone until they are an admin again.',
};

const DEACTIVATION: AccessChange = {
  label: 'Deactivate',
  icon: UserRemove,
  body: { isActive: false },
  consequence:
    'is signed out everywhere, and the links they shared are revoked. Their reports stay.',
  outcome: 'is deactivated.',
  unsyncedWorkWarning: 'Unsynced work stays on their phone until you reactivate them.',
};

const REACTIVATION: AccessChange = {
  label: 'Reactivate',
  icon: UserTick,
  body: { isActive: true },
  consequence: 'can sign in again, and the work waiting on their phone then syncs.',
  outcome: 'can sign in again.',
};

export function getAccessChanges(member: Schemas['TeamMember']): AccessChange[] {
  if (member.isOwner) return [];
  if (!member.isActive) return [REACTIVATION];
  return [member.role === 'admin' ? DEMOTION : PROMOTION, DEACTIVATION];
}
