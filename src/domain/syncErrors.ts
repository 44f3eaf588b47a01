/** Refusals that the arrival of another row can resolve, so every sync sends these rows again. */
export const DEPENDENCY_ERROR_CODES = ['missing_reference', 'customer_in_use', 'duplicate_code'];
/** A queued file is not in the media directory. */
export const MISSING_FILE = 'missing_file';
/** The server refused an uploaded file. */
export const REFUSED_FILE = 'refused_file';

const REASONS: Record<string, string> = {
  forbidden: "Your account isn't allowed to make this change. Ask an admin.",
  sealed: 'The cloud already holds a different version of this report.',
  duplicate_code: 'Another machine already has this code.',
  customer_in_use: "This customer has machines, so it can't be deleted.",
  hash_mismatch: 'This report no longer matches its seal.',
  missing_reference:
    "Its machine, customer or article hasn't reached the cloud yet. It is sent again once that has.",
  [MISSING_FILE]: 'A photo or signature is missing from this phone.',
  [REFUSED_FILE]: "The cloud didn't accept a photo or signature. It is still on this phone.",
};

export function describeSyncError(errorCode: string): string {
  return REASONS[errorCode] ?? "The cloud didn't accept this. It is still on this phone.";
}
