import { expect, it } from 'vitest';

import { describeFinding } from './auditTexts';

it.each([
  ['altered', 'report', 'id', 'Report was changed outside Vendseal'],
  ['unaudited', 'invoice_batch', 'id', 'Invoice batch was added outside Vendseal'],
  ['altered', 'entry', '12', 'Entry 12 was changed or moved'],
  ['missing', 'entry', '12', 'Entry 12 was removed'],
  ['missing', 'entry', '12-14', 'Entries 12 to 14 were removed'],
  ['missing', 'file', 'hash.jpg', 'A photo is missing'],
  ['altered', 'file', 'hash.png', 'A signature was changed or damaged'],
] as const)('describes the finding %s %s %s', (kind, entity, identifier, expected) => {
  expect(describeFinding({ kind, entity, identifier, recordName: null, reportId: null })).toBe(
    expected,
  );
});
