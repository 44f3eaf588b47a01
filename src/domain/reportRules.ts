import type { Draft, ReportBody, ReportContent, Signature, TaskType } from './report';
import { RuleError } from './ruleError';

export interface ReviewProblem {
  field: 'tasks' | 'restockLines';
  message: string;
}

export function hasTask(report: Pick<ReportBody, 'tasks'>, type: TaskType): boolean {
  return report.tasks.some((task) => task.type === type);
}

/** Returns what keeps the report from being reviewed and signed, or null. */
export function findReviewProblem(
  report: Pick<ReportBody, 'tasks' | 'restockLines'>,
): ReviewProblem | null {
  if (report.tasks.length === 0) return { field: 'tasks', message: 'Select at least one task' };
  if (hasTask(report, 'refill') && report.restockLines.length === 0) {
    return { field: 'restockLines', message: 'Add at least one article for the refill' };
  }
  return null;
}

export function assertEditable(draft: Draft): void {
  if (draft.state !== 'draft') throw new RuleError('Clear your signature to change this report');
}

export function addEmployeeSignature(draft: Draft, signature: Signature): Draft {
  const problem = findReviewProblem(draft);
  if (problem) throw new RuleError(problem.message, problem.field);
  return { ...draft, state: 'signed_employee', employeeSignature: signature };
}

export function removeEmployeeSignature(draft: Draft): Draft {
  return { ...draft, state: 'draft', employeeSignature: null };
}

export function sealDraft(draft: Draft, customerSignature: Signature): ReportContent {
  const { state, employeeSignature, ...body } = draft;
  if (state !== 'signed_employee' || !employeeSignature) {
    throw new RuleError('The technician signs first');
  }
  return {
    ...body,
    version: 1,
    sealedAt: customerSignature.signedAt,
    signatures: [employeeSignature, customerSignature],
  };
}

/** The time by which a machine's visits are ordered. A fast clock cannot move it past `receivedAt`. */
export function getEffectiveTime(sealedAt: string, receivedAt: string | null): string {
  if (!receivedAt) return sealedAt;
  return new Date(Math.min(Date.parse(sealedAt), Date.parse(receivedAt))).toISOString();
}
