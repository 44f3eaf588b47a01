import { createHash } from 'node:crypto';

import type { StoredReport } from '../../src/db/reports';
import { listFileKeys } from '../../src/domain/report';
import { expect, test } from '../support/fixtures';
import { getButton, setOffline, signInAndSync } from '../support/phone';
import { sealReport } from '../support/reportFlow';

const NOTES = 'Sealed without a connection';

const hashSha256 = (data: Buffer | string) => createHash('sha256').update(data).digest('hex');

test('acceptance check 8: a report sealed offline reaches the server with its 7 files', async ({
  page,
  request,
  organization,
}) => {
  const [{ user, token }] = organization.technicians;
  const headers = { Authorization: `Bearer ${token}` };
  async function pullSealedReports(): Promise<StoredReport[]> {
    const { reports } = await (await request.get('/sync/pull', { headers })).json();
    return reports.filter(({ content }: StoredReport) => content.notes === NOTES);
  }
  await signInAndSync(page, user.email);

  await setOffline(page, true);
  await sealReport(page, { photoCount: 5, notes: NOTES });
  await page.reload();
  await expect(getButton(page, 'Sync status: 1 pending')).toBeVisible();
  expect(await pullSealedReports()).toEqual([]);
  await setOffline(page, false);
  await expect(getButton(page, 'Sync status: Up to date')).toBeVisible();

  const reports = await pullSealedReports();
  expect(reports).toHaveLength(1);
  const [{ content, contentHash }] = reports as [StoredReport];
  // The package has no CommonJS entry.
  const { default: canonicalize } = await import('canonicalize');
  expect(hashSha256(String(canonicalize(content)))).toBe(contentHash);
  const keys = new Set(listFileKeys(content));
  expect(keys.size).toBe(7);
  for (const key of keys) {
    const file = await (await request.get(`/media/${key}`, { headers })).body();
    expect(hashSha256(file)).toBe(key.split('.')[0]);
  }
});
