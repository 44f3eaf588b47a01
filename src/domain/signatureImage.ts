import { RuleError } from './ruleError';

const PNG_DATA_URL_PREFIX = 'data:image/png;base64,';
const PNG_MAGIC = '\x89PNG\r\n\x1a\n';

/** Returns the PNG bytes of a signature pad's drawing. An empty pad gives a null `pngDataUrl`. */
export function decodeSignatureImage(pngDataUrl: string | null): Uint8Array {
  const binary = pngDataUrl?.startsWith(PNG_DATA_URL_PREFIX)
    ? atob(pngDataUrl.slice(PNG_DATA_URL_PREFIX.length))
    : '';
  if (!binary.startsWith(PNG_MAGIC)) throw new RuleError('Sign in the box first', 'signature');
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}
