import { parseNumber, plainTyping, roundTo } from './numbers';
import { accept, refuse, type Parsed } from './parsed';

export const MAX_IOP_MMHG = 80;
export const AMBER_ABOVE_MMHG = 30;

export const checkPressure = (mmHg: number): Parsed<number> =>
  mmHg >= 0 && mmHg <= MAX_IOP_MMHG ? accept(mmHg) : refuse(`IOP must be 0–${MAX_IOP_MMHG} mmHg`);

export function parsePressure(text: string): Parsed<number> {
  const mmHg = parseNumber(plainTyping(text).replace(/mm ?(?:of )?(?:hg)?\.?$/, ''));
  return mmHg === null ? refuse('IOP must be one number, such as 18 or 7.5') : checkPressure(mmHg);
}

export const isAmber = (mmHg: number): boolean => mmHg > AMBER_ABOVE_MMHG;

/** The number alone, without the unit. */
export const formatPressure = (mmHg: number): string => String(roundTo(mmHg, 2));

export const describePressure = (mmHg: number): string => `${formatPressure(mmHg)} mmHg`;
