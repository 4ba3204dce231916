import { MAX_TEXT_CHARS } from '../../data/limits';
import {
  CLINIC_VISIT_TYPES,
  EYES,
  LOW_VISION_GRADES,
  NOTATIONS,
  NOTE_CATEGORIES,
  QUERY_FIELDS,
  QUERY_OPERATORS,
  ROUTES,
  SEXES,
  SIDES,
  SURGEON_ROLES,
  TEMPLATES,
  TONOMETERS,
  type RecordKind,
  type Records,
} from '../../types/records';
import { BEST_LOGMAR } from '../acuity';
import { isDay } from '../calendar';
import { MAX_IOP_MMHG } from '../pressure';

// What an archived field may hold. This asks only what the database and the screens rely on, never what a form asks:
// whatever was once saved must restore, on any day and in any time zone.
// These are plain tests and not yup schemas, because a large archive has ten million fields.

type Test = (value: unknown) => boolean;

export interface FieldShape {
  test: Test;
  /** What an archive from before the field existed restores as. A field without one is required. */
  blank?: unknown;
}

const isText = (value: unknown): value is string => typeof value === 'string' && value.length <= MAX_TEXT_CHARS;
const isDate: Test = value => isText(value) && isDay(value);
export const isInstant: Test = value => isText(value) && !Number.isNaN(Date.parse(value));

function matching(pattern: RegExp): Test {
  return value => isText(value) && pattern.test(value);
}
function among(...options: unknown[]): Test {
  return value => options.includes(value);
}
function between(least: number, most: number): Test {
  return value => typeof value === 'number' && value >= least && value <= most;
}
function listOf(test: Test, length?: number): Test {
  return value => Array.isArray(value) && value.length === (length ?? value.length) && value.every(test);
}
function having(tests: Record<string, Test>): Test {
  return value => !!value && Object.entries(tests).every(([name, test]) => test(Reflect.get(Object(value), name)));
}

const required = (test: Test): FieldShape => ({ test });
const orNull = (test: Test): FieldShape => ({ test: value => value === null || test(value), blank: null });
const list = (test: Test): FieldShape => ({ test: listOf(test), blank: [] });

const isId: Test = value => isText(value) && value !== '';
const id = required(isId);
const date = required(isDate);
const instant = required(isInstant);
const eye = required(among(...EYES));
const text: FieldShape = { test: isText, blank: '' };
const flag: FieldShape = { test: among(true, false), blank: false };
const link = orNull(isId);
const dated = { id, patientId: id, date };

/** Every field of every record, so that a new one fails to compile until it can be restored. */
export const SHAPES: { [K in RecordKind]: Record<keyof Records[K], FieldShape> } = {
  patient: {
    id,
    name: required(isText),
    dob: date,
    sex: { test: among(...SEXES), blank: 'unknown' },
    mrn: orNull(isText),
    relation: orNull(isText),
    diagnoses: list(isText),
    allergies: text,
    familyHistory: text,
    riskFactors: list(isText),
    createdAt: instant,
    updatedAt: instant,
  },
  visit: {
    ...dated,
    time: orNull(matching(/^([01]\d|2[0-3]):[0-5]\d$/)),
    type: required(among(...CLINIC_VISIT_TYPES, 'home')),
    complaint: text,
    anteriorSegment: text,
    fundus: text,
    assessment: text,
    plan: text,
    nextReview: orNull(isDate),
    reviewCleared: flag,
    createdAt: instant,
  },
  measurement: {
    ...dated,
    visitId: id,
    eye,
    kind: required(among('VA', 'IOP')),
    value: required(between(BEST_LOGMAR, MAX_IOP_MMHG)),
    vaText: orNull(isText),
    vaNotation: orNull(among(...NOTATIONS, ...LOW_VISION_GRADES)),
    corrected: flag,
    pinhole: flag,
    iopMethod: orNull(among(...TONOMETERS)),
  },
  symptom: {
    id,
    visitId: id,
    eye: required(among(...SIDES)),
    name: required(isText),
    severity: required(value => Number.isInteger(value) && between(0, 10)(value)),
  },
  target: { ...dated, eye, value: required(between(0, MAX_IOP_MMHG)) },
  medication: {
    id,
    patientId: id,
    name: required(isText),
    rxcui: orNull(isText),
    route: required(among(...ROUTES)),
    eye: required(among(...SIDES, 'none')),
    dose: text,
    frequency: text,
    start: date,
    stop: orNull(isDate),
    notes: text,
  },
  procedure: {
    ...dated,
    eye,
    type: required(isText),
    drug: text,
    role: orNull(among(...SURGEON_ROLES)),
    anaesthesia: text,
    complications: list(isText),
    outcome: text,
    preVisitId: link,
    postVisitId: link,
  },
  drawing: {
    ...dated,
    visitId: link,
    template: required(among(...TEMPLATES)),
    eye,
    strokes: list(having({ color: isText, width: Number.isFinite, points: listOf(listOf(Number.isFinite, 2)) })),
    previewPath: required(matching(/^\w[\w.-]{0,200}\.png$/)),
  },
  annotation: { ...dated, visitId: link, category: required(among(...NOTE_CATEGORIES)), text },
  savedQuery: {
    id,
    name: required(isText),
    logic: required(among('AND', 'OR')),
    conditions: list(
      having({
        field: among(...QUERY_FIELDS),
        op: among(...QUERY_OPERATORS),
        value: isText,
        upper: value => isText(value ?? ''),
      }),
    ),
  },
};
