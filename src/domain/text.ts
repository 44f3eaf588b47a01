/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};

/** A run of digits, an ideograph or kana (written without spaces), or a run of other letters. */
const WORD_PATTERN = /\p{N}+|[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])\p{L})+/gu;

function isLoneSurrogate(character: string): boolean {
  return character.length === 1 && character >= '\ud800' && character <= '\udfff';
}

/** Strips NUL, which PostgreSQL cannot store, and repairs lone surrogates, which UTF-8 cannot encode. */
export function sanitizeText(text: string): string {
  return Array.from(text, (character) => (isLoneSurrogate(character) ? '\ufffd' : character))
    .join('')
    .replaceAll('\0', '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes case, accents and surrounding spaces, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}
