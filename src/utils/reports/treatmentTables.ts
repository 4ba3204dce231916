import { EYE_NAMES } from '../../data/labels';
import { EYES, type Day, type Medication, type Procedure } from '../../types/records';
import { formatDay, formatRange } from '../calendar';
import { groupBy } from '../collections';
import { dotted, fold } from '../text';
import { realComplications } from '../treatment/complications';
import { describePeriod, siteOf, splitMedications } from '../treatment/medications';
import { describeInjections, isInjection, procedureTitle, summariseInjections } from '../treatment/procedures';
import type { ReportBlock, ReportCell } from './model';
import { NONE_RECORDED } from './patientReport';

const PERCENTS = [40, 10, 28, 22];

const treatmentTable = (title: string, headings: string[], rows: ReportCell[][]): ReportBlock => ({
  kind: 'table',
  title,
  columns: headings.map((label, index) => ({ label, percent: PERCENTS[index] })),
  rows,
  selfEvident: true,
  note: rows.length ? undefined : NONE_RECORDED,
});

export function medicineBlocks(medications: readonly Medication[], today: Day): ReportBlock[] {
  const { current, upcoming, past } = splitMedications(medications, today);
  const table = (title: string, listed: Medication[]): ReportBlock =>
    treatmentTable(
      title,
      ['', 'Given', 'Dose', 'Dates'],
      listed.map(one => [
        [{ text: one.name, note: one.notes }],
        siteOf(one),
        dotted(one.dose, one.frequency),
        describePeriod(one, today),
      ]),
    );
  return [
    table('Current medicines', current),
    ...(upcoming.length ? [table('Medicines not yet started', upcoming)] : []),
    ...(past.length ? [table('Past medicines', past)] : []),
  ];
}

/** "Aflibercept × 9 (latest), Ranibizumab × 3". */
function drugsOf(course: readonly Procedure[]): string {
  if (!course.some(({ drug }) => drug)) return '';
  const drugs = [...groupBy([...course].reverse(), ({ drug }) => fold(drug)).values()];
  const latest = drugs.length > 1 ? ' (latest)' : '';
  return drugs
    .map((given, index) => `${given[0]?.drug || 'Drug not recorded'} × ${given.length}${index ? '' : latest}`)
    .join(', ');
}

function courseRows(injections: readonly Procedure[], today: Day): ReportCell[][] {
  const summaries = summariseInjections(injections);
  return EYES.flatMap(eye => {
    const summary = summaries[eye];
    if (!summary) return [];
    const { first: from, last: to } = summary;
    const drugs = drugsOf(injections.filter(injection => injection.eye === eye));
    const dates = from === to ? formatDay(to) : formatRange({ from, to });
    return [
      [[{ text: 'Intravitreal injections', note: drugs }], EYE_NAMES[eye], describeInjections(summary, today), dates],
    ];
  });
}

function procedureRow(procedure: Procedure): ReportCell[] {
  const complications = realComplications(procedure.complications).join('; ');
  return [
    [{ text: procedureTitle(procedure), note: isInjection(procedure) ? 'counted above' : undefined }],
    EYE_NAMES[procedure.eye],
    dotted(complications && `Complications: ${complications}`, procedure.outcome),
    formatDay(procedure.date),
  ];
}

/** Injections are summed up per eye. One with a complication also has its own row, as every other procedure does. */
export function procedureBlock(procedures: readonly Procedure[], today: Day): ReportBlock {
  const listed = procedures.filter(one => !isInjection(one) || realComplications(one.complications).length).reverse();
  const rows = [...courseRows(procedures.filter(isInjection), today), ...listed.map(procedureRow)];
  return treatmentTable('Procedures', ['', 'Eye', 'Details', 'Dates'], rows);
}
