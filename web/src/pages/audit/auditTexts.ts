import {
  Box,
  Buildings,
  Cloud,
  DocumentText,
  type Icon,
  ReceiptText,
  Shop,
  User,
} from 'iconsax-reactjs';

import type { Schemas } from '../../api/client';

export const ENTITY_LABELS: Record<Schemas['AuditEntity'], string> = {
  report: 'Report',
  customer: 'Customer',
  machine: 'Machine',
  article: 'Article',
  user: 'User',
  subscription: 'Subscription',
  invoice_batch: 'Invoice batch',
};

// An altered entry can name any entity, so lookups by an entry's entity may find nothing.
const LABELS: Partial<Record<string, string>> = ENTITY_LABELS;
const ICONS: Partial<Record<string, Icon>> = {
  customer: Buildings,
  machine: Shop,
  article: Box,
  user: User,
  subscription: Cloud,
  invoice_batch: ReceiptText,
};

const RECORD_PROBLEMS: Record<Schemas['ProblemKind'], string> = {
  altered: 'was changed outside Vendseal',
  missing: 'was removed outside Vendseal',
  unaudited: 'was added outside Vendseal',
};

export function getEntityIcon(entity: string): Icon {
  return ICONS[entity] ?? DocumentText;
}

export function describeEvent({ entity, action }: Schemas['AuditItem']): string {
  return `${LABELS[entity] ?? 'Record'} ${action}`;
}

export function describeActor({ actorName }: Schemas['AuditItem']): string {
  return actorName ?? 'Vendseal operator';
}

export function describeFinding({ kind, entity, identifier }: Schemas['AuditFinding']): string {
  if (entity === 'file') {
    const noun = identifier.endsWith('.png') ? 'signature' : 'photo';
    return `A ${noun} ${kind === 'missing' ? 'is missing' : 'was changed or damaged'}`;
  }
  if (entity === 'entry') {
    if (kind !== 'missing') return `Entry ${identifier} was changed or moved`;
    const [first, last] = identifier.split('-');
    return last ? `Entries ${first} to ${last} were removed` : `Entry ${first} was removed`;
  }
  return `${LABELS[entity] ?? 'Record'} ${RECORD_PROBLEMS[kind]}`;
}
