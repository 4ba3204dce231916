// The zero of each script whose phone keypads type their own digits: Arabic, Persian, Devanagari and Bengali.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...ZEROS.filter(zero => zero <= code)));
}

/** Typed text in lower case, with one kind of digit, dash, slash and space. */
export const plainTyping = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(OTHER_DIGITS, asciiDigit)
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\\\u2044\u2215]/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

/** A number with either decimal separator, or null. */
export function parseNumber(text: string): number | null {
  const plain = plainTyping(text).replace(/^([+-]) /, '$1');
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) ? Number(plain.replace(',', '.')) + 0 : null;
}

/** Rounds halves away from zero, and never gives −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-9)) / scale + 0;
}

export const mean = (values: readonly number[]): number | null =>
  values.length ? values.reduce((sum, value) => sum + value, 0) / values.length : null;
