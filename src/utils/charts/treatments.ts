import { INJECTION } from '../../data/terms';
import type { Tone } from '../../theme/palettes';
import type { Day, Medication, Procedure } from '../../types/records';
import { capitalise, fold, sameText } from '../text';

/** A procedure, or the start of a medication. */
export interface Treatment {
  kind: 'procedure' | 'medication';
  name: string;
  eye: Medication['eye'];
  date: Day;
}

export const treatmentsOf = (records: {
  procedures: readonly Procedure[];
  medications: readonly Medication[];
}): Treatment[] => [
  ...records.procedures.map(({ type, drug, eye, date }): Treatment => {
    const name = sameText(type, INJECTION) ? capitalise(`${drug} injection`.trim()) : type;
    return { kind: 'procedure', name, eye, date };
  }),
  ...records.medications.map(({ name, eye, start }): Treatment => ({ kind: 'medication', name, eye, date: start })),
];

/** The same for every repeat of one treatment in one eye. */
export const courseOf = ({ name, eye }: Pick<Treatment, 'name' | 'eye'>): string => `${eye} ${fold(name)}`;

export const toneOf = (eye: Treatment['eye']): Tone => (eye === 'OD' || eye === 'OS' ? eye : 'accentText');
