import type {
  Correction,
  LowVisionGrade,
  Notation,
  NoteCategory,
  Route,
  Sex,
  Side,
  SurgeonRole,
  Template,
  Tonometer,
  VisitType,
} from '../types/records';
import type { Mode } from '../types/settings';

export const EYE_NAMES: Record<Side, string> = { OD: 'Right eye', OS: 'Left eye', OU: 'Both eyes' };

export const SEX_NAMES: Record<Sex, string> = { F: 'Female', M: 'Male', other: 'Other', unknown: 'Unknown' };

export const VISIT_TYPE_NAMES: Record<VisitType, string> = {
  consult: 'Consult',
  review: 'Review',
  postop: 'Post-op',
  other: 'Other',
  home: 'Home reading',
};

export const NOTATION_NAMES: Record<Notation, string> = {
  metric: '6/x',
  imperial: '20/x',
  logmar: 'logMAR',
  decimal: 'Decimal',
  letters: 'Letters',
};

export const LOW_VISION_NAMES: Record<LowVisionGrade, string> = {
  CF: 'counting fingers',
  HM: 'hand movements',
  LP: 'light perception',
  NLP: 'no light perception',
};

export const CORRECTION_NAMES: Record<Correction, string> = {
  corrected: 'Corrected',
  unaided: 'Unaided',
  pinhole: 'Pinhole',
};

export const TONOMETER_NAMES: Record<Tonometer, string> = {
  GAT: 'GAT',
  iCare: 'iCare',
  NCT: 'NCT',
  other: 'Other method',
};

export const ROUTE_NAMES: Record<Route, string> = { ocular: 'Ocular', oral: 'Oral' };

export const SURGEON_ROLE_NAMES: Record<SurgeonRole, string> = {
  primary: 'Primary',
  assistant: 'Assistant',
  supervised: 'Supervised',
};

export const TEMPLATE_NAMES: Record<Template, string> = {
  anterior: 'Anterior segment',
  fundus: 'Fundus',
  gonio: 'Gonioscopy',
  blank: 'Blank',
};

export const NOTE_CATEGORY_NAMES: Record<NoteCategory, string> = { investigation: 'Investigation', general: 'General' };

export interface ModeWords {
  name: string;
  purpose: string;
  tab: string;
  title: string;
  one: string;
  many: string;
}

export const MODE_WORDS: Record<Mode, ModeWords> = {
  clinician: {
    name: 'Clinician',
    purpose: 'Log consults and surgery for your patients',
    tab: 'Patients',
    title: 'Patients',
    one: 'patient',
    many: 'patients',
  },
  personal: {
    name: 'Personal',
    purpose: 'Keep eye records for you and your family',
    tab: 'Family',
    title: 'Family members',
    one: 'family member',
    many: 'family members',
  },
};
