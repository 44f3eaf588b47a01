import type { TransferResponse } from '../services/files';
import { ApiError, type ApiErrorKind } from './apiError';

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthenticated',
  402: 'subscriptionRequired',
  429: 'rateLimited',
};

/** Returns an empty object for any text that is not a JSON object. */
export function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text));
  } catch {
    return {};
  }
}

/**
 * Returns the body of a successful reply, or throws an ApiError. A reply counts as our server's only
 * when it has `expectedKey` (status 204 when that is null) or an error body.
 */
export function parseReply<Body>(
  { status, body }: TransferResponse,
  expectedKey: (keyof Body & string) | null,
): Body {
  const fields = parseJsonObject(body);
  if (expectedKey ? status === 200 && expectedKey in fields : status === 204) return fields as Body;

  const { code, message } = fields;
  if (status >= 400 && typeof code === 'string' && typeof message === 'string') {
    const kind = status >= 500 ? 'unreachable' : (KINDS_BY_STATUS[status] ?? 'rejected');
    throw new ApiError(kind, message, code);
  }
  throw new ApiError('unreachable', `Unexpected reply with status ${status}`);
}
