import { randomUUID } from 'node:crypto';

const ONE_PIXEL_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP7//2Q==',
  'base64',
);
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR42mNgAAAAAgAB5Sfe/AAAAABJRU5ErkJggg==',
  'base64',
);

// Decoders ignore the trailing bytes, which give each image its own hash.

export function createJpeg(): Buffer {
  return Buffer.concat([ONE_PIXEL_JPEG, Buffer.from(randomUUID())]);
}

export function createPng(): Buffer {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(randomUUID())]);
}

export function createPngDataUrl(png = createPng()): string {
  return `data:image/png;base64,${png.toString('base64')}`;
}
