import type { ArticleUnit } from '../domain/entities';
import type { RestockLine, TaskType } from '../domain/report';
import { formatCount, formatDate } from './format';

export const TASK_LABELS: Record<TaskType, string> = {
  cleaning: 'Cleaning',
  installation: 'Installation',
  refill: 'Refill',
  repair: 'Repair',
  inspection: 'Inspection',
  removal: 'Removal',
  other: 'Other',
};

export const UNIT_LABELS: Record<ArticleUnit, string> = { piece: 'Pieces', box: 'Boxes', kg: 'kg' };

export function formatQuantity({ quantity, unit }: Pick<RestockLine, 'quantity' | 'unit'>): string {
  return formatCount(quantity, unit, UNIT_LABELS[unit].toLowerCase());
}

/** Joins the parts that are set. */
export function joinDetails(...parts: (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatBatch({ batch }: RestockLine): string | null {
  return batch && `Batch ${batch}`;
}

export function formatExpiry({ expiry }: RestockLine): string | null {
  return expiry && `Expires ${formatDate(expiry)}`;
}
