/** Lower-case characters that Unicode decomposition leaves as they are. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

const FOLDED_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Removes case and accents, so that "Café" and "cafe" compare equal. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(text)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(FOLDED_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return Array.from(new Set(foldText(query).split(/\s+/))).filter((term) => term !== '');
}
