import { LOW_VISION_LOGMAR } from '../data/chartLines';
import { LOW_VISION_GRADES, type LowVisionGrade, type Notation } from '../types/records';
import { parseNumber, plainTyping, roundTo } from './numbers';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './text';

export const BEST_LOGMAR = -0.3;
export const WORST_LOGMAR = 3;
export const LOGMAR_PER_LETTER = 0.02;
const MAX_LETTERS_ON_A_LINE = 5;

export interface Acuity {
  value: number;
  vaText: string;
  vaNotation: Notation | LowVisionGrade;
}
type Graded = Omit<Acuity, 'vaText'>;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const FRACTION = new RegExp(String.raw`^(${NUMBER}) ?/ ?(${NUMBER})((?: ?\(?[+-] ?\d+\)?)*)$`);
const DISTANCE = String.raw`(?: ?(?:at|@)? ?(?:(?:${NUMBER}|1/2) ?(?:c?m|met(?:re|er)s?|ft|f(?:oo|ee)t|'|’)?|face))?`;
const LOW_VISION_SPELLINGS: Record<LowVisionGrade, RegExp> = {
  CF: new RegExp(String.raw`^(?:c\.?f\.?|fc|count(?:ing|s)? fingers?|finger counting)${DISTANCE}$`),
  HM: new RegExp(String.raw`^(?:h\.?m\.?|hand (?:movement|motion)s?)${DISTANCE}$`),
  LP: /^(?:l\.?p\.?|p\.?l\.?|light perception|perception of light)$/,
  NLP: /^(?:n\.?|no )(?:l\.?p\.?|p\.?l\.?|light perception|perception of light)$/,
};
const CORRECTION_WORDS = /(?:\b|\d)(?:ph|pinhole|cc|sc|[cs]gl|gls?|glasses|ua|(?:un)?aided|(?:un)?corrected|[bu]cva)\b/;
const NOTATION_WORDS: [Notation, RegExp][] = [
  ['logmar', /log ?mar/],
  ['decimal', /decimal/],
  ['letters', /etdrs letters?|letters?|etdrs/],
];

function fromFraction([, top = '', bottom = '', suffix = '']: RegExpMatchArray): Parsed<Graded> {
  const distance = parseNumber(top);
  const size = parseNumber(bottom);
  if (!distance || !size) return refuse('A Snellen fraction cannot have a zero in it');
  const letters = (suffix.replace(/ /g, '').match(/[+-]\d+/g) ?? []).map(Number);
  if (letters.some(count => Math.abs(count) > MAX_LETTERS_ON_A_LINE)) {
    return refuse(`A chart line has ${MAX_LETTERS_ON_A_LINE} letters, so no more can be missed or gained`);
  }
  const inFeet = distance > 6 || (distance !== 6 && size >= 200);
  return accept({
    value: letters.reduce((value, count) => value - count * LOGMAR_PER_LETTER, Math.log10(size / distance)),
    vaNotation: inFeet ? 'imperial' : 'metric',
  });
}

function fromNumber(number: number, vaNotation: Notation): Parsed<Graded> {
  switch (vaNotation) {
    case 'logmar':
      return accept({ value: number, vaNotation });
    case 'decimal':
      return number > 0
        ? accept({ value: -Math.log10(number), vaNotation })
        : refuse('Decimal acuity must be above 0. For less, use CF, HM, LP or NLP');
    case 'letters':
      return Number.isInteger(number) && number >= 0 && number <= 100
        ? accept({ value: 1.7 - number * LOGMAR_PER_LETTER, vaNotation })
        : refuse('Letters must be a whole number from 0 to 100');
    case 'metric':
    case 'imperial':
      // Decimal 1.0 is 6/6 and logMAR 1.0 is 6/60, so a guess could be ten lines out.
      return refuse('Which notation is this? Choose logMAR, Decimal or Letters, or type a fraction such as 6/12');
  }
}

function grade(plain: string, chosen: Notation): Parsed<Graded> {
  const lowVision = LOW_VISION_GRADES.find(name => LOW_VISION_SPELLINGS[name].test(plain));
  if (lowVision) return accept({ value: LOW_VISION_LOGMAR[lowVision], vaNotation: lowVision });

  const fraction = plain.match(FRACTION);
  if (fraction) return fromFraction(fraction);
  if (CORRECTION_WORDS.test(plain)) {
    return refuse('Type the acuity alone. Say how it was measured with Unaided, Corrected or Pinhole');
  }
  if (/\/.*(?:[+-]|p|part|partial)$/.test(plain)) {
    return refuse('Say how many letters were missed or gained, as in 6/9-2');
  }

  const [notation, word] = NOTATION_WORDS.find(([, pattern]) => pattern.test(plain)) ?? [chosen, ''];
  const number = parseNumber(plain.replace(word, ''));
  return number === null
    ? refuse('Not an acuity. Type a chart line such as 6/12 or 20/40, or CF, HM, LP or NLP')
    : fromNumber(number, notation);
}

/** Reads a typed acuity. `notation` says what a bare number means; text such as "70 letters" names its own. */
export function parseAcuity(text: string, notation: Notation): Parsed<Acuity> {
  const graded = grade(plainTyping(text), notation);
  if (!graded.ok) return graded;
  const value = roundTo(graded.value.value, 2);
  if (value < BEST_LOGMAR) return refuse('Acuity cannot be better than 6/3 (logMAR −0.3)');
  if (value > WORST_LOGMAR) return refuse('Acuity cannot be worse than NLP (logMAR 3.0)');
  return accept({ value, vaText: tidy(text), vaNotation: graded.value.vaNotation });
}
