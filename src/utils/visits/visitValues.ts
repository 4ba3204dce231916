import {
  EYES,
  NOTATIONS,
  type Correction,
  type FullVisit,
  type Measurement,
  type MeasurementInput,
  type Notation,
  type PerEye,
  type Side,
  type Tonometer,
  type VisitInput,
  type VisitType,
} from '../../types/records';
import { parseAcuity } from '../acuity';
import { spellOutAcuity } from '../acuityDisplay';
import { formatDay } from '../calendar';
import { parseDay, parseTime, type Calendar } from '../dateEntry';
import { valueOf } from '../parsed';
import { parsePressure } from '../pressure';
import { correctionOf } from '../readings';

/** One line of the grid: both eyes, measured one way. */
export interface GridRow<Method = Correction | Tonometer | null> extends PerEye<string> {
  method: Method;
}

export interface SymptomValues {
  name: string;
  eye: Side | null;
  severity: string | null;
}

/** A visit as its form holds it, and as a draft stores it. */
export interface VisitValues {
  id: string;
  date: string;
  time: string;
  type: VisitType;
  notation: Notation;
  VA: GridRow<Correction>[];
  IOP: GridRow<Tonometer | null>[];
  complaint: string;
  symptoms: SymptomValues[];
  otherSymptom: string;
  anteriorSegment: string;
  fundus: string;
  assessment: string;
  plan: string;
  nextReview: string;
}

/** How a person's readings were last entered. */
export interface Habits {
  notation: Notation;
  correction: Correction;
  tonometer: Tonometer | null;
}

export const emptyRow = <Method>(method: Method): GridRow<Method> => ({ method, OD: '', OS: '' });

/** The habits that readings show, most telling first. A pinhole is an extra, so it is never the habit. */
export function habitsOf(readings: readonly Measurement[], otherwise: Habits): Habits {
  const acuity = readings.find(reading => reading.kind === 'VA' && !reading.pinhole);
  const pressure = readings.find(reading => reading.kind === 'IOP');
  const [notation] = readings.flatMap(reading => NOTATIONS.filter(name => name === reading.vaNotation));
  return {
    notation: notation ?? otherwise.notation,
    correction: acuity ? correctionOf(acuity) : otherwise.correction,
    tonometer: pressure ? pressure.iopMethod : otherwise.tonometer,
  };
}

export const blankVisit = (start: Pick<VisitValues, 'id' | 'date' | 'time' | 'type'>, habits: Habits): VisitValues => ({
  ...start,
  notation: habits.notation,
  VA: start.type === 'home' ? [] : [emptyRow(habits.correction)],
  IOP: [emptyRow(habits.tonometer)],
  complaint: '',
  symptoms: [],
  otherSymptom: '',
  anteriorSegment: '',
  fundus: '',
  assessment: '',
  plan: '',
  nextReview: '',
});

function rowsOf<Method>(
  readings: Measurement[],
  cellOf: (reading: Measurement) => [Method, string],
  otherwise: GridRow<Method>[],
): GridRow<Method>[] {
  const rows: GridRow<Method>[] = [];
  for (const reading of readings) {
    const [method, text] = cellOf(reading);
    const free = rows.find(row => row.method === method && !row[reading.eye]);
    if (free) free[reading.eye] = text;
    else rows.push({ ...emptyRow(method), [reading.eye]: text });
  }
  return rows.length ? rows : otherwise;
}

export function visitValues(visit: FullVisit, usual: Habits): VisitValues {
  const { id, type, measurements, complaint, anteriorSegment, fundus, assessment, plan } = visit;
  const blank = blankVisit(
    { id, type, date: formatDay(visit.date), time: visit.time ?? '' },
    habitsOf(measurements, usual),
  );
  // A bare number entered under another notation must not be read again under this form's.
  const textOf = (acuity: Measurement): string =>
    acuity.vaNotation === blank.notation ? (acuity.vaText ?? '') : spellOutAcuity(acuity);
  const acuities = measurements.filter(reading => reading.kind === 'VA');
  const pressures = measurements.filter(reading => reading.kind === 'IOP');
  return {
    ...blank,
    VA: rowsOf(acuities, acuity => [correctionOf(acuity), textOf(acuity)], blank.VA),
    IOP: rowsOf(pressures, pressure => [pressure.iopMethod, String(pressure.value)], blank.IOP),
    symptoms: visit.symptoms.map(({ name, eye, severity }) => ({ name, eye, severity: String(severity) })),
    complaint,
    anteriorSegment,
    fundus,
    assessment,
    plan,
    nextReview: visit.nextReview ? formatDay(visit.nextReview) : '',
  };
}

/** A blank cell stores nothing. */
const filledCells = <Method>(rows: GridRow<Method>[]) =>
  rows.flatMap(row => EYES.filter(eye => row[eye].trim()).map(eye => ({ eye, text: row[eye], method: row.method })));

function measurementsOf({ VA, IOP, notation }: VisitValues, newId: () => string): MeasurementInput[] {
  const unset = { vaText: null, vaNotation: null, corrected: false, pinhole: false, iopMethod: null };
  const acuities = filledCells(VA).map(({ eye, text, method }) => ({
    ...valueOf(parseAcuity(text, notation)),
    eye,
    kind: 'VA' as const,
    corrected: method === 'corrected',
    pinhole: method === 'pinhole',
  }));
  const pressures = filledCells(IOP).map(({ eye, text, method }) => ({
    value: valueOf(parsePressure(text)),
    eye,
    kind: 'IOP' as const,
    iopMethod: method,
  }));
  return [...acuities, ...pressures].map(reading => ({ id: newId(), ...unset, ...reading }));
}

/** For values that the schema has passed. */
export const visitInput = (
  values: VisitValues,
  patientId: string,
  calendar: Calendar,
  newId: () => string,
): VisitInput => ({
  id: values.id,
  patientId,
  date: valueOf(parseDay(values.date, calendar)),
  time: values.type === 'home' ? valueOf(parseTime(values.time)) : null,
  type: values.type,
  complaint: values.complaint.trim(),
  anteriorSegment: values.anteriorSegment.trim(),
  fundus: values.fundus.trim(),
  assessment: values.assessment.trim(),
  plan: values.plan.trim(),
  nextReview: values.nextReview.trim() ? valueOf(parseDay(values.nextReview, calendar)) : null,
  measurements: measurementsOf(values, newId),
  symptoms: values.symptoms.map(({ name, eye, severity }) => ({
    id: newId(),
    name,
    eye: eye!,
    severity: Number(severity),
  })),
});

/** A draft may be reopened on another day or in another locale, so its dates are kept as they were understood. */
export function asDraft(values: VisitValues, calendar: Calendar): VisitValues {
  const understood = (text: string): string => {
    const day = parseDay(text, calendar);
    return day.ok ? formatDay(day.value) : text;
  };
  return { ...values, date: understood(values.date), nextReview: understood(values.nextReview) };
}
