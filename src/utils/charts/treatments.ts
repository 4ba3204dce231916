import type { Tone } from '../../theme/palettes';
import type { Day, Medication, Procedure } from '../../types/records';
import { capitalise, fold } from '../text';
import { isInjection } from '../treatment/procedures';

/** A procedure, or the start of a medication. */
export interface Treatment {
  kind: 'procedure' | 'medication';
  name: string;
  eye: Medication['eye'];
  date: Day;
}

const nameOf = ({ type, drug }: Procedure): string =>
  drug && isInjection({ type }) ? `${capitalise(drug)} injection` : type;

export const treatmentsOf = (records: {
  procedures: readonly Procedure[];
  medications: readonly Medication[];
}): Treatment[] => [
  ...records.procedures.map((one): Treatment => ({
    kind: 'procedure',
    name: nameOf(one),
    eye: one.eye,
    date: one.date,
  })),
  ...records.medications.map(({ name, eye, start }): Treatment => ({ kind: 'medication', name, eye, date: start })),
];

/** The same for every repeat of one treatment in one eye. */
export const courseOf = ({ name, eye }: Pick<Treatment, 'name' | 'eye'>): string => `${eye} ${fold(name)}`;

export const toneOf = (eye: Treatment['eye']): Tone => (eye === 'OD' || eye === 'OS' ? eye : 'accentText');
