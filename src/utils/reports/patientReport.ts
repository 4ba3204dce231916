import type { Day, MeasurementKind, Patient } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { formatDay } from '../calendar';
import { CHART_TITLES, type ChartRecords } from '../charts/chart';
import { allergyText, hasAllergy, personFacts } from '../person';
import { dotted } from '../text';
import type { Report, ReportBlock, ReportFact } from './model';

/** What every report about one person is made from. */
export interface ReportSources {
  patient: Patient;
  records: ChartRecords;
  unit: AcuityUnit;
  today: Day;
}

export const NOT_RECORDED = 'Not recorded';
export const NONE_RECORDED = 'None recorded';

export const MEASURED_KINDS: MeasurementKind[] = ['VA', 'IOP'];
/** With more clinic visits than this, each graph needs the page's whole width. */
const VISITS_IN_HALF_A_PAGE = 60;

/** Leaves out the facts that have nothing to say. */
export const factsBlock = (facts: ReportFact[], title?: string): ReportBlock => ({
  kind: 'facts',
  title,
  facts: facts.filter(fact => fact.text),
});

export function chartBlocks({ records, unit, today }: ReportSources): ReportBlock[] {
  const { readings } = records;
  const visits = new Set(readings.flatMap(reading => (reading.home ? [] : reading.visitId))).size;
  const half =
    visits <= VISITS_IN_HALF_A_PAGE && MEASURED_KINDS.every(kind => readings.some(reading => reading.kind === kind));
  return MEASURED_KINDS.map(kind => ({
    kind: 'chart',
    title: CHART_TITLES[kind],
    half,
    chart: { kind, records, unit, today },
  }));
}

/** Puts blocks under the person's identity, allergies and conditions. */
export const patientReport = (title: string, { patient, today }: ReportSources, blocks: ReportBlock[]): Report => ({
  title,
  subject: patient.name,
  details: dotted(`Born ${formatDay(patient.dob)}`, personFacts(patient, today)),
  blocks: [
    factsBlock([
      { label: 'Allergies', text: allergyText(patient.allergies), alert: hasAllergy(patient.allergies) },
      { label: 'Conditions', text: patient.diagnoses.join('; ') || NOT_RECORDED },
      { label: 'Risk factors', text: patient.riskFactors.join('; ') },
    ]),
    ...blocks,
  ],
  footer: `This record was entered by the user of the Eyefolk app. Report made on ${formatDay(today)}.`,
});
