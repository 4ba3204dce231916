import { DRUGS } from '../../data/drugs';
import { fold } from '../text';

const GENERIC_OF = new Map(
  DRUGS.flatMap(({ generic, brands }) => [generic, ...brands].map(name => [fold(name), generic])),
);

// Longest first, so that "latanoprost + timolol" is not taken for latanoprost.
const NAMES = [...GENERIC_OF.keys()].sort((a, b) => b.length - a.length).join('|');
const ANY_NAME = new RegExp(String.raw`\b(?:${NAMES.replace(/\+/g, '[+]')})\b`, 'g');

/** "Latanoprost (Xalatan)": the name on the bottle, after the one that every doctor knows. */
export const brandedName = (generic: string, brand?: string): string => (brand ? `${generic} (${brand})` : generic);

/** The bundled drugs that free text names, by generic or brand: "Xalatan 0.005%" names latanoprost. */
export const drugsNamedIn = (text: string): { written: string; generic: string }[] =>
  (fold(text).match(ANY_NAME) ?? []).map(written => ({ written, generic: GENERIC_OF.get(written) ?? written }));
