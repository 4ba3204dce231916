import { DRUGS, type Drug } from '../../data/drugs';
import type { Medication, Route } from '../../types/records';
import { fold } from '../text';
import { brandedName, drugsNamedIn } from './drugNames';

export interface DrugSuggestion {
  name: string;
  route: Route | null;
}

const MAX_SUGGESTIONS = 7;

const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The drugs in which each typed word starts a word of the generic name or of a brand. */
export function suggestDrugs(text: string): DrugSuggestion[] {
  const typed = wordsOf(text);
  const [first] = typed;
  if (!first) return [];
  const matches = (name: string): boolean => typed.every(part => wordsOf(name).some(word => word.startsWith(part)));
  const leads = ({ generic, brands }: Drug): boolean => [generic, ...brands].some(name => fold(name).startsWith(first));
  return [...DRUGS.filter(leads), ...DRUGS.filter(drug => !leads(drug))]
    .flatMap(({ generic, brands, route }) => {
      const names = matches(generic) ? [generic] : brands.map(brand => brandedName(generic, brand)).filter(matches);
      return names.map(name => ({ name, route }));
    })
    .slice(0, MAX_SUGGESTIONS);
}

/** One spelling for "xalatan", "Latanoprost" and "Latanoprost (Xalatan)". */
const genericKey = (name: string): string =>
  [...new Set(drugsNamedIn(name).map(drug => drug.generic))].join() || fold(name);

/** The same drug in the same eye on the same days. Every clinic letter lists it again, so it is easily entered twice. */
export function findOverlap(medication: Medication, others: readonly Medication[]): Medication | undefined {
  const key = genericKey(medication.name);
  const startsBeforeEnd = (a: Medication, b: Medication): boolean => b.stop === null || a.start < b.stop;
  return others.find(
    other =>
      other.route === medication.route &&
      (other.eye === medication.eye || other.eye === 'OU' || medication.eye === 'OU') &&
      startsBeforeEnd(other, medication) &&
      startsBeforeEnd(medication, other) &&
      genericKey(other.name) === key,
  );
}
