import { SEX_NAMES } from '../data/labels';
import { ME } from '../data/relations';
import type { Day, Patient } from '../types/records';
import { formatAge, formatDay } from './calendar';
import { dotted, fold } from './text';

/** Who a form or graph is about. The relation comes first, so that a long name never pushes it out of sight. */
export const personLabel = ({ name, relation }: Pick<Patient, 'name' | 'relation'>): string => dotted(relation, name);

/** "66 years · Female · ID 1042". */
export const personFacts = ({ dob, sex, mrn }: Pick<Patient, 'dob' | 'sex' | 'mrn'>, today: Day): string =>
  dotted(formatAge(dob, today), sex !== 'unknown' && SEX_NAMES[sex], mrn && `ID ${mrn}`);

export const lastVisitText = (day: Day | null): string => (day ? `Last visit ${formatDay(day)}` : 'No visits yet');

/** A blank means that nobody asked, which is not the same as none. */
export const allergyText = (allergies: string): string => allergies.trim() || 'Not recorded';

const NO_ALLERGY = /^(none|nil|no|nkd?a|(none|nil) known|no (known )?(drug )?allergies)?\.?$/;

export const hasAllergy = (allergies: string): boolean => !NO_ALLERGY.test(fold(allergies));

export const alreadyMe = ({ name }: Pick<Patient, 'name'>): string =>
  `${name} is already "${ME}". Only one member can be.`;
