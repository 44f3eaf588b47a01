import { createHash, randomBytes } from 'node:crypto';

import vectors from '../../testdata/hash-vectors.json';
import { hashBytes, hashContent } from './hashing';

it.each(vectors)('hashes the vector "$name"', ({ content, contentHash }) => {
  expect(hashContent(content)).toBe(contentHash);
});

it.each([0, 1, 55, 32_768, 100_003])('hashes %i bytes as Node does', async (length) => {
  const bytes = randomBytes(length);

  expect(await hashBytes(new Uint8Array(bytes))).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
});

it('yields to timers while it hashes a photo', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await hashBytes(new Uint8Array(300_000));

  expect(onTimer).toHaveBeenCalled();
});
