export const ARTICLE_UNITS = ['piece', 'box', 'kg'] as const;
export type ArticleUnit = (typeof ARTICLE_UNITS)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  role: 'technician' | 'admin';
  orgId: string;
  orgName: string;
}

export interface LoginEvent {
  id: string;
  /** Null for a failed attempt, which is known only by the typed `email`. */
  userId: string | null;
  email: string;
  deviceId: string;
  at: string;
  outcome: 'success' | 'failure';
}

/** A customer, machine or article. Conflicting edits resolve by the later `updatedAt`. */
export interface CatalogRow {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface Customer extends CatalogRow {
  name: string;
  contactName: string | null;
  phone: string | null;
  email: string | null;
  billingRef: string | null;
  notes: string | null;
  deletedAt: string | null;
}

export interface Machine extends CatalogRow {
  qrCode: string;
  locationLabel: string;
  customerId: string;
  installedAt: string | null;
  /** Set by the server when another machine had already been registered with this code. */
  mergedIntoId: string | null;
}

export interface Article extends CatalogRow {
  name: string;
  sku: string | null;
  unit: ArticleUnit;
  archived: boolean;
  deletedAt: string | null;
}

/** `updatedAt` always exceeds that of `previous`, so an edit on a slow clock is not lost. */
export function stampEdit(id: string, previous: CatalogRow | null, now: Date): CatalogRow {
  if (!previous) return { id, createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1));
  return { id, createdAt: previous.createdAt, updatedAt: updatedAt.toISOString() };
}
