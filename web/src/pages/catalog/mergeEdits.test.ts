import { expect, it } from 'vitest';

import { mergeEdits } from './mergeEdits';

const base = { name: 'Harbor', phone: '100' };

it('keeps both edits when they changed different fields', () => {
  expect(mergeEdits(base, { ...base, name: 'Port' }, { ...base, phone: '200' })).toEqual({
    values: { name: 'Port', phone: '200' },
    conflictingFields: [],
  });
});

it('lists a field that the edits changed to different values', () => {
  expect(mergeEdits(base, { ...base, name: 'Port' }, { ...base, name: 'Dock' })).toEqual({
    values: { ...base, name: 'Port' },
    conflictingFields: ['name'],
  });
});

it('sees no conflict in two equal edits', () => {
  const edit = { ...base, name: 'Port' };

  expect(mergeEdits(base, edit, edit).conflictingFields).toEqual([]);
});
