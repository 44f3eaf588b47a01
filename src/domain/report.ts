import type { ArticleUnit } from './entities';

export const TASK_TYPES = [
  'cleaning',
  'installation',
  'refill',
  'repair',
  'inspection',
  'removal',
  'other',
] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export type ReportState = 'draft' | 'signed_employee' | 'sealed';
export type SyncState = 'local' | 'pending' | 'synced' | 'error';

export interface TaskEntry {
  id: string;
  type: TaskType;
  note: string | null;
}

export interface RestockLine {
  id: string;
  articleId: string;
  articleName: string;
  sku: string | null;
  unit: ArticleUnit;
  quantity: number;
  batch: string | null;
  expiry: string | null;
}

export interface Photo {
  id: string;
  takenAt: string;
  sha256: string;
}

export interface Signature {
  id: string;
  role: 'employee' | 'customer';
  signerName: string;
  signedAt: string;
  sha256: string;
}

/** What both parties sign. */
export interface ReportBody {
  id: string;
  orgId: string;
  machineId: string;
  customerId: string;
  technicianId: string;
  startedAt: string;
  notes: string | null;
  correctsReportId: string | null;
  machineCode: string;
  locationLabel: string;
  customerName: string;
  technicianName: string;
  tasks: TaskEntry[];
  restockLines: RestockLine[];
  photos: Photo[];
}

/** Editable, with current names, until the employee signs. From then on it is locked. */
export interface Draft extends ReportBody {
  state: 'draft' | 'signed_employee';
  employeeSignature: Signature | null;
}

/** The immutable content of a sealed report, which `contentHash` covers. */
export interface ReportContent extends ReportBody {
  version: 1;
  sealedAt: string;
  signatures: Signature[];
}

/** A report's position in the organization's audit chain. */
export interface AuditProof {
  sequence: number;
  chainValue: string;
}

export function getPhotoKey(photo: Pick<Photo, 'sha256'>): string {
  return `${photo.sha256}.jpg`;
}

export function getSignatureKey(signature: Pick<Signature, 'sha256'>): string {
  return `${signature.sha256}.png`;
}

export function listFileKeys(report: Draft | ReportContent): string[] {
  const signatures = 'signatures' in report ? report.signatures : [report.employeeSignature];
  return [
    ...report.photos.map(getPhotoKey),
    ...signatures.filter((signature) => signature !== null).map(getSignatureKey),
  ];
}
