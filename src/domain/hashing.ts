import canonicalize from 'canonicalize';
import { SHA256, SHA256Algo, WordArray } from 'crypto-es';

import type { ReportContent } from './report';

/** Without a JIT, hashing takes up to 1 s per MB, so this many bytes block the UI for about 2 frames. */
const CHUNK_BYTES = 32 * 1024;

/** The SHA-256 of the RFC 8785 canonical JSON of `content`, in lowercase hex. */
export function hashContent(content: ReportContent): string {
  return SHA256(canonicalize(content) as string).toString();
}

/** The SHA-256 of `bytes` in lowercase hex. Yields to the event loop between chunks. */
export async function hashBytes(bytes: Uint8Array): Promise<string> {
  const hasher = new SHA256Algo();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    hasher.update(WordArray.create(bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return hasher.finalize().toString();
}
