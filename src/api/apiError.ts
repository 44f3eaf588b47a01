export type ApiErrorKind =
  /** No answer, a timeout, a 5xx, or a reply that is not our server's, such as a captive portal's. */
  | 'unreachable'
  | 'rateLimited'
  | 'unauthenticated'
  | 'subscriptionRequired'
  /** Any other 4xx. */
  | 'rejected';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    /** The `code` of the server's error body. */
    readonly code: string | null = null,
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}
