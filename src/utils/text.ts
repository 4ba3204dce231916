// Accents, and the vowel points of Hebrew and Arabic. The vowel signs of Indic scripts are letters, so they stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
// Letters and marks that Unicode does not decompose.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** One line, with single spaces between words. */
export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The form in which text is compared: without case, accents or extra spaces. */
export const fold = (text: string): string =>
  tidy(text.normalize('NFKD').toLowerCase())
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED, letter => PLAIN[letter] ?? letter);

export const sameText = (a: string, b: string): boolean => fold(a) === fold(b);

/** The list's own spelling of typed text, or the text itself when the list lacks it. */
export const spelledAsIn = (options: readonly string[], text: string): string =>
  options.find(option => sameText(option, text)) ?? tidy(text);

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 visit", "2,108 visits". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** Joins the parts that have something to say. */
export const dotted = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ');

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}
