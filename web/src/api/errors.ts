import { upperFirst } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';

const UNREACHABLE_MESSAGE = "Can't reach server, try again";

interface ErrorBody {
  code?: string;
  message?: string;
  field?: string | null;
}

/** Drops the field name that starts a validation message, because a form shows it by the field. */
function describeError({ message = UNREACHABLE_MESSAGE, field }: ErrorBody): string {
  return field && message.startsWith(`${field}: `) ? message.slice(field.length + 2) : message;
}

/** A reply with a status of 400 or above. */
export class ApiError extends Error {
  readonly code?: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(describeError(body));
    this.code = body.code;
    this.field = body.field ?? undefined;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNREACHABLE_MESSAGE;
}

/** Names the field in the user's words, for a message that is not shown beside it. */
export function getErrorMessageWithField(error: unknown): string {
  if (!hasStatus(error, 422) || !error.field) return getErrorMessage(error);
  const words = error.field.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase();
  return `${upperFirst(words)}: ${error.message}`;
}

export function showError(error: unknown): void {
  notifications.show({
    color: 'var(--color-danger)',
    message: getErrorMessageWithField(error),
    autoClose: 10_000,
  });
}

export function showSuccess(message: string): void {
  notifications.show({ color: 'var(--color-success)', message });
}

interface Form {
  getValues: () => object;
  setFieldError: (field: string, message: string) => void;
}

/** Shows `error` beside the form field that it names, or as a notification if it names none. */
export function showFormError(form: Form, error: unknown): void {
  if (error instanceof ApiError && error.field && error.field in form.getValues()) {
    form.setFieldError(error.field, error.message);
  } else {
    showError(error);
  }
}
