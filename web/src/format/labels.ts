import { formatCount } from './numbers';

export const TASK_LABELS = {
  cleaning: 'Cleaning',
  installation: 'Installation',
  refill: 'Refill',
  repair: 'Repair',
  inspection: 'Inspection',
  removal: 'Removal',
  other: 'Other',
} as const;

export const UNIT_LABELS = { piece: 'Piece', box: 'Box', kg: 'Kilogram' } as const;

const UNIT_PLURALS = { piece: 'pieces', box: 'boxes', kg: 'kg' } as const;

export function formatQuantity(quantity: number, unit: keyof typeof UNIT_LABELS): string {
  return formatCount(quantity, unit, UNIT_PLURALS[unit]);
}
