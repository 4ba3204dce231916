import { tidy } from '../text';
import type { Label } from './scene';

export const SMALLEST_TEXT = 12;

// Geometry cannot measure text, so it allows each kind of character a little more than Inter gives it.
const WIDTHS_EM: [RegExp, number][] = [
  [/[ijlI.,:;'!· ]/, 0.3],
  [/[frt()/]/, 0.4],
  [/[mwMW@%…æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1.05],
  [/[a-zß-ÿ]/, 0.61],
  [/[A-ZÀ-ÞΑ-ΩА-Я]/, 0.77],
  [/[ -~×−α-ωа-я]/, 0.66],
];
const WIDEST_EM = 1.3;

export const textWidth = (text: string, size: number): number =>
  [...text].reduce((sum, char) => sum + size * (WIDTHS_EM.find(([kind]) => kind.test(char))?.[1] ?? WIDEST_EM), 0);

export const lineHeight = (size: number): number => Math.ceil(size * 1.3);

/** Shortens `text` until it fits with `suffix`, which is kept whole because it names the eye or gives a count. */
export function fitText(text: string, width: number, size: number, suffix = ''): string {
  const whole = tidy(text);
  if (textWidth(whole + suffix, size) <= width) return whole + suffix;
  let kept = '';
  for (const char of whole) {
    if (textWidth(`${kept}${char}…${suffix}`, size) > width) break;
    kept += char;
  }
  return `${kept.trimEnd()}…${suffix}`;
}

/** Breaks text between words into lines that fit. */
export function wrapText(text: string, width: number, size: number): string[] {
  const lines: string[] = [];
  for (const word of tidy(text).split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length && textWidth(longer, size) <= width) lines[lines.length - 1] = longer;
    else lines.push(fitText(word, width, size));
  }
  return lines;
}

/** A label on the line of text that starts at `top`. */
export const labelAt = (text: string, x: number, top: number, size: number, look?: Partial<Label>): Label => ({
  text,
  x,
  y: top + size,
  size,
  anchor: 'start',
  tone: 'quiet',
  ...look,
});
