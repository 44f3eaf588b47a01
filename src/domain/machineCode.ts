export const MACHINE_CODE_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
export const INVALID_MACHINE_CODE_MESSAGE = 'Not a machine code';

/** Returns the trimmed code, or null when `payload` is not a machine code. */
export function parseMachineCode(payload: string): string | null {
  const code = payload.trim();
  return MACHINE_CODE_PATTERN.test(code) ? code : null;
}
