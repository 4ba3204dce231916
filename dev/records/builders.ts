import type {
  Annotation,
  Correction,
  Drawing,
  Eye,
  MeasurementInput,
  Medication,
  PatientInput,
  Procedure,
  Target,
  Tonometer,
  VisitInput,
} from '../../src/types/records';
import { parseAcuity } from '../../src/utils/acuity';
import { valueOf } from '../../src/utils/parsed';
import { newId } from './ids';

// Fictional records with every field filled, for samples, tests and the benchmark.

type Given<T, Needed extends keyof T> = Partial<T> & Pick<T, Needed>;
const A_DAY = '2024-04-03';

export const aPatient = (given: Partial<PatientInput> = {}): PatientInput => ({
  id: newId(),
  name: 'Fictional Person',
  dob: '1960-03-01',
  sex: 'unknown',
  mrn: null,
  relation: null,
  diagnoses: [],
  allergies: '',
  familyHistory: '',
  riskFactors: [],
  ...given,
});

export const aVisit = (given: Given<VisitInput, 'patientId'>): VisitInput => ({
  id: newId(),
  date: A_DAY,
  time: null,
  type: 'review',
  complaint: '',
  anteriorSegment: '',
  fundus: '',
  assessment: '',
  plan: '',
  nextReview: null,
  measurements: [],
  symptoms: [],
  ...given,
});

export const aMeasurement = (given: Given<MeasurementInput, 'eye' | 'kind' | 'value'>): MeasurementInput => ({
  id: newId(),
  vaText: null,
  vaNotation: null,
  corrected: false,
  pinhole: false,
  iopMethod: null,
  ...given,
});

export const anAcuity = (eye: Eye, text: string, correction: Correction = 'corrected'): MeasurementInput =>
  aMeasurement({
    eye,
    kind: 'VA',
    corrected: correction === 'corrected',
    pinhole: correction === 'pinhole',
    ...valueOf(parseAcuity(text, 'logmar')),
  });

export const aPressure = (eye: Eye, value: number, iopMethod: Tonometer | null = null): MeasurementInput =>
  aMeasurement({ eye, kind: 'IOP', value, iopMethod });

export const aTarget = (given: Given<Target, 'patientId' | 'eye' | 'value'>): Target => ({
  id: newId(),
  date: A_DAY,
  ...given,
});

export const aMedication = (given: Given<Medication, 'patientId' | 'name'>): Medication => ({
  id: newId(),
  rxcui: null,
  route: 'ocular',
  eye: 'OU',
  dose: '',
  frequency: '',
  start: A_DAY,
  stop: null,
  notes: '',
  ...given,
});

export const aProcedure = (given: Given<Procedure, 'patientId'>): Procedure => ({
  id: newId(),
  date: A_DAY,
  eye: 'OD',
  type: 'Phacoemulsification with IOL',
  drug: '',
  role: null,
  anaesthesia: '',
  complications: [],
  outcome: '',
  preVisitId: null,
  postVisitId: null,
  ...given,
});

export const aNote = (given: Given<Annotation, 'patientId' | 'text'>): Annotation => ({
  id: newId(),
  visitId: null,
  category: 'general',
  date: A_DAY,
  ...given,
});

export const aDrawing = (given: Given<Drawing, 'patientId'>): Drawing => ({
  id: newId(),
  visitId: null,
  template: 'fundus',
  eye: 'OD',
  strokes: [],
  previewPath: `${newId()}.png`,
  date: A_DAY,
  ...given,
});
