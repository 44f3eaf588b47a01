// Text lengths count code points, as the server does.
export const MAX_EMAIL_LENGTH = 320;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_SIGNER_NAME_LENGTH = 80;

export const MAX_PHOTO_COUNT = 5;
export const MAX_QUANTITY = 9999;
export const MAX_RESTOCK_LINE_COUNT = 200;
export const MAX_FILE_BYTES = 5_000_000;
