import { formatNumber } from './numbers';

export const MAX_PERSON_NAME_LENGTH = 80;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

/** Creates a form rule that counts code points after trimming, as the server does. */
export function limitLength(maxLength: number) {
  return (text: string) =>
    [...text.trim()].length > maxLength
      ? `Use at most ${formatNumber(maxLength)} characters`
      : null;
}

export function requireText(message: string, maxLength = MAX_NAME_LENGTH) {
  return (text: string) => (text.trim() ? limitLength(maxLength)(text) : message);
}

export function validateOptionalEmail(text: string) {
  const isValid = /^([^@\s]+@[^@\s]+)?$/.test(text.trim());
  return isValid ? limitLength(MAX_NAME_LENGTH)(text) : 'Enter a valid email address';
}
