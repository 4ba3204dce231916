import { RELATION_MEANINGS } from '../data/relations';
import { DIAGNOSIS_SHORTHAND } from '../data/terms';
import type { Patient } from '../types/records';
import { fold } from './text';
import { brandedName, drugsNamedIn } from './treatment/drugNames';

/** A listed name leads to all its other names, and each of those leads back to it. */
const synonyms = (names: [name: string, others: string[]][]): Map<string, string[]> =>
  new Map(
    names.flatMap(
      ([name, others]) =>
        [[fold(name), others], ...others.map(other => [other, [name]] as const)] as [string, string[]][],
    ),
  );

const OF_RELATION = synonyms(Object.entries(RELATION_MEANINGS).map(([name, { also = [] }]) => [name, also]));
const OF_DIAGNOSIS = synonyms(Object.entries(DIAGNOSIS_SHORTHAND));

/** What Search finds a person by: "dad" finds a Father, "AMD" the full diagnosis, and "ab123" the ID AB-123. */
export const personTerms = ({ name, mrn, relation, diagnoses }: Patient): string[] => [
  name,
  ...(mrn ? [mrn, mrn.replace(/[^\p{L}\p{N}]/gu, '')] : []),
  ...(relation ? [relation, ...(OF_RELATION.get(fold(relation)) ?? [])] : []),
  ...diagnoses.flatMap(diagnosis => [diagnosis, ...(OF_DIAGNOSIS.get(fold(diagnosis)) ?? [])]),
];

/** What Query finds a drug by: its name, and the generic of any brand in it or in a procedure's `type`. */
export const drugTerms = (name: string, type = ''): string[] => [
  ...(name.match(/^([^(]+)\(([^)]+)\)\s*$/) ?? [name]),
  ...drugsNamedIn(`${name}; ${type}`).flatMap(({ written, generic }) =>
    written === fold(generic) ? generic : [written, generic, brandedName(generic, written)],
  ),
];
