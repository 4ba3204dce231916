import { EYE_NAMES } from '../../data/labels';
import { EYES, type Eye, type Measurement, type Reading } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { asEntered, lowVisionGrade } from '../acuityDisplay';
import { formatDay } from '../calendar';
import { latestTargets } from '../charts/targets';
import { groupBy } from '../collections';
import { describePressure, isAmber } from '../pressure';
import { formatMeasurement, methodOf } from '../readings';
import { dotted } from '../text';
import type { ReportBlock, ReportCell, ReportValue } from './model';
import { NOT_RECORDED, type ReportSources } from './patientReport';

const LATEST_SHOWN = 5;
const NOT_MEASURED = 'Not measured';

function valueOfReading(reading: Measurement, unit: AcuityUnit): ReportValue {
  const text = formatMeasurement(reading, unit);
  if (reading.kind === 'IOP') return { text, note: methodOf(reading), amber: isAmber(reading.value) };
  // The reader does not know the user's display unit, and could take a bare 0.50 for a decimal acuity.
  const scale = unit === 'logmar' && !lowVisionGrade(reading) && 'logMAR';
  return { text, note: dotted(scale, asEntered(reading, unit), methodOf(reading)) };
}

const whenOf = ({ date, time }: Reading): string => (time ? `${formatDay(date)}, ${time}` : formatDay(date));

const eyeRow = (heading: string, cellOf: (eye: Eye) => ReportCell): ReportCell[] => [heading, ...EYES.map(cellOf)];

export const readingsRow = (heading: string, readings: readonly Measurement[], unit: AcuityUnit): ReportCell[] =>
  eyeRow(heading, eye => {
    const own = readings.filter(reading => reading.eye === eye);
    return own.length ? own.map(reading => valueOfReading(reading, unit)) : NOT_MEASURED;
  });

/** A column for each eye, the right eye first. Without rows there is no table. */
export function eyeTable(title: string, heading: string, rows: ReportCell[][]): ReportBlock[] {
  const columns = [{ label: heading }, ...EYES.map(eye => ({ label: EYE_NAMES[eye], eye }))];
  return rows.length ? [{ kind: 'table', title, columns, rows, half: true }] : [];
}

/** One row a visit, newest first. Eyes may be measured on different days, so each has its own last five. */
function latestRows(readings: readonly Reading[], unit: AcuityUnit): ReportCell[][] {
  const visits = [...groupBy(readings, reading => reading.visitId).values()].reverse();
  const shown = new Set(
    EYES.flatMap(eye => visits.filter(ofVisit => ofVisit.some(reading => reading.eye === eye)).slice(0, LATEST_SHOWN)),
  );
  return visits.flatMap(ofVisit =>
    ofVisit[0] && shown.has(ofVisit) ? [readingsRow(whenOf(ofVisit[0]), ofVisit, unit)] : [],
  );
}

/** Of equal pressures, the latest. */
function highestRows(heading: string, pressures: readonly Reading[], unit: AcuityUnit): ReportCell[][] {
  const highestOf = (eye: Eye): ReportCell => {
    const own = pressures.filter(reading => reading.eye === eye);
    if (!own.length) return NOT_MEASURED;
    const peak = own.reduce((highest, reading) => (reading.value >= highest.value ? reading : highest));
    return [{ ...valueOfReading(peak, unit), note: formatDay(peak.date) }];
  };
  return pressures.length ? [eyeRow(heading, highestOf)] : [];
}

function targetRows({ records }: ReportSources): ReportCell[][] {
  const standing = latestTargets(records.targets);
  const targetOf = (eye: Eye): ReportCell => {
    const target = standing.find(one => one.eye === eye);
    return target ? [{ text: describePressure(target.value), note: formatDay(target.date) }] : NOT_RECORDED;
  };
  return standing.length || records.readings.some(({ kind }) => kind === 'IOP') ? [eyeRow('Target', targetOf)] : [];
}

/** Home pressures have their own table, so that a week of them never pushes the clinic's off the page. */
export function readingBlocks(sources: ReportSources): ReportBlock[] {
  const { records, unit } = sources;
  const groups = groupBy(records.readings, ({ kind, home }) => (kind === 'IOP' && home ? 'home' : kind));
  const [acuities = [], clinic = [], home = []] = [groups.get('VA'), groups.get('IOP'), groups.get('home')];
  return [
    ...eyeTable('Latest acuity', '', latestRows(acuities, unit)),
    ...eyeTable('Latest IOP in clinic', '', latestRows(clinic, unit)),
    ...eyeTable('Latest IOP at home', '', latestRows(home, unit)),
    ...eyeTable('Highest IOP, target', '', [
      ...highestRows('Highest in clinic', clinic, unit),
      ...highestRows('Highest at home', home, unit),
      ...targetRows(sources),
    ]),
  ];
}
